import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import { AMEND_WITHIN_MS } from '@kosher/types/chat-content';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryLine } from '../../components/chat/SummaryLine';
import { summaryOf, wordsOf } from '../../components/chat/wording';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { Card } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import type { IconName } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { showFailure, showToast } from '../../components/ui/Toast';
import type { Intent } from '../../hooks/chat/compose';
import { useChatActions } from '../../hooks/chat/messenger';
import { useClient } from '../../hooks/client';
import { PassOnSheet } from './PassOnSheet';

interface MessageSheetProps {
  chat: Chat;
  message: ChatMessage;
  onIntent: (intent: Intent) => void;
  onClose: () => void;
}

export function MessageSheet({ chat, message, onIntent, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const actions = useChatActions();
  const { clock } = useClient();
  const [step, setStep] = useState<'choose' | 'forward' | 'report'>('choose');
  const { peerId, id, own, status, wise } = message;

  if (step === 'forward') return <PassOnSheet message={message} onClose={onClose} />;
  if (step === 'report')
    return (
      <ReportSheet
        open
        onClose={onClose}
        note={t('chat.reportNote')}
        onSubmit={(reason) => actions.report(peerId, [id], reason)}
      />
    );

  const words = wordsOf(message);
  const written = 'text' in message.content;
  const atServer = message.seq !== null;
  const answerable = written && atServer && !chat.closed && !chat.blocked && !chat.request;
  const amendable = answerable && own && clock.now() - message.sentAt < AMEND_WITHIN_MS;

  async function remove(whose: 'deleteForMe' | 'deleteForBoth') {
    const question = { title: t('chat.deleteMessageTitle'), body: t(`chat.${whose}Body`), action: t(`chat.${whose}`) };
    if (await askFirst({ ...question, danger: true })) await actions[whose](peerId, id);
  }

  const copy = () => setStringAsync(words).then((copied) => copied && showToast(t('chat.copied')));

  const row = (icon: IconName, label: string, work: () => unknown, danger = false) => {
    const press = async () => {
      onClose();
      await work();
    };
    return <Row icon={icon} label={label} danger={danger} end={null} onPress={() => press().catch(showFailure)} />;
  };

  return (
    <Sheet open title={t('chat.messageOptions')} onClose={onClose}>
      <SummaryLine {...summaryOf(message)} lines={2} />
      <Card flush>
        {status === 'failed' && row('refresh-outline', t('chat.sendAgain'), () => actions.retry(peerId, id))}
        {answerable && row('arrow-undo-outline', t('chat.reply'), () => onIntent({ type: 'reply', message }))}
        {answerable &&
          row(wise.mine ? 'heart' : 'heart-outline', t(wise.mine ? 'chat.unwise' : 'chat.wise'), () =>
            actions.setWise(peerId, id, !wise.mine),
          )}
        {words !== '' && row('copy-outline', t('chat.copy'), copy)}
        {written && !message.cover && (
          <Row icon="arrow-redo-outline" label={t('chat.forward')} onPress={() => setStep('forward')} />
        )}
        {amendable && row('create-outline', t('common.edit'), () => onIntent({ type: 'edit', message, text: words }))}
        {written && !own && (
          <Row danger icon="flag-outline" label={t('chat.report')} onPress={() => setStep('report')} />
        )}
        {atServer
          ? row('trash-outline', t('chat.deleteForMe'), () => remove('deleteForMe'), true)
          : row('close-circle-outline', t('chat.cancelSend'), () => actions.deleteForMe(peerId, id), true)}
        {amendable && row('trash-bin-outline', t('chat.deleteForBoth'), () => remove('deleteForBoth'), true)}
      </Card>
    </Sheet>
  );
}
