import { Topic } from '../lib/events';

/** Two people are no longer friends, or one has blocked the other. */
export const pairParted = new Topic<{ userId: string; otherId: string; blocked: boolean }>();

/** Published before the sessions' rows are deleted. */
export const sessionsEnding = new Topic<{ userId: string; sessionIds: string[] }>();

/** `deletedAt` has just been set. Whatever the account has running must stop. */
export const accountClosed = new Topic<{ userId: string }>();

/** The name that others see has changed. It is empty if the account now shows no business. */
export const businessRenamed = new Topic<{ userId: string; businessName: string }>();
