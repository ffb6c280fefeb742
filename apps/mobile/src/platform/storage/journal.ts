import { Turns } from '@kosher/sdk/identity/turns';
import { CodedError } from '@kosher/types/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';

type Changes = Record<string, string | null>;

// Android cannot read back a row of more than 2 MB.
const PART_LENGTH = 500_000;

export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/**
 * AsyncStorage with an atomic commit. Only a single write is atomic on iOS, so a commit is first copied to a journal,
 * and counts from the moment that the journal's head is written.
 */
export async function openJournalled(root: string) {
  const [values, head] = [`${root}values/`, `${root}journal`];
  const partKeys = (count: number) => Array.from({ length: count }, (_, part) => `${head}/${part}`);
  const turns = new Turns();
  let unapplied = await readJournal();

  async function readJournal() {
    const parts = Number(await AsyncStorage.getItem(head));
    if (parts === 0) return null;
    const rows = await AsyncStorage.multiGet(partKeys(parts));
    return { parts, changes: JSON.parse(rows.map(([, text]) => text).join('')) as Changes };
  }

  async function writeJournal(changes: Changes) {
    const text = JSON.stringify(changes);
    const parts = Math.ceil(text.length / PART_LENGTH);
    const slice = (part: number) => text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH);
    await AsyncStorage.multiSet(partKeys(parts).map((key, part) => [key, slice(part)]));
    await AsyncStorage.setItem(head, String(parts));
    unapplied = { parts, changes };
  }

  async function apply(changes: Changes) {
    const entries = Object.entries(changes);
    const removed = entries.flatMap(([key, value]) => (value === null ? [values + key] : []));
    const written = entries.flatMap(([key, value]): [string, string][] =>
      value === null ? [] : [[values + key, value]],
    );
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    if (written.length > 0) await AsyncStorage.multiSet(written);
  }

  async function replay() {
    if (!unapplied) return;
    await apply(unapplied.changes);
    await AsyncStorage.removeItem(head);
    const { parts } = unapplied;
    unapplied = null;
    await AsyncStorage.multiRemove(partKeys(parts));
  }

  async function commit(changes: Changes) {
    try {
      await replay();
      await (Object.keys(changes).length > 1 ? writeJournal(changes) : apply(changes));
    } catch {
      throw new CodedError('DEVICE_FULL');
    }
    // The commit stands even if this fails: reads see the journal, and the next commit replays it.
    await replay().catch(() => undefined);
  }

  async function get(key: string) {
    const journalled = unapplied?.changes[key];
    return journalled === undefined ? AsyncStorage.getItem(values + key) : journalled;
  }

  async function keys(prefix: string) {
    const changes = unapplied?.changes ?? {};
    const stored = (await keysUnder(values + prefix)).map((key) => key.slice(values.length));
    const all = new Set([...stored, ...Object.keys(changes).filter((key) => key.startsWith(prefix))]);
    return [...all].filter((key) => changes[key] !== null).sort();
  }

  return {
    get: (key: string) => turns.take(() => get(key)),
    keys: (prefix: string) => turns.take(() => keys(prefix)),
    commit: (changes: Changes) => turns.take(() => commit(changes)),
  };
}
