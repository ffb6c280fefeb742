import { readLink } from '@kosher/rules/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Row';
import { useClient } from '../../hooks/client';
import { usePreferences } from '../../hooks/preferences';
import { isolate } from '../../i18n/languages';

/** A phone serves any community, so its user can say which server is theirs. */
export function ServerAddress() {
  const { t } = useTranslation();
  const { baseUrl } = useClient();
  const { change } = usePreferences();
  const [typed, setTyped] = useState(baseUrl === '' ? '' : null);
  const [refused, setRefused] = useState(false);

  function save() {
    const link = readLink(typed ?? '');
    setRefused(link === null);
    if (link === null) return;
    change({ serverUrl: new URL(link).origin });
    setTyped(null);
  }

  if (typed === null) {
    return (
      <Row
        icon="server-outline"
        label={t('accounts.server')}
        detail={isolate(baseUrl)}
        onPress={() => setTyped(baseUrl)}
      />
    );
  }
  return (
    <Card>
      <Field
        label={t('accounts.server')}
        hint={t('accounts.serverHint')}
        error={refused ? t('errors.BAD_LINK') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Card>
  );
}
