import type { ReviewCase, ReviewType } from '@kosher/types/moderation';
import type { ComponentType } from 'react';
import { ChatCase } from '../chat/ChatCase';
import { LiveCase } from '../live/LiveCase';

/** The types of item that draw their own body in the queue. The others show their text and files. */
export const caseViews: Partial<Record<ReviewType, ComponentType<{ item: ReviewCase }>>> = {
  message: ChatCase,
  chatMedia: ChatCase,
  live: LiveCase,
};
