import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import type { Attachment } from '@kosher/types/attachments';
import type { CallLine, DISAPPEAR_AFTER } from '@kosher/types/chat-content';
import { i18n } from '../../i18n';
import { runningTime } from '../../i18n/format';
import { KIND_ICONS } from '../media/describe';
import type { IconName } from '../ui/Icon';

export interface Summary {
  icon?: IconName;
  text: string;
}

export const CARD_ICONS = { coupon: 'pricetag-outline', live: 'radio-outline', post: 'newspaper-outline' } as const;

export const nameOf = ({ peer, closed }: Pick<Chat, 'peer' | 'closed'>) =>
  peer?.displayName ?? i18n.t(closed ? 'chat.deletedAccount' : 'chat.unknownPerson');

export const timerName = (seconds: (typeof DISAPPEAR_AFTER)[number]) => i18n.t(`chat.after_${seconds}`);

function fileSummary({ kind, name, waveform }: Attachment): Summary {
  const named = kind === 'file' || (kind === 'audio' && !waveform);
  return { icon: KIND_ICONS[kind], text: named ? name : i18n.t(`chat.${kind}`) };
}

function callSummary({ video, outcome, durationSec }: CallLine): Summary {
  const result = outcome === 'ended' ? runningTime(durationSec) : i18n.t(`chat.${outcome}`);
  return {
    icon: video ? 'videocam-outline' : 'call-outline',
    text: `${i18n.t(video ? 'chat.videoCall' : 'chat.voiceCall')} · ${result}`,
  };
}

/** A message in one line, for lists, quotes and notifications. It never gives away what is covered. */
export function summaryOf({ content, cover }: Pick<ChatMessage, 'content' | 'cover'>): Summary {
  if (cover) return { icon: 'eye-off-outline', text: i18n.t(`chat.cover_${cover}`) };
  switch (content.kind) {
    case 'text':
      return { text: content.text };
    case 'attachment':
      return { ...fileSummary(content.attachment), ...(content.text && { text: content.text }) };
    case 'card':
      return {
        icon: CARD_ICONS[content.card.type],
        text: content.text || content.card.title || i18n.t(`chat.${content.card.type}`),
      };
    case 'call':
      return callSummary(content.call);
    case 'timer':
      return {
        icon: 'timer-outline',
        text: content.seconds ? i18n.t('chat.timerOn', { time: timerName(content.seconds) }) : i18n.t('chat.timerOff'),
      };
    case 'gone':
      return { icon: 'ban-outline', text: i18n.t(`chat.${content.why}`) };
    case 'waiting':
      return { icon: 'hourglass-outline', text: i18n.t('chat.waiting') };
  }
}

/** The words that the sender wrote, unless the filter has covered them. */
export const wordsOf = ({ content, cover }: ChatMessage) =>
  'text' in content && cover !== 'words' ? content.text : '';
