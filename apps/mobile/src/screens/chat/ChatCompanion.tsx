import type { ChatMessage } from '@kosher/sdk/chat/types';
import { localPushGateway, type Push } from '@kosher/sdk/push/gateway';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { nameOf, summaryOf } from '../../components/chat/wording';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { forgetAlertSettings, readAlertSettings } from '../../hooks/chat/alerts';
import { MessengerContext, useChats } from '../../hooks/chat/messenger';
import { useClient } from '../../hooks/client';
import { useSignOutStep } from '../../hooks/sign-out';
import { useTabBadge } from '../../hooks/tab-badge';
import { dismissAlert, dismissAllAlerts, onAlertOpened, raiseAlert } from '../../platform/notifications';

const BELL = 'bell';
// Long enough for a chat that is open, in this tab or another, to mark the message read.
const GRACE_MS = 700;

// A notification is a courtesy: the unread count says the same, so a refusal by the system is not shown.
const quietly = (work: Promise<unknown>) => void work.catch(() => undefined);

/** The count on the Chats tab, and local notifications. */
export function ChatCompanion() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { realtime } = useClient();
  const { id } = useAccount();
  const messenger = use(MessengerContext);
  const chats = useChats((state) => state.chats);
  const alerted = useRef(new Set<string>());
  useTabBadge(
    'Chats',
    chats.reduce((sum, chat) => sum + (chat.muted ? 0 : chat.request ? Math.min(1, chat.unread) : chat.unread), 0),
  );

  async function alertTo(message: ChatMessage, showText: boolean) {
    const chat = chats.find(({ peerId }) => peerId === message.peerId);
    if (!chat || chat.muted || chat.unread === 0) return;
    alerted.current.add(chat.peerId);
    const words =
      showText && !chat.request
        ? { title: nameOf(chat), body: summaryOf(message).text }
        : { title: t('common.appName'), body: t('chat.newMessage') };
    await raiseAlert({ topic: chat.peerId, ...words });
  }

  const announce = useEffectEvent(async (push: Push) => {
    const { wanted, showText, permission } = await readAlertSettings();
    if (!wanted || permission !== 'granted') return;
    if (push.type === 'message') await alertTo(push.message, showText);
    else if (AppState.currentState !== 'active') {
      await raiseAlert({ topic: BELL, title: t('common.appName'), body: t('chat.newActivity') });
    }
  });

  useEffect(() => {
    if (!messenger) return;
    const gateway = localPushGateway(realtime, (listener) => messenger.on('change', listener));
    const waiting = new Map<string, ReturnType<typeof setTimeout>>();
    quietly(gateway.register(id));
    const stop = gateway.onReceive((push) => {
      const topic = push.type === 'message' ? push.message.peerId : BELL;
      clearTimeout(waiting.get(topic));
      waiting.set(
        topic,
        setTimeout(() => quietly(announce(push)), GRACE_MS),
      );
    });
    return () => {
      stop();
      waiting.forEach(clearTimeout);
    };
  }, [realtime, messenger, id]);

  useEffect(() => {
    for (const peerId of alerted.current) {
      if (chats.some((chat) => chat.peerId === peerId && chat.unread > 0)) continue;
      alerted.current.delete(peerId);
      quietly(dismissAlert(peerId));
    }
  }, [chats]);

  useEffect(
    () =>
      onAlertOpened((topic) =>
        topic === BELL ? navigation.navigate('Bell') : navigation.navigate('Conversation', { userId: topic }),
      ),
    [navigation],
  );

  useSignOutStep({ wipe: async () => void (await Promise.all([dismissAllAlerts(), forgetAlertSettings()])) });
  return null;
}
