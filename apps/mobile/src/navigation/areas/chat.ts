import type { AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    /** `messageId` opens the chat at that message. */
    Conversation: { userId: string; messageId?: string };
    ChatMedia: { userId: string };
    ChatSettings: undefined;
    MessageRequests: undefined;
    NewChat: undefined;
  }
}

export const chatArea: AppArea = {};
