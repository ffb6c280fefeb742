import type { Chat } from '@kosher/sdk/chat/types';
import { MAX_MESSAGE_LENGTH } from '@kosher/types/chat-content';
import { hasCode } from '@kosher/types/errors';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type TextInput } from 'react-native';
import { Pending } from '../../components/chat/Pending';
import { SummaryLine } from '../../components/chat/SummaryLine';
import { nameOf, summaryOf } from '../../components/chat/wording';
import { StagedList } from '../../components/media/StagedList';
import { IconButton } from '../../components/ui/Button';
import { Input } from '../../components/ui/Field';
import { Inline, Stack, useWideWindow } from '../../components/ui/Layout';
import { FailureNote, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useComposition, type Intent } from '../../hooks/chat/compose';
import type { Attach } from '../../hooks/media/use-attach';
import { isolate } from '../../i18n/languages';
import { composingProps } from '../../platform/composing';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { AttachButton } from '../media/AttachButton';
import { VoiceRecorder } from '../media/VoiceRecorder';

interface ComposerProps {
  chat: Chat;
  intent: Intent | null;
  onIntent: (intent: Intent | null) => void;
  onSend: () => void;
}

const BUTTON = 48;
const TALLEST_INPUT = 120;

export function Composer({ chat, intent, onIntent, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  // On a small phone, the messages must keep some of the window.
  const room = useWindowDimensions().height / 4;
  const input = useRef<TextInput>(null);
  const [recording, setRecording] = useState(false);
  const [focused, setFocused] = useState(false);
  const composition = useComposition(chat, intent, onIntent);
  const editing = intent?.type === 'edit';

  const about = intent?.message.id;
  useEffect(() => {
    // After the sheet that chose it has closed and handed the focus back.
    const timer = about ? setTimeout(() => input.current?.focus()) : undefined;
    return () => clearTimeout(timer);
  }, [about]);

  function submit() {
    if (!editing && composition.ready) onSend();
    composition.submit();
    input.current?.focus();
  }

  const composing = composingProps(wide ? submit : null);
  return (
    <Stack gap="sm">
      <ScrollView
        style={[styles.above, { maxHeight: room }]}
        contentContainerStyle={styles.aboveContent}
        keyboardShouldPersistTaps="handled"
      >
        <Refusal error={composition.error} />
        {intent && <IntentLine chat={chat} intent={intent} onCancel={() => onIntent(null)} />}
        {!editing && <Files chat={chat} attach={composition.attach} />}
      </ScrollView>
      {recording ? (
        <VoiceRecorder
          onClose={() => setRecording(false)}
          onSend={(attachment) => {
            onSend();
            return composition.sendRecording(attachment);
          }}
        />
      ) : (
        <Inline align="flex-end">
          {!editing && <AttachButton attach={composition.attach} />}
          <Input
            ref={input}
            multiline
            autoFocus={wide}
            aria-label={t('chat.write')}
            placeholder={t('chat.message')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={composition.text}
            onChangeText={composition.type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...composing}
            style={[
              styles.input,
              { maxHeight: Math.min(TALLEST_INPUT, room) },
              focused && styles.focused,
              composing.style,
            ]}
          />
          {composition.ready || editing || composition.attach.files.length > 0 ? (
            <IconButton
              kind="primary"
              size={BUTTON}
              icon={editing ? 'checkmark' : 'send'}
              label={t(editing ? 'common.save' : 'common.send')}
              disabled={!composition.ready}
              onPress={submit}
            />
          ) : (
            <IconButton size={BUTTON} icon="mic-outline" label={t('chat.record')} onPress={() => setRecording(true)} />
          )}
        </Inline>
      )}
    </Stack>
  );
}

function Refusal({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const words = hasCode(error, 'UNFIT_WORDS') ? error.details?.words : null;
  return Array.isArray(words) ? (
    <Note tone="danger" text={t('chat.unfitWords', { words: words.join(', ') })} />
  ) : (
    <FailureNote error={error} />
  );
}

function IntentLine({ chat, intent, onCancel }: { chat: Chat; intent: Intent; onCancel: () => void }) {
  const { t } = useTranslation();
  const replying = intent.message.own ? t('chat.replyingToOwn') : t('chat.replyingTo', { name: isolate(nameOf(chat)) });
  return (
    <Pending removeLabel={t('common.cancel')} onRemove={onCancel}>
      <Text size="tiny" weight="bold" color="accent" numberOfLines={1}>
        {intent.type === 'edit' ? t('chat.editing') : replying}
      </Text>
      <SummaryLine {...summaryOf(intent.message)} />
    </Pending>
  );
}

function Files({ chat: { peerPictures }, attach: { files, results, remove } }: { chat: Chat; attach: Attach }) {
  const { t } = useTranslation();
  const visual = results.some(({ kind }) => kind === 'image' || kind === 'video');
  return (
    <>
      {visual && peerPictures !== 'open' && (
        <Note tone="warning" icon="eye-outline" text={t(`chat.peerPictures_${peerPictures}`)} />
      )}
      <StagedList files={files} remove={remove} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  above: { flexGrow: 0 },
  aboveContent: { gap: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    borderRadius: radius.lg + space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
