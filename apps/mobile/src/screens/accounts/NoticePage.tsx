import { consentRoutes } from '@kosher/types/consents';
import { useTranslation } from 'react-i18next';
import { LegalSections } from '../../components/accounts/LegalSections';
import { Section } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useReply } from '../../hooks/api';

export function NoticePage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.notice')}>
      <Loaded query={useReply(consentRoutes.notice, {})}>
        {({ version, sections, terms }) => (
          <>
            <Section padded title={t('accounts.noticeTitle')}>
              <LegalSections sections={sections} />
            </Section>
            <Section padded title={t('accounts.terms')}>
              <LegalSections sections={terms} />
            </Section>
            <Text center size="small" color="muted">
              {t('accounts.noticeVersion', { version })}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
