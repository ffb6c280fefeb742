import type { ReviewType } from '@kosher/types/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { askFirst } from '../../components/ui/Confirm';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { ReportItem } from '../moderation/ReportItem';

interface ItemOptionsProps {
  target: { targetType: ReviewType; targetId: string };
  own: boolean;
  /** Given to whoever may delete the item. */
  onDelete?: () => void;
}

export function ItemOptions({ target, own, onDelete }: ItemOptionsProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'options' | 'report'>();
  const close = () => setSheet(undefined);

  async function confirmDeletion() {
    close();
    const question = { title: t('posts.deleteTitle'), body: t('posts.deleteBody'), action: t('common.delete') };
    if (await askFirst({ ...question, danger: true })) onDelete?.();
  }

  return (
    <>
      <IconButton
        kind="quiet"
        color="muted"
        icon="ellipsis-horizontal"
        label={t('common.options')}
        onPress={() => setSheet('options')}
      />
      <Sheet open={sheet === 'options'} title={t(`moderation.type_${target.targetType}`)} onClose={close}>
        {!own && <Row icon="flag-outline" label={t('moderation.report')} onPress={() => setSheet('report')} />}
        {onDelete && <Row danger icon="trash-outline" label={t('common.delete')} onPress={confirmDeletion} />}
      </Sheet>
      {sheet === 'report' && <ReportItem target={target} onClose={close} />}
    </>
  );
}
