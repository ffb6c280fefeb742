import { postRoutes, type Channel, type Post } from '@kosher/types/posts';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../components/Slot';
import { IconButton } from '../../components/ui/Button';
import { SectionLabel } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { MorePages, PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Skeleton, type NoticeProps } from '../../components/ui/States';
import type { SlotProps } from '../../contributions';
import { useAppNavigation } from '../../destinations';
import { usePages, useReply } from '../../hooks/api';
import { PostCard } from './PostCard';

const renderPost = (post: Post) => <PostCard key={post.id} post={post} />;

function ComposeButton({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      kind="primary"
      icon="create-outline"
      label={t(`posts.new_${channel}`)}
      onPress={() => navigation.navigate('Compose', { channel })}
    />
  );
}

export function Wall() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pages = usePages(postRoutes.wall, {});
  const emptyStart = useReply(postRoutes.wall, { limit: 1 }).data?.emptyStart;
  const prompt: NoticeProps = {
    icon: 'people-outline',
    title: t('posts.emptyWall'),
    action: { label: t('posts.findPeople'), onPress: () => navigation.navigate('FindPeople') },
  };
  const header = (
    <>
      <Slot of="wallStrip" />
      {emptyStart && pages.items.length > 0 && <EmptyCard {...prompt} />}
    </>
  );
  return (
    <Screen title={t('common.tabWall')} scroll={false} actions={<ComposeButton channel="wall" />}>
      <PagedList pages={pages} header={header} renderItem={renderPost} empty={prompt} />
    </Screen>
  );
}

export function Blog() {
  const { t } = useTranslation();
  const pages = usePages(postRoutes.blog, {});
  const empty: NoticeProps = { icon: 'reader-outline', title: t('posts.emptyBlog'), body: t('posts.emptyBlogBody') };
  return (
    <Screen title={t('posts.blog')} scroll={false} actions={<ComposeButton channel="blog" />}>
      <PagedList pages={pages} renderItem={renderPost} empty={empty} />
    </Screen>
  );
}

export function BlogRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Row icon="reader-outline" label={t('posts.blog')} onPress={() => navigation.navigate('Blog')} />;
}

export function ProfilePosts({ person }: SlotProps['profileSections']) {
  const { t } = useTranslation();
  const pages = usePages(postRoutes.byAuthor, { id: person.id, limit: 10 });
  const none = !pages.loading && !pages.error && pages.items.length === 0;
  return (
    <Stack gap="sm">
      <SectionLabel title={t('posts.posts')} />
      {pages.loading && <Skeleton rows={2} />}
      {none && <EmptyCard icon="newspaper-outline" title={t('posts.noPosts')} />}
      {pages.items.map(renderPost)}
      <MorePages pages={pages} />
    </Stack>
  );
}
