import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import type { Attach } from '../../hooks/media/use-attach';
import { PickRoutes } from './PickRoutes';

export function AttachButton({ attach, size = 48 }: { attach: Attach; size?: number }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="attach" size={size} label={t('media.attach')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('media.attach')} onClose={close}>
        <Card flush>
          {/* The sheet closes last: iOS would dismiss the picker together with the sheet that presented it. */}
          <PickRoutes rows kinds={attach.kinds} onPick={(route) => attach.pick(route).finally(close)} />
        </Card>
      </Sheet>
    </>
  );
}
