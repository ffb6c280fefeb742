import { zodResolver } from '@hookform/resolvers/zod';
import { lessonFields, lessonRoutes, type Lesson, type LessonFields } from '@kosher/types/lessons';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { askFirst } from '../../components/ui/Confirm';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { Loaded, Note, ProgressBar } from '../../components/ui/States';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useAction, useReply, useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useLeaveGuard } from '../../hooks/forms';
import { useLessonUpload } from '../../hooks/lessons/lesson-upload';

const LINES = ['title', 'series', 'speaker', 'topic', 'credit'] as const;
const BLANK: LessonFields = { title: '', series: '', speaker: '', topic: '', credit: '', text: '', mediaKey: null };
const LISTS = [lessonRoutes.list, lessonRoutes.shelves];

function LessonForm({ lesson }: { lesson?: Lesson }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(lessonFields),
    defaultValues: lesson ? lessonFields.parse(lesson) : BLANK,
  });
  const mayLeave = useLeaveGuard(form.formState.isDirty);
  const [fileName, setFileName] = useState(lesson?.mediaType.toUpperCase() ?? '');
  const setFile = (key: string | null) => form.setValue('mediaKey', key, { shouldDirty: true });
  const upload = useLessonUpload((key, name) => {
    setFile(key);
    setFileName(name);
  });

  const save = useTask(
    (typed: LessonFields) => {
      const fields = { ...typed, text: typed.mediaKey ? '' : typed.text };
      return lesson ? api.call(lessonRoutes.edit, { ...fields, id: lesson.id }) : api.call(lessonRoutes.add, fields);
    },
    { refresh: [...LISTS, lessonRoutes.read], onSuccess: () => (mayLeave(), navigation.goBack()) },
  );
  const remove = useAction(lessonRoutes.remove, {
    refresh: LISTS,
    onSuccess: () => (mayLeave(), navigation.popTo('Home', { screen: 'Torah' })),
  });
  async function askThenRemove({ id, title }: Lesson) {
    if (await askFirst({ title, action: t('lessons.remove'), danger: true })) remove.mutate({ id });
  }

  return (
    <>
      {LINES.map((name) => (
        <FormField key={name} control={form.control} name={name} label={t(`lessons.field_${name}`)} />
      ))}
      {form.watch('mediaKey') ? (
        <>
          <Note icon="attach" text={fileName} />
          <Button kind="secondary" label={t('lessons.dropFile')} onPress={() => setFile(null)} />
        </>
      ) : (
        <>
          <Button kind="secondary" icon="attach" label={t('lessons.chooseFile')} onPress={upload.pick} />
          {upload.busy && <ProgressBar fraction={upload.fraction} label={t('lessons.uploading')} />}
          <FormField control={form.control} name="text" multiline label={t('lessons.field_text')} />
        </>
      )}
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((fields) => save.mutate(fields))}
      />
      {lesson && <Button kind="danger" label={t('lessons.remove')} onPress={() => askThenRemove(lesson)} />}
    </>
  );
}

export function LessonEditor({ route }: ScreenProps<'LessonEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useReply(lessonRoutes.read, { id: id ?? '' }, { enabled: id !== undefined });
  return (
    <Screen title={t(id ? 'lessons.edit' : 'lessons.add')}>
      {id ? <Loaded query={query}>{(lesson) => <LessonForm lesson={lesson} />}</Loaded> : <LessonForm />}
    </Screen>
  );
}
