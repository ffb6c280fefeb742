import { hasCode } from '@kosher/types/errors';
import { COMMENT_LIMITS, postRoutes, type Comment, type Post } from '@kosher/types/posts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card, SectionLabel } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { Inline } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Loaded, LockNotice } from '../../components/ui/States';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useAction, usePages, useReply } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useDraft } from '../../hooks/posts/draft';
import { THREADS } from '../../hooks/posts/feeds';
import { UploadStrip } from '../media/UploadStrip';
import { ItemOptions } from './ItemOptions';
import { PostCard, reactionRow } from './PostCard';
import { WiseMark, WrittenItem } from './WrittenItem';

function CommentCard({ comment, post }: { comment: Comment; post: Post }) {
  const me = useAccount().id;
  const deletion = useAction(postRoutes.deleteComment, { refresh: THREADS });
  const own = me === comment.authorId;
  const onDelete = own || me === post.authorId ? () => deletion.mutate({ id: comment.id }) : undefined;
  return (
    <Card role="article">
      <WrittenItem
        item={comment}
        end={<ItemOptions target={{ targetType: 'comment', targetId: comment.id }} own={own} onDelete={onDelete} />}
      />
      {comment.modStatus === 'approved' && (
        <Inline style={reactionRow}>
          <WiseMark targetType="comment" item={comment} />
        </Inline>
      )}
    </Card>
  );
}

function Thread({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useAppNavigation();
  const box = useRef<TextInput>(null);
  const comments = usePages(postRoutes.comments, { id: post.id });
  const { field, button, uploads } = useDraft({
    limits: COMMENT_LIMITS,
    send: (content) => api.call(postRoutes.comment, { ...content, id: post.id }),
    refresh: THREADS,
  });
  const header = (
    <>
      <PostCard post={post} page={{ focusComment: () => box.current?.focus(), leave: () => navigation.goBack() }} />
      {post.modStatus === 'approved' && (
        <Card>
          <Field ref={box} label={t('posts.yourComment')} style={styles.box} {...field} />
          {post.channel === 'blog' && <UploadStrip uploads={uploads} />}
          <Button compact icon="send" label={t('common.send')} style={styles.send} {...button} />
        </Card>
      )}
      <SectionLabel title={t('posts.comments')} />
    </>
  );
  return (
    <Screen title={t(`posts.title_${post.channel}`)} scroll={false}>
      <PagedList
        pages={comments}
        header={header}
        renderItem={(comment) => <CommentCard comment={comment} post={post} />}
        empty={{ icon: 'chatbubbles-outline', title: t('posts.noComments') }}
      />
    </Screen>
  );
}

export function PostPage({ route }: ScreenProps<'Post'>) {
  const { t } = useTranslation();
  const post = useReply(postRoutes.read, { id: route.params.id });
  const gone = hasCode(post.error, 'NOT_FOUND');
  if (post.data && !gone) return <Thread post={post.data} />;
  return (
    <Screen title={t('posts.title_wall')}>
      {gone ? (
        <LockNotice icon="eye-off-outline" title={t('posts.unavailable')} body={t('posts.unavailableBody')} />
      ) : (
        <Loaded query={post}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 72 }, send: { alignSelf: 'flex-end' } });
