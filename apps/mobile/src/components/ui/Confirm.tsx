import { Observable } from '@kosher/sdk/observable';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Stack } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  /** The label of the button that agrees. */
  action: string;
  danger?: boolean;
}

const asked = new Observable<(Question & { resolve: (agreed: boolean) => void }) | null>(null);

function answer(agreed: boolean) {
  asked.get()?.resolve(agreed);
  asked.set(null);
}

/** Resolves to whether the user agreed. Close any open Sheet first: iOS presents one at a time. */
export function askFirst(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useSyncExternalStore(asked.subscribe, asked.get);
  useEffect(() => () => answer(false), []);
  if (!question) return null;
  return (
    <Sheet open title={question.title} onClose={() => answer(false)}>
      <Stack>
        {question.body ? <Text color="muted">{question.body}</Text> : null}
        <Button kind={question.danger ? 'danger' : 'primary'} label={question.action} onPress={() => answer(true)} />
        <Button kind="secondary" label={t('common.cancel')} onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );
}
