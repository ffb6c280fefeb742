import { lessonRoutes, SHELVES, type LessonSummary, type Shelf } from '@kosher/types/lessons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonRow } from '../../components/lessons/LessonRow';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { SearchBox } from '../../components/ui/Field';
import { Stack } from '../../components/ui/Layout';
import { PagedList, type Pages } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { usePages } from '../../hooks/api';
import { useSettled } from '../../hooks/forms';
import { useSavedLessons } from '../../hooks/lessons/saved-lessons';

const VIEWS = ['newest', ...SHELVES, 'saved'] as const;
type View = (typeof VIEWS)[number];
type Entry = LessonSummary | { id: string; count: number };

const isShelf = (view: View): view is Shelf => view !== 'newest' && view !== 'saved';

function useEntries(view: View, q: string): Pages<Entry> {
  const listing = q !== '' || view === 'newest';
  const lessons = usePages(lessonRoutes.list, { q }, { enabled: listing });
  const shelves = usePages(
    lessonRoutes.shelves,
    { by: isShelf(view) ? view : 'series' },
    { enabled: !listing && isShelf(view) },
  );
  const saved = useSavedLessons();
  if (listing) return lessons;
  if (isShelf(view)) return shelves;
  return {
    ...lessons,
    items: saved.data ?? [],
    loading: saved.isPending,
    error: saved.error,
    hasMore: false,
    reload: saved.refetch,
  };
}

export function Library() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<View>('newest');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const add = (
    <IconButton icon="add" label={t('lessons.add')} onPress={() => navigation.navigate('LessonEditor', {})} />
  );
  const advice = q ? 'noMatch' : view === 'saved' ? 'noneSaved' : 'emptyBody';

  const renderItem = (entry: Entry) =>
    'title' in entry ? (
      <LessonRow lesson={entry} onPress={() => navigation.navigate('Lesson', { id: entry.id })} />
    ) : (
      <Card flush>
        <Row
          icon="albums-outline"
          label={entry.id}
          detail={t('lessons.count', { count: entry.count })}
          onPress={() => isShelf(view) && navigation.navigate('LessonShelf', { by: view, name: entry.id })}
        />
      </Card>
    );

  return (
    <Screen title={t('common.tabTorah')} scroll={false} actions={useAccount().role === 'moderator' && add}>
      <PagedList
        pages={useEntries(view, q)}
        renderItem={renderItem}
        empty={{ icon: 'book-outline', title: t('lessons.empty'), body: t(`lessons.${advice}`) }}
        header={
          <Stack>
            <SearchBox label={t('lessons.search')} value={typed} onChangeText={setTyped} maxLength={200} />
            {!q && (
              <Chips
                label={t('lessons.view')}
                options={VIEWS.map((value) => ({ value, label: t(`lessons.view_${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

export function LessonShelf({ route: { params }, navigation }: ScreenProps<'LessonShelf'>) {
  const { t } = useTranslation();
  return (
    <Screen title={params.name} scroll={false}>
      <PagedList
        pages={usePages(lessonRoutes.list, { [params.by]: params.name })}
        empty={{ icon: 'book-outline', title: t('lessons.empty') }}
        renderItem={(lesson) => (
          <LessonRow lesson={lesson} onPress={() => navigation.navigate('Lesson', { id: lesson.id })} />
        )}
      />
    </Screen>
  );
}
