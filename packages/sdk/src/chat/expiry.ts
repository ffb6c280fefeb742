import { eraseMessage } from './history-changes';
import type { Workshop } from './workshop';

// A sleeping phone's timers stand still, so a long wait is never trusted.
const LONGEST_WAIT_MS = 30_000;

function deadlines({ ledger }: Workshop) {
  return [...ledger.heads.values()].flatMap(({ peerId, timers }) =>
    Object.entries(timers).flatMap(([page, { due }]) => (due === null ? [] : [{ peerId, page: Number(page), due }])),
  );
}

export async function expireDue(shop: Workshop) {
  const now = shop.now();
  const pages = deadlines(shop).filter(({ due }) => due <= now);
  if (pages.length === 0) return;
  await shop.ledger.change(async (edit) => {
    for (const { peerId, page } of pages) {
      const chat = edit.chat(peerId);
      const { [page]: _passed, ...others } = chat.head.timers;
      const expired = (await chat.page(page)).filter(({ expiresAt }) => expiresAt !== null && expiresAt <= now);
      for (const message of expired) await eraseMessage(chat, message);
      // A page that made room in a full store has taken its deadlines with it.
      if (!chat.pageNumbers().includes(page)) chat.head.timers = others;
    }
  });
}

export function watchExpiry(shop: Workshop) {
  const next = deadlines(shop).reduce((first, { due }) => Math.min(first, due), Infinity);
  if (next === Infinity) return;
  shop.after('expiry', Math.max(250, Math.min(LONGEST_WAIT_MS, next - shop.now())), () =>
    shop.inBackground(() => expireDue(shop).finally(() => watchExpiry(shop))),
  );
}
