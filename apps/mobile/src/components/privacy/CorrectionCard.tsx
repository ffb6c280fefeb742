import type { CorrectionRequest } from '@kosher/types/privacy';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { fullDate } from '../../i18n/format';
import { Tag } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Inline } from '../ui/Layout';
import { UserText } from '../ui/Text';

export function CorrectionCard({
  request,
  now,
  children,
}: PropsWithChildren<{ request: CorrectionRequest; now: number }>) {
  const { t } = useTranslation();
  const { state, dueAt, text, answer } = request;
  return (
    <Card>
      <Inline wrap>
        <Tag
          label={t(`privacy.state_${state}`, { due: fullDate(dueAt) })}
          tone={state === 'refused' ? 'warning' : 'accent'}
        />
        {state === 'open' && Date.parse(dueAt) < now && <Tag label={t('privacy.overdue')} tone="danger" />}
      </Inline>
      <UserText>{text}</UserText>
      {answer ? <UserText color="muted">{answer}</UserText> : null}
      {children}
    </Card>
  );
}
