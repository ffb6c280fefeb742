import { peopleRoutes } from '@kosher/types/people';
import type { Written } from '@kosher/types/posts';
import type { Person } from '@kosher/types/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { SectionLabel } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { Sheet } from '../../components/ui/Sheet';
import { FailureNote } from '../../components/ui/States';
import { showToast } from '../../components/ui/Toast';
import { useAppNavigation } from '../../destinations';
import { usePages, useTask } from '../../hooks/api';
import { useChatActions } from '../../hooks/chat/messenger';
import { isolate } from '../../i18n/languages';

export function SharePost({ post, onClose }: { post: Written; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chat = useChatActions();
  const friends = usePages(peopleRoutes.friends, {});
  // The card quotes nothing of the post: the server decides whether its reader may see that.
  const card = { type: 'post' as const, id: post.id, title: post.author.displayName };
  const sending = useTask((friend: Person) => chat.send(friend.id, { kind: 'card', card, text: '' }), {
    onError: () => undefined,
    onSuccess(_message, friend) {
      onClose();
      showToast(t('posts.sentTo', { name: isolate(friend.displayName) }));
    },
  });

  function shareOnWall() {
    onClose();
    navigation.navigate('Compose', { sharedPostId: post.id });
  }

  return (
    <Sheet open scroll={false} title={t('posts.share')} onClose={onClose}>
      <PagedList
        pages={friends}
        header={
          <>
            <Button icon="newspaper-outline" label={t('posts.shareOnWall')} onPress={shareOnWall} />
            <SectionLabel title={t('posts.sendToFriend')} />
            <FailureNote error={sending.error} />
          </>
        }
        renderItem={(friend) => (
          <PersonRow person={friend} onPress={() => sending.isPending || sending.mutate(friend)} />
        )}
        empty={{ icon: 'people-outline', title: t('posts.noFriends') }}
      />
    </Sheet>
  );
}
