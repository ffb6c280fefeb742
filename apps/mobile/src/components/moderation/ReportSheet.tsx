import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { RadioRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { FailureNote, Note } from '../ui/States';
import { showToast } from '../ui/Toast';

const CAUSES = ['immodest', 'abuse', 'fraud', 'other'] as const;

interface ReportSheetProps {
  open: boolean;
  onClose: () => void;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
  /** Takes the place of the line on who learns of the report. */
  note?: string;
}

export function ReportSheet({ open, onClose, onSubmit, note }: ReportSheetProps) {
  const { t } = useTranslation();
  const [cause, setCause] = useState<(typeof CAUSES)[number]>(CAUSES[0]);
  const [details, setDetails] = useState('');
  const [sending, setSending] = useState<{ busy?: boolean; error?: unknown }>({});

  async function send() {
    setSending({ busy: true });
    try {
      await onSubmit([t(`moderation.cause_${cause}`), details.trim()].filter(Boolean).join(': '));
    } catch (error) {
      return setSending({ error });
    }
    setSending({});
    setDetails('');
    onClose();
    showToast(t('moderation.reported'));
  }

  return (
    <Sheet open={open} title={t('moderation.report')} onClose={onClose}>
      <Card flush role="radiogroup" aria-label={t('moderation.reportWhy')}>
        {CAUSES.map((each) => (
          <RadioRow
            key={each}
            label={t(`moderation.cause_${each}`)}
            selected={each === cause}
            onPress={() => setCause(each)}
          />
        ))}
      </Card>
      <Field label={t('moderation.reportDetails')} value={details} onChangeText={setDetails} maxLength={400} />
      <Note text={note ?? t('moderation.reportPrivate')} />
      <FailureNote error={sending.error} />
      <Button label={t('moderation.sendReport')} busy={sending.busy} onPress={send} />
    </Sheet>
  );
}
