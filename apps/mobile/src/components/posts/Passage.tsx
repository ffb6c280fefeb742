import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { UserText } from '../ui/Text';

const PREVIEW_LINES = 8;
const PREVIEW_LENGTH = 400;
const FIRST_LINE = /^([^\n]{1,120})(?:\n+|$)/u;

interface PassageProps {
  text: string;
  /** A short first line is set as a heading. */
  titled?: boolean;
  /** With it, a long text is cut short and leads on. */
  onMore?: () => unknown;
}

export function Passage({ text, titled, onMore }: PassageProps) {
  const { t } = useTranslation();
  const [opening = '', title] = (titled && FIRST_LINE.exec(text)) || [];
  const rest = text.slice(opening.length);
  const shown = onMore ? [...rest.split('\n', PREVIEW_LINES).join('\n')].slice(0, PREVIEW_LENGTH).join('') : rest;
  const cut = shown.length < rest.length;
  if (!text) return null;
  return (
    <Stack gap="xs">
      {title ? (
        <UserText role="heading" aria-level={2} size="lead" weight="bold">
          {title}
        </UserText>
      ) : null}
      {shown ? <UserText selectable>{cut ? `${shown.trimEnd()}…` : shown}</UserText> : null}
      {cut && <Button compact kind="quiet" label={t('posts.readMore')} onPress={onMore} style={styles.more} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
