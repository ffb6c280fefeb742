import { moderationRoutes } from '@kosher/types/moderation';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Loaded, Note } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useReply } from '../../hooks/api';
import { dateAndTime } from '../../i18n/format';

const SCREENS: Partial<Record<string, 'Post' | 'Coupon'>> = { post: 'Post', coupon: 'Coupon' };

const Quote = ({ title, text }: { title: string; text: string }) =>
  text ? (
    <Section padded title={title}>
      <UserText selectable>{text}</UserText>
    </Section>
  ) : null;

export function Verdict({ route, navigation }: ScreenProps<'Verdict'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.verdictTitle')}>
      <Loaded query={useReply(moderationRoutes.verdict, { id: route.params.id })}>
        {({ decision, targetType, targetId, reason, excerpt, suspendedUntil, createdAt }) => {
          const approved = decision === 'approve';
          const screen = approved ? SCREENS[targetType] : undefined;
          return (
            <>
              <EmptyCard
                icon={approved ? 'checkmark-circle-outline' : 'shield-outline'}
                title={t(`moderation.verdict_${decision}`)}
                body={`${t(`moderation.type_${targetType}`)} · ${dateAndTime(createdAt)}`}
                action={
                  screen && {
                    label: t('moderation.openItem'),
                    onPress: () => navigation.navigate(screen, { id: targetId }),
                  }
                }
              />
              {suspendedUntil && (
                <Note tone="warning" text={t('moderation.suspendedUntil', { date: dateAndTime(suspendedUntil) })} />
              )}
              <Quote title={t('moderation.reason')} text={reason} />
              <Quote title={t('moderation.yourText')} text={excerpt} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
