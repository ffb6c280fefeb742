import { POST_LIMITS, postRoutes } from '@kosher/types/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { Loaded, Note } from '../../components/ui/States';
import type { ScreenProps } from '../../destinations';
import { useReply } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useDraft } from '../../hooks/posts/draft';
import { FEEDS } from '../../hooks/posts/feeds';
import { groupedNumber } from '../../i18n/format';
import { UploadStrip } from '../media/UploadStrip';
import { Original } from './PostCard';

const Shared = ({ id }: { id: string }) => (
  <Loaded query={useReply(postRoutes.read, { id })}>{(post) => <Original post={post} />}</Loaded>
);

export function Compose({ route, navigation }: ScreenProps<'Compose'>) {
  const { t } = useTranslation();
  const { api } = useClient();
  const channel = route.params?.channel === 'blog' ? 'blog' : 'wall';
  const sharedPostId = route.params?.sharedPostId;
  const { field, button, uploads } = useDraft({
    limits: POST_LIMITS,
    send: (content) => api.call(postRoutes.create, { ...content, channel, sharedPostId }),
    refresh: FEEDS,
    leave: () => navigation.goBack(),
  });
  const length = { typed: groupedNumber(field.value.length), most: groupedNumber(POST_LIMITS.characters) };

  return (
    <Screen title={t(`posts.new_${channel}`)} footer={<Button label={t('posts.publish')} {...button} />}>
      <Field
        autoFocus
        label={t(`posts.body_${channel}`)}
        hint={t('posts.length', length)}
        style={styles.body}
        {...field}
      />
      {sharedPostId ? <Shared id={sharedPostId} /> : <UploadStrip uploads={uploads} />}
      {uploads.files.length > 0 && <Note icon="shield-checkmark-outline" text={t('posts.mediaWaits')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
