import type { SupportMessage } from '@kosher/types/support';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { dateAndTime } from '../../i18n/format';
import { space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { MorePages, type Pages } from '../ui/PagedList';
import { Skeleton } from '../ui/States';
import { Text, UserText } from '../ui/Text';

interface ThreadProps extends PropsWithChildren {
  pages: Pages<SupportMessage>;
  /** The reader is a moderator, so the staff's messages are their own. */
  asStaff?: boolean;
  header?: ReactNode;
}

/** A ticket's messages, oldest first, followed by the children. It moves to the end for each new message. */
export function Thread({ pages, asStaff = false, header, children }: ThreadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const reached = useRef<string>(undefined);
  const followNewest = () => {
    if (reached.current !== pages.items[0]?.id) scroller.current?.scrollToEnd({ animated: false });
    reached.current = pages.items[0]?.id;
  };
  return (
    <ScrollView tabIndex={0} ref={scroller} onContentSizeChange={followNewest} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      {pages.loading ? <Skeleton rows={2} /> : <MorePages pages={pages} />}
      {[...pages.items].reverse().map(({ id, fromStaff, body, createdAt }) => {
        const own = fromStaff === asStaff;
        return (
          <View key={id} style={[styles.bubble, own ? styles.own : styles.theirs]}>
            <UserText selectable color={own ? 'onAccent' : 'text'}>
              {body}
            </UserText>
            <Text size="tiny" color={own ? 'onAccent' : 'muted'}>
              {[fromStaff && t('support.staff'), dateAndTime(createdAt)].filter(Boolean).join(' · ')}
            </Text>
          </View>
        );
      })}
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { padding: space.md, gap: space.sm },
  bubble: { maxWidth: '85%', paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: 16 },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: 4, backgroundColor: colors.accent },
  theirs: { alignSelf: 'flex-start', borderBottomStartRadius: 4, backgroundColor: colors.card },
}));
