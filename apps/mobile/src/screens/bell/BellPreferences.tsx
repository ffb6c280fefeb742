import { mutableKind, notificationRoutes } from '@kosher/types/notifications';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded, Note } from '../../components/ui/States';
import { useAction, useReply } from '../../hooks/api';
import { KIND_ICONS } from './kind-icons';

export function BellPreferences() {
  const { t } = useTranslation();
  const preferences = useReply(notificationRoutes.preferences, {});
  const saving = useAction(notificationRoutes.setPreferences, { refresh: [notificationRoutes.preferences] });
  return (
    <Screen title={t('accounts.bellPreferences')}>
      <Loaded query={preferences}>
        {(stored) => {
          const { muted } = saving.isPending ? saving.variables : stored;
          return (
            <Card flush>
              {mutableKind.options.map((kind) => (
                <SwitchRow
                  key={kind}
                  icon={KIND_ICONS[kind]}
                  label={t(`bellKinds.${kind}`)}
                  value={!muted.includes(kind)}
                  onChange={(on) =>
                    saving.mutate({ muted: on ? muted.filter((other) => other !== kind) : [...muted, kind] })
                  }
                />
              ))}
            </Card>
          );
        }}
      </Loaded>
      <Note text={t('accounts.alwaysNotified')} />
    </Screen>
  );
}
