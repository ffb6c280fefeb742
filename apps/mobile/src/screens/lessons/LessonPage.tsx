import type { Lesson } from '@kosher/types/lessons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { lessonDetails } from '../../components/lessons/LessonRow';
import { IconButton } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Loaded, ProgressBar } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useLesson, useSaving } from '../../hooks/lessons/saved-lessons';
import { space } from '../../themes/scales';
import { ReportItem } from '../moderation/ReportItem';
import { LessonPlayer } from './Players';

function OpenLesson({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saving = useSaving(lesson);
  const [reporting, setReporting] = useState(false);
  const { file, text, credit } = lesson;

  const actions = (
    <>
      {useAccount().role !== 'moderator' ? (
        <IconButton icon="flag-outline" label={t('lessons.report')} onPress={() => setReporting(true)} />
      ) : (
        <IconButton
          icon="create-outline"
          label={t('lessons.edit')}
          onPress={() => navigation.navigate('LessonEditor', { id: lesson.id })}
        />
      )}
      <IconButton
        icon={saving.saved ? 'checkmark-circle' : 'download-outline'}
        color={saving.saved ? 'accent' : undefined}
        label={t(saving.saved ? 'lessons.unsave' : 'lessons.save')}
        disabled={saving.busy}
        onPress={saving.toggle}
      />
    </>
  );
  const heading = (
    <Stack gap="xs">
      {saving.busy && <ProgressBar fraction={saving.fraction} label={t('lessons.saving')} />}
      <UserText inline role="heading" aria-level={2} size="title" weight="bold">
        {lesson.title}
      </UserText>
      {[lessonDetails(lesson), credit].filter(Boolean).map((line) => (
        <UserText key={line} inline size="small" color="muted">
          {line}
        </UserText>
      ))}
    </Stack>
  );

  return (
    <Screen
      title={t('lessons.lesson')}
      actions={actions}
      scroll={lesson.mediaType === 'audio' || lesson.mediaType === 'video'}
    >
      {reporting && (
        <ReportItem target={{ targetType: 'lesson', targetId: lesson.id }} onClose={() => setReporting(false)} />
      )}
      {file ? (
        <Stack grow style={lesson.mediaType === 'pdf' && styles.page}>
          {heading}
          <LessonPlayer key={file.key} lesson={{ ...lesson, file }} />
        </Stack>
      ) : (
        <FlatList
          tabIndex={0}
          data={text.split(/\n\s*\n/)}
          ListHeaderComponent={heading}
          contentContainerStyle={styles.page}
          renderItem={({ item }) => (
            <UserText selectable size="lead">
              {item}
            </UserText>
          )}
        />
      )}
    </Screen>
  );
}

export function LessonPage({ route }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const query = useLesson(route.params.id);
  if (query.data) return <OpenLesson key={query.data.id} lesson={query.data} />;
  return (
    <Screen title={t('lessons.lesson')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: space.lg, gap: space.md } });
