/** A null deletes its key. */
export type Changes = Record<string, unknown>;

/**
 * One account's data on this device. Values are JSON, and a store that reaches a disk must encrypt them.
 * Keys hold ids only, and may stay in the clear. Values stay under 1 MB.
 */
export interface Store {
  /** Null if there is none. It must throw if there is one that it cannot read. */
  get(key: string): Promise<unknown>;
  /** In any order. */
  keys(prefix: string): Promise<string[]>;
  /** Writes all or nothing, in the order of the calls. Throws DEVICE_FULL when there is no room. */
  commit(changes: Changes): Promise<void>;
}
