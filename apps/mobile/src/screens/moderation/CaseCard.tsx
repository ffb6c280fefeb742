import { hasCode } from '@kosher/types/errors';
import { moderationRoutes, type ReviewCase } from '@kosher/types/moderation';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemovalSheet, REMOVALS, type Removal } from '../../components/moderation/RemovalSheet';
import { Byline } from '../../components/posts/Byline';
import { Tag } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Inline } from '../../components/ui/Layout';
import { Note, Spinner } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import { showFailure } from '../../components/ui/Toast';
import { useAppNavigation } from '../../destinations';
import { useAction, useRefresh } from '../../hooks/api';
import { useNow } from '../../hooks/client';
import { timeSince } from '../../i18n/format';
import { isolate } from '../../i18n/languages';
import { MediaGallery } from '../media/MediaGallery';
import { caseViews } from './case-views';

const PlainBody = ({ item }: { item: ReviewCase }) => (
  <>
    {item.text ? <UserText selectable>{item.text}</UserText> : null}
    <MediaGallery items={item.media} />
  </>
);

function Causes({ item: { targetType, flaggedWords, mediaKeys, reportCount, strikes } }: { item: ReviewCase }) {
  const { t } = useTranslation();
  const words = flaggedWords.map(isolate).join(', ');
  return (
    <Inline wrap gap="xs">
      <Tag label={t(`moderation.type_${targetType}`)} />
      {words ? <Tag tone="warning" icon="funnel-outline" label={t('moderation.flaggedWords', { words })} /> : null}
      {mediaKeys.length > 0 && <Tag tone="warning" icon="image-outline" label={t('moderation.hasMedia')} />}
      {reportCount > 0 && (
        <Tag tone="danger" icon="flag-outline" label={t('moderation.reports', { count: reportCount })} />
      )}
      {strikes > 0 && <Tag tone="danger" icon="warning-outline" label={t('moderation.strikes', { count: strikes })} />}
    </Inline>
  );
}

export function CaseCard({ item }: { item: ReviewCase }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const age = timeSince(item.createdAt, useNow());
  const [removal, setRemoval] = useState<Removal>();
  const deciding = useAction(moderationRoutes.decide, {
    refresh: [moderationRoutes.queue],
    onError(error) {
      const closed = hasCode(error, 'CASE_CLOSED');
      if (closed || !removal) showFailure(error);
      if (closed) void refresh(moderationRoutes.queue);
    },
  });
  const { id, author } = item;
  const Body = caseViews[item.targetType] ?? PlainBody;

  return (
    <Card role="article">
      {author && (
        <Inline>
          <Byline author={author} detail={age} onPress={() => navigation.navigate('Profile', { userId: author.id })} />
        </Inline>
      )}
      <Causes item={item} />
      <Suspense fallback={<Spinner />}>
        <Body item={item} />
      </Suspense>
      {item.reasons.map((reason, index) => (
        <Note key={index} tone="muted" icon="flag-outline" text={isolate(reason)} />
      ))}
      <Inline wrap>
        <Button
          compact
          icon="checkmark"
          label={t('moderation.approve')}
          busy={deciding.isPending}
          onPress={() => deciding.mutate({ id, decision: 'approve' })}
        />
        {REMOVALS.filter((each) => author || each === 'remove').map((each) => (
          <Button
            key={each}
            compact
            kind="secondary"
            label={t(`moderation.${each}`)}
            onPress={() => setRemoval(each)}
          />
        ))}
      </Inline>
      {removal && (
        <RemovalSheet
          decision={removal}
          busy={deciding.isPending}
          error={deciding.error}
          onSubmit={(fields) => deciding.mutate({ id, ...fields })}
          onClose={() => setRemoval(undefined)}
        />
      )}
    </Card>
  );
}
