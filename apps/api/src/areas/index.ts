import type { Config } from '../config';
import { openContext, type ContextOptions } from '../context';
import { accountsArea } from './accounts';
import { callsArea } from './calls';
import { chatArea } from './chat';
import { couponsArea } from './coupons';
import { keysArea } from './keys';
import { lessonsArea } from './lessons';
import { liveArea } from './live';
import { mediaArea } from './media';
import { moderationArea } from './moderation';
import { postsArea } from './posts';
import { privacyArea } from './privacy';
import { sabbathArea } from './sabbath';
import { supportArea } from './support';

export const areas = [
  accountsArea,
  keysArea,
  chatArea,
  mediaArea,
  moderationArea,
  postsArea,
  couponsArea,
  liveArea,
  sabbathArea,
  callsArea,
  supportArea,
  privacyArea,
  lessonsArea,
];

export const endpoints = areas.flatMap((area) => area.endpoints ?? []);
export const socketEvents = areas.flatMap((area) => area.events ?? []);
export const jobs = areas.flatMap((area) => area.jobs ?? []);
export const sweeps = areas.flatMap((area) => area.sweeps ?? []);

/** A context in which the areas hear each other's topics. */
export async function openProduct(config: Config, options?: ContextOptions) {
  const opened = await openContext(config, options);
  opened.ctx.events.add(areas.flatMap((area) => area.subscriptions ?? []));
  return opened;
}
