import { moderationRoutes } from '@kosher/types/moderation';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { Card, SectionLabel } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { usePages } from '../../hooks/api';
import { CaseCard } from './CaseCard';

export function Queue({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const pages = usePages(moderationRoutes.queue, {});
  const header = (
    <>
      <Card flush>
        <Row icon="help-buoy-outline" label={t('support.inbox')} onPress={() => navigation.navigate('SupportInbox')} />
        <Row icon="funnel-outline" label={t('moderation.words')} onPress={() => navigation.navigate('WordList')} />
        <Row icon="library-outline" label={t('lessons.add')} onPress={() => navigation.navigate('LessonEditor', {})} />
      </Card>
      <SectionLabel title={t('moderation.queue')} />
    </>
  );
  return (
    <Screen
      title={t('moderation.title')}
      scroll={false}
      actions={<IconButton icon="refresh" label={t('moderation.refresh')} onPress={pages.reload} />}
    >
      <PagedList
        pages={pages}
        header={header}
        renderItem={(item) => <CaseCard item={item} />}
        empty={{ icon: 'checkmark-done-outline', title: t('moderation.emptyTitle'), body: t('moderation.emptyBody') }}
      />
    </Screen>
  );
}
