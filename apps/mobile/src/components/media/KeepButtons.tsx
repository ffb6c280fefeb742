import { useTranslation } from 'react-i18next';
import type { Keeping } from '../../hooks/media/use-keeping';
import { IconButton } from '../ui/Button';
import { INKS, type Ground } from './TransferDisc';

interface KeepButtonProps {
  keeping: Keeping;
  name: string;
  ground: Ground;
}

const lookOn = (ground: Ground) =>
  ({ kind: ground === 'picture' ? 'overMedia' : 'quiet', color: INKS[ground].action }) as const;

export function SaveButton({ keeping: { busy, save }, name, ground }: KeepButtonProps) {
  const { t } = useTranslation();
  const icon = busy ? 'hourglass-outline' : 'download-outline';
  return (
    <IconButton {...lookOn(ground)} aria-busy={busy} icon={icon} label={t('media.save', { name })} onPress={save} />
  );
}

export function ShareButton({ keeping: { share }, name, ground }: KeepButtonProps) {
  const { t } = useTranslation();
  return (
    share && <IconButton {...lookOn(ground)} icon="share-outline" label={t('media.share', { name })} onPress={share} />
  );
}
