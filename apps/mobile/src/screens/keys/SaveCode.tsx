import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Digits, spaced } from '../../components/keys/Digits';
import { GatePage } from '../../components/keys/GatePage';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { Inline } from '../../components/ui/Layout';
import { CheckRow } from '../../components/ui/Row';
import { FailureNote, Note } from '../../components/ui/States';
import { useAccount } from '../../hooks/account';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { printLines, saveLines } from '../../platform/paper';

const GROUP_SIZE = 6;

export function SaveCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const { username } = useAccount();
  const actions = useIdentityActions();
  const [saved, setSaved] = useState(false);
  const [reminded, setReminded] = useState(false);
  const task = useTask((work: () => Promise<unknown>) => work(), { onError: () => undefined });
  const copy = useTask(() => setStringAsync(spaced(code, GROUP_SIZE)));
  const page = [
    t('common.appName'),
    t('keys.sheetAccount', { username }),
    spaced(code, GROUP_SIZE),
    t('keys.sheetAdvice'),
  ];

  return (
    <GatePage icon="key-outline" title={t('keys.saveCodeTitle')} body={t('keys.saveCodeBody')}>
      <Digits digits={code} label={t('keys.code')} groupSize={GROUP_SIZE} groupsPerLine={3} />
      <Inline wrap justify="center">
        <Button
          compact
          kind="secondary"
          icon="print-outline"
          label={t('keys.print')}
          onPress={() => task.mutate(() => printLines(page))}
        />
        <Button
          compact
          kind="secondary"
          icon="download-outline"
          label={t('keys.saveFile')}
          onPress={() => task.mutate(() => saveLines(t('keys.code'), page))}
        />
        <Button
          compact
          kind="secondary"
          icon={copy.data ? 'checkmark' : 'copy-outline'}
          label={t(copy.data ? 'keys.copied' : 'keys.copy')}
          onPress={() => copy.mutate()}
        />
      </Inline>
      <Note tone="warning" text={t('keys.codeWarning')} />
      <CheckRow label={t('keys.codeSaved')} value={saved} onChange={setSaved} />
      <FieldError text={reminded && !saved ? t('keys.codeNotSaved') : undefined} />
      <FailureNote error={task.error} />
      <Button
        label={t('common.continue')}
        onPress={() => (saved ? task.mutate(() => actions.confirmCodeSaved()) : setReminded(true))}
      />
    </GatePage>
  );
}
