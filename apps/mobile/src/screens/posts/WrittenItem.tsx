import type { WiseTarget, Written } from '@kosher/types/posts';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/posts/Byline';
import { Passage } from '../../components/posts/Passage';
import { Reaction } from '../../components/posts/Reaction';
import { Tag } from '../../components/ui/Badge';
import { Inline } from '../../components/ui/Layout';
import { useAppNavigation } from '../../destinations';
import { useNow } from '../../hooks/client';
import { useWise } from '../../hooks/posts/feeds';
import { timeSince } from '../../i18n/format';
import { MediaGallery } from '../media/MediaGallery';

interface WrittenItemProps extends Omit<ComponentProps<typeof Passage>, 'text'> {
  item: Written;
  /** Beside the author's name. */
  end?: ReactNode;
}

/** The inside of the card of a post, a shared post or a comment. */
export function WrittenItem({ item, end, ...passage }: WrittenItemProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const age = timeSince(item.createdAt, useNow());
  return (
    <>
      <Inline>
        <Byline
          author={item.author}
          detail={age}
          onPress={() => navigation.navigate('Profile', { userId: item.authorId })}
        />
        {end}
      </Inline>
      {item.modStatus === 'pending' && <Tag tone="warning" icon="time-outline" label={t('moderation.pending')} />}
      {item.modStatus === 'removed' && (
        <Tag tone="danger" icon="close-circle-outline" label={t('moderation.removed')} />
      )}
      <Passage text={item.body} {...passage} />
      <MediaGallery items={item.media} />
    </>
  );
}

export function WiseMark({ targetType, item }: { targetType: WiseTarget['targetType']; item: Written }) {
  const { t } = useTranslation();
  const { marked, count, toggle } = useWise(targetType, item);
  return (
    <Reaction
      icon={marked ? 'bulb' : 'bulb-outline'}
      label={t('posts.wise')}
      count={count}
      marked={marked}
      onPress={toggle}
    />
  );
}
