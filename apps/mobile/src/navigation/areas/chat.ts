import { later, type AppArea } from '../area';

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

export const chatArea: AppArea = {
  gate: later(() => import('../../screens/chat/MessengerGate'), 'MessengerGate'),
  tabs: { Chats: later(() => import('../../screens/chat/Chats'), 'Chats') },
  screens: {
    Conversation: { path: 'chat/:userId', component: later(() => import('../../screens/chat/Chats'), 'Conversation') },
    ChatMedia: {
      path: 'chat/:userId/media',
      component: later(() => import('../../screens/chat/ChatMedia'), 'ChatMedia'),
    },
    ChatSettings: {
      path: 'settings/chats',
      component: later(() => import('../../screens/chat/ChatSettings'), 'ChatSettings'),
    },
    MessageRequests: {
      path: 'message-requests',
      component: later(() => import('../../screens/chat/MessageRequests'), 'MessageRequests'),
    },
    NewChat: { path: 'new-chat', component: later(() => import('../../screens/chat/NewChat'), 'NewChat') },
  },
  slots: {
    companion: later(() => import('../../screens/chat/ChatCompanion'), 'ChatCompanion'),
    setupQuestions: later(() => import('../../screens/chat/PictureRules'), 'PictureRules'),
    profileActions: later(() => import('../../screens/chat/Entries'), 'MessageButton'),
    privacyRows: later(() => import('../../screens/chat/Entries'), 'ChatSettingsRow'),
  },
};
