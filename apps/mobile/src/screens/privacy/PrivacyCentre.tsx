import { consentRoutes, OPTIONAL_CONSENTS } from '@kosher/types/consents';
import { privacyRoutes } from '@kosher/types/privacy';
import { profileRoutes } from '@kosher/types/profile';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { Row, SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useSaveProfile } from '../../hooks/accounts/save-profile';
import { useAction, useReply } from '../../hooks/api';

const PAGES = {
  centre: ['shield-checkmark-outline', 'PrivacyCentre'],
  notice: ['document-text-outline', 'Notice'],
  holdings: ['server-outline', 'Holdings'],
  visits: ['eye-outline', 'StaffVisits'],
  corrections: ['create-outline', 'Corrections'],
  incidents: ['warning-outline', 'OwnIncidents'],
  consentHistory: ['time-outline', 'ConsentHistory'],
  blocked: ['ban-outline', 'Blocked'],
  devices: ['phone-portrait-outline', 'Devices'],
  export: ['download-outline', 'ExportData'],
  erase: ['trash-outline', 'EraseAccount'],
  desk: ['file-tray-full-outline', 'PrivacyDesk'],
} as const satisfies Record<string, [IconName, string]>;

function PageRows({ pages }: { pages: (keyof typeof PAGES)[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return pages.map((page) => (
    <Row
      key={page}
      icon={PAGES[page][0]}
      label={t(`privacy.${page}`)}
      danger={page === 'erase'}
      onPress={() => navigation.navigate(PAGES[page][1])}
    />
  ));
}

export const PrivacyRows = () => <PageRows pages={['centre', 'export', 'erase']} />;

export const DeskRow = () => useAccount().role === 'moderator' && <PageRows pages={['desk']} />;

function Consents() {
  const { t } = useTranslation();
  const history = useReply(consentRoutes.history, {});
  const set = useAction(consentRoutes.set, {
    refresh: [consentRoutes.history, profileRoutes.read, privacyRoutes.crashReporting],
  });
  return (
    <Loaded query={history}>
      {({ items }) =>
        OPTIONAL_CONSENTS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`privacy.consent_${kind}`)}
            detail={t(`privacy.about_${kind}`)}
            value={items.find((entry) => entry.kind === kind)?.granted ?? false}
            onChange={(granted) => set.mutate({ kind, granted })}
          />
        ))
      }
    </Loaded>
  );
}

export function PrivacyCentre() {
  const { t } = useTranslation();
  const account = useAccount();
  const saving = useSaveProfile();
  const who = useReply(privacyRoutes.holdings, {}).data;
  return (
    <Screen title={t('privacy.centre')}>
      <Section title={t('privacy.yourData')}>
        <PageRows pages={['notice', 'holdings', 'visits', 'corrections', 'incidents', 'export']} />
      </Section>
      <Section title={t('privacy.consents')}>
        <Consents />
        <PageRows pages={['consentHistory']} />
      </Section>
      <Section title={t('privacy.reach')}>
        {(['discoverable', 'friendsOnly'] as const).map((field) => (
          <SwitchRow
            key={field}
            label={t(`accounts.${field}`)}
            value={account[field]}
            onChange={(on) => saving.mutate({ [field]: on })}
          />
        ))}
        <PageRows pages={['blocked', 'devices']} />
      </Section>
      {who && (
        <Section title={t('privacy.contacts')}>
          <Row
            label={t('privacy.controller')}
            detail={[who.controller ?? t('privacy.localServer'), who.controllerContact].filter(Boolean).join(' · ')}
          />
          {who.officerContact ? <Row label={t('privacy.officer')} detail={who.officerContact} /> : null}
        </Section>
      )}
      <Card flush>
        <PageRows pages={['erase']} />
      </Card>
    </Screen>
  );
}
