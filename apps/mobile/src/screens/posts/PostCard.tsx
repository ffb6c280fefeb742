import { postRoutes, type Post } from '@kosher/types/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Reaction } from '../../components/posts/Reaction';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Inline } from '../../components/ui/Layout';
import { Note } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/api';
import { FEEDS } from '../../hooks/posts/feeds';
import { space } from '../../themes/scales';
import { ItemOptions } from './ItemOptions';
import { SharePost } from './SharePost';
import { WiseMark, WrittenItem } from './WrittenItem';

export function Original({ post }: { post: Post['shared'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!post) return <Note tone="muted" icon="lock-closed-outline" text={t('posts.originalHidden')} />;
  const open = () => navigation.push('Post', { id: post.id });
  const opener = (
    <IconButton kind="quiet" color="muted" icon="chevron-forward" label={t('posts.openOriginal')} onPress={open} />
  );
  return (
    <Card>
      <WrittenItem item={post} titled={post.channel === 'blog'} onMore={open} end={opener} />
    </Card>
  );
}

interface PostCardProps {
  post: Post;
  /** On the post's own page, where its text is whole and its comment box is at hand. */
  page?: { focusComment: () => void; leave: () => void };
}

export function PostCard({ post, page }: PostCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const own = useAccount().id === post.authorId;
  const [sharing, setSharing] = useState(false);
  const deletion = useAction(postRoutes.delete, { refresh: FEEDS, onSuccess: page?.leave });
  const open = () => navigation.push('Post', { id: post.id });
  const options = (
    <ItemOptions
      target={{ targetType: 'post', targetId: post.id }}
      own={own}
      onDelete={own ? () => deletion.mutate({ id: post.id }) : undefined}
    />
  );

  return (
    <Card role="article">
      <WrittenItem item={post} titled={post.channel === 'blog'} onMore={page ? undefined : open} end={options} />
      {post.sharedPostId && <Original post={post.shared} />}
      {post.modStatus === 'approved' && (
        <Inline wrap gap="xs" style={reactionRow}>
          <WiseMark targetType="post" item={post} />
          <Reaction
            icon="chatbubble-outline"
            label={t('posts.comment')}
            count={post.commentCount}
            onPress={page?.focusComment ?? open}
          />
          <Reaction icon="arrow-redo-outline" label={t('posts.share')} onPress={() => setSharing(true)} />
        </Inline>
      )}
      {sharing && <SharePost post={post.shared ?? post} onClose={() => setSharing(false)} />}
    </Card>
  );
}

/** The buttons' own padding stands in for the card's. */
export const { reactionRow } = StyleSheet.create({ reactionRow: { margin: -space.sm } });
