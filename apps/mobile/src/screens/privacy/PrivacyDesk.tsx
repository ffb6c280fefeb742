import type { ReplyOf } from '@kosher/sdk/http';
import { staffRoutes } from '@kosher/types/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionCard } from '../../components/privacy/CorrectionCard';
import { IncidentCard } from '../../components/privacy/IncidentCard';
import { Tag } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Field } from '../../components/ui/Field';
import { Inline } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Text, UserText } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useAction, usePages } from '../../hooks/api';
import { useNow } from '../../hooks/client';

function OpenRequest({ request }: { request: ReplyOf<typeof staffRoutes.corrections>['items'][number] }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState('');
  const close = useAction(staffRoutes.answerCorrection, { refresh: [staffRoutes.corrections] });
  return (
    <CorrectionCard request={request} now={useNow()}>
      <UserText inline size="small" color="muted">{`${request.from.displayName} @${request.from.username}`}</UserText>
      <Field multiline label={t('privacy.answerField')} value={answer} onChangeText={setAnswer} />
      <Inline wrap>
        {(['corrected', 'refused'] as const).map((state) => (
          <Button
            key={state}
            compact
            kind={state === 'refused' ? 'secondary' : 'primary'}
            label={t(`privacy.state_${state}`)}
            disabled={!answer.trim() || close.isPending}
            onPress={() => close.mutate({ id: request.id, state, answer })}
          />
        ))}
      </Inline>
    </CorrectionCard>
  );
}

function Registered({ incident }: { incident: ReplyOf<typeof staffRoutes.recordIncident> }) {
  const { t } = useTranslation();
  const report = useAction(staffRoutes.incidentReport);
  return (
    <IncidentCard incident={incident}>
      <Inline wrap>
        {incident.severe && <Tag tone="danger" label={t('privacy.severe')} />}
        <Tag label={t('privacy.affectedCount', { people: incident.affectedCount })} />
      </Inline>
      {report.data ? (
        <Text selectable size="small">
          {report.data.report}
        </Text>
      ) : (
        <Button
          compact
          kind="secondary"
          label={t('privacy.report')}
          busy={report.isPending}
          onPress={() => report.mutate({ id: incident.id })}
        />
      )}
    </IncidentCard>
  );
}

function Requests({ header }: { header: ReactNode }) {
  const empty = { icon: 'checkmark-done-outline', title: useTranslation().t('privacy.noCorrections') } as const;
  return (
    <PagedList
      pages={usePages(staffRoutes.corrections, {})}
      header={header}
      empty={empty}
      renderItem={(request) => <OpenRequest request={request} />}
    />
  );
}

function Register({ header }: { header: ReactNode }) {
  const empty = { icon: 'shield-checkmark-outline', title: useTranslation().t('privacy.noIncidents') } as const;
  return (
    <PagedList
      pages={usePages(staffRoutes.incidents, {})}
      header={header}
      empty={empty}
      renderItem={(incident) => <Registered incident={incident} />}
    />
  );
}

export function PrivacyDesk({ navigation }: ScreenProps<'PrivacyDesk'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<'requests' | 'incidents'>('requests');
  const options = (['requests', 'incidents'] as const).map((value) => ({ value, label: t(`privacy.${value}`) }));
  const List = view === 'requests' ? Requests : Register;
  const add = (
    <IconButton
      icon="add"
      label={t('privacy.newIncident')}
      onPress={() => (setView('incidents'), navigation.navigate('NewIncident'))}
    />
  );
  return (
    <Screen title={t('privacy.desk')} scroll={false} actions={add}>
      <List header={<Chips label={t('privacy.desk')} options={options} value={view} onChange={setView} />} />
    </Screen>
  );
}
