import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalSections } from '../../components/accounts/LegalSections';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useAccount } from '../../hooks/account';
import { useAction, useReply } from '../../hooks/api';

/** Returns at each start until it is accepted. It can be closed, so that whoever refuses can still export and leave. */
export function ChangedNotice() {
  const { t } = useTranslation();
  const { noticeVersion } = useAccount();
  const notice = useReply(consentRoutes.notice, {}).data;
  const accept = useAction(consentRoutes.acceptNotice, { refresh: [profileRoutes.read, consentRoutes.history] });
  const [putOff, setPutOff] = useState(false);
  if (!notice || notice.version === noticeVersion || putOff) return null;

  const agree = (
    <Button
      label={t('privacy.acceptNotice')}
      busy={accept.isPending}
      onPress={() => accept.mutate({ noticeVersion: notice.version })}
    />
  );
  return (
    <Sheet open title={t('privacy.noticeChanged')} onClose={() => setPutOff(true)} footer={agree}>
      <LegalSections sections={[...notice.sections, ...notice.terms]} />
    </Sheet>
  );
}
