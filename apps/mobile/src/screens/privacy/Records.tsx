import { consentRoutes } from '@kosher/types/consents';
import { privacyRoutes } from '@kosher/types/privacy';
import { useTranslation } from 'react-i18next';
import { IncidentCard } from '../../components/privacy/IncidentCard';
import { Tag } from '../../components/ui/Badge';
import { Card, Section } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { usePages, useReply } from '../../hooks/api';
import { currentLanguage } from '../../i18n';
import { dateAndTime } from '../../i18n/format';

export function Holdings() {
  const { t } = useTranslation();
  const language = currentLanguage();
  return (
    <Screen title={t('privacy.holdings')}>
      <Loaded query={useReply(privacyRoutes.holdings, {})}>
        {({ categories }) =>
          categories.map(({ title, purpose, kept }) => (
            <Section key={title.en} padded title={title[language]}>
              <Text>{purpose[language]}</Text>
              <Text size="small" color="muted">
                {t('privacy.keptFor', { kept: kept[language] })}
              </Text>
            </Section>
          ))
        }
      </Loaded>
    </Screen>
  );
}

export function ConsentHistory() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.consentHistory')}>
      <Loaded query={useReply(consentRoutes.history, {})}>
        {({ items }) => (
          <Card flush>
            {items.map(({ kind, granted, version, createdAt }) => (
              <Row
                key={kind + createdAt}
                label={t(`privacy.consent_${kind}`)}
                detail={t('privacy.consentDetail', { when: dateAndTime(createdAt), version })}
                end={
                  <Tag
                    label={t(granted ? 'privacy.given' : 'privacy.withdrawn')}
                    tone={granted ? 'accent' : 'warning'}
                  />
                }
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}

export function StaffVisits() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.visits')} scroll={false}>
      <PagedList
        pages={usePages(privacyRoutes.staffVisits, {})}
        empty={{ icon: 'eye-off-outline', title: t('privacy.noVisits') }}
        renderItem={({ staffName, purpose, createdAt }) => (
          <Card flush>
            <Row
              icon="eye-outline"
              label={staffName ?? t('privacy.formerStaff')}
              detail={`${t(`privacy.purpose_${purpose}`)} · ${dateAndTime(createdAt)}`}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

export function OwnIncidents() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.incidents')} scroll={false}>
      <PagedList
        pages={usePages(privacyRoutes.incidents, {})}
        empty={{ icon: 'shield-checkmark-outline', title: t('privacy.noIncidents') }}
        renderItem={(incident) => <IncidentCard incident={incident} />}
      />
    </Screen>
  );
}
