import type { TestServer } from '../support/server';
import type { Cast, Player, Role } from './cast';
import type { Answer, Knock } from './doors';

export interface Fixture {
  /** Makes an item of the owner's, and a sound request about it. `who` is about to send it. */
  make(who: Player): Promise<Knock> | Knock;
  /** Where a role's outcome is not the one that the declared access gives. */
  except?: Partial<Record<Role, string>>;
  /** For requests that hide a block by seeming to succeed: whether it reached the owner, or their items. */
  reached?(who: Player, answer: Answer): Promise<boolean>;
  /** Undoes what would get in the way of the next request. */
  tidy?(who: Player): Promise<unknown>;
}

export type Fixtures = (cast: Cast, server: TestServer) => Record<string, Fixture>;

/** For items that no request uses up. */
export function once<Value>(make: () => Promise<Value>) {
  let made: Promise<Value> | undefined;
  return () => (made ??= make());
}

export const about = (idOf: () => Promise<string>, rest = {}, name = 'id'): Fixture => ({
  make: async () => ({ input: { [name]: await idOf(), ...rest } }),
});
