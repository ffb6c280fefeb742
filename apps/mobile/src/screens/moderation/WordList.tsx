import { zodResolver } from '@hookform/resolvers/zod';
import { moderationRoutes, WORD_KINDS, wordFields } from '@kosher/types/moderation';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { FormField } from '../../components/ui/FormField';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAction, usePages } from '../../hooks/api';
import { isolate } from '../../i18n/languages';

const refresh = [moderationRoutes.words];

function NewWord() {
  const { t } = useTranslation();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(wordFields),
    defaultValues: { term: '', kind: 'blocked' as const },
  });
  const adding = useAction(moderationRoutes.addWord, { refresh, onSuccess: () => resetField('term') });
  const add = handleSubmit((fields) => adding.mutate(fields));
  const kinds = WORD_KINDS.map((value) => ({ value, label: t(`moderation.kind_${value}`) }));
  return (
    <Card>
      <FormField
        control={control}
        name="term"
        label={t('moderation.term')}
        hint={t('moderation.termHint')}
        autoCapitalize="none"
        onSubmitEditing={() => void add()}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Chips label={t('moderation.wordKind')} options={kinds} value={field.value} onChange={field.onChange} />
        )}
      />
      <Button label={t('moderation.addWord')} busy={adding.isPending} onPress={add} />
    </Card>
  );
}

export function WordList() {
  const { t } = useTranslation();
  const deletion = useAction(moderationRoutes.deleteWord, { refresh });
  return (
    <Screen title={t('moderation.words')} scroll={false}>
      <PagedList
        pages={usePages(moderationRoutes.words, {})}
        header={<NewWord />}
        renderItem={({ id, term, kind }) => (
          <Card flush>
            <Row
              icon={kind === 'blocked' ? 'ban-outline' : 'checkmark-circle-outline'}
              label={isolate(term)}
              detail={t(`moderation.kind_${kind}`)}
              end={
                <IconButton
                  kind="quiet"
                  color="danger"
                  icon="trash-outline"
                  label={t('moderation.deleteWord', { term })}
                  onPress={() => deletion.mutate({ id })}
                />
              }
            />
          </Card>
        )}
        empty={{ icon: 'funnel-outline', title: t('moderation.noWordsTitle'), body: t('moderation.noWordsBody') }}
      />
    </Screen>
  );
}
