import type { ReviewType } from '@kosher/types/moderation';
import type { Context } from '../../context';
import { Topic } from '../../lib/events';

export interface Target {
  targetType: ReviewType;
  targetId: string;
}

/** What a moderator is shown of an item. */
export interface Evidence {
  /** Null for what the operator published. */
  authorId: string | null;
  text: string;
  mediaKeys?: string[];
  details?: Record<string, unknown>;
}

export type ReviewItem = Target & Evidence;

export interface DecidedItem extends ReviewItem {
  /** It was waiting to be shown for the first time. */
  held: boolean;
  reported: boolean;
}

/** How one type of item takes part in moderation. Each runs inside a transaction, and the item may have gone. */
export interface Reviewable {
  /** The item, or null if this viewer cannot see it. Without this, `POST /reports` refuses the type. */
  find?(ctx: Context, id: string, viewerId: string): Promise<Evidence | null>;
  /** Three accounts have reported it. `approve` undoes this. */
  hide?(ctx: Context, item: ReviewItem): unknown;
  approve?(ctx: Context, item: DecidedItem): unknown;
  remove?(ctx: Context, item: DecidedItem): unknown;
}

const rollCall = new Topic<Map<ReviewType, Reviewable>>();

/** Goes in an area's `subscriptions`. */
export const reviewable = (type: ReviewType, handlers: Reviewable) =>
  rollCall.subscribe((_ctx, answers) => answers.set(type, handlers));

export async function reviewableOf(ctx: Context, type: ReviewType): Promise<Reviewable> {
  const answers = new Map<ReviewType, Reviewable>();
  await rollCall.publish(ctx, answers);
  return answers.get(type) ?? {};
}
