import type { ErrorBody } from '@kosher/types/errors';
import type { Unsubscribe, Watchable } from '../observable';

/** What one tab runs for all of them. Arguments, results and values are plain data. */
export interface Shareable {
  views: Record<string, (...args: never[]) => Watchable<unknown>>;
  actions: Record<string, (...args: never[]) => Promise<unknown>>;
  events: Record<string, (listener: (payload: unknown) => void) => Unsubscribe>;
}

export interface Named {
  name: string;
  args: unknown[];
}

export type TabMessage =
  | { type: 'whoOwns' }
  | { type: 'owner'; ownerId: string }
  | ({ type: 'call'; ownerId: string; callId: string } & Named)
  | { type: 'taken'; callId: string }
  | { type: 'result'; callId: string; value?: unknown; error?: ErrorBody }
  | ({ type: 'watch'; tabId: string; key: string } & Named)
  | { type: 'unwatch'; tabId: string; key: string }
  | { type: 'value'; key: string; value: unknown }
  | { type: 'event'; name: string; payload: unknown };

/** Reaches every other tab of the account, in order. */
export interface TabChannel {
  post(message: TabMessage): void;
  listen(listener: (message: TabMessage) => void): Unsubscribe;
}

export function openView(service: Shareable, { name, args }: Named): Watchable<unknown> {
  const view = service.views[name];
  if (!view) throw new Error(`No view is named ${name}.`);
  return view(...(args as never[]));
}

export async function runAction(service: Shareable, { name, args }: Named): Promise<unknown> {
  const action = service.actions[name];
  if (!action) throw new Error(`No action is named ${name}.`);
  return action(...(args as never[]));
}
