import type { MediaKind } from '@kosher/types/media-limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { PICK_ROUTES } from '../../platform/media/pickers';
import type { PickRoute } from '../../platform/media/types';

const ICONS: Record<PickRoute, IconName> = {
  gallery: 'images-outline',
  camera: 'camera-outline',
  files: 'document-attach-outline',
};

interface PickRoutesProps {
  kinds: readonly MediaKind[];
  onPick: (route: PickRoute) => unknown;
  /** Rows that state the limits, for a sheet. Otherwise small buttons. */
  rows?: boolean;
  disabled?: boolean;
}

export function PickRoutes({ kinds, onPick, rows, disabled }: PickRoutesProps) {
  const { t } = useTranslation();
  const routes = PICK_ROUTES.filter((route) => route !== 'files' || kinds.includes('file'));
  return routes.map((route) => {
    const label = t(route === 'gallery' && !kinds.includes('video') ? 'media.pictureOnly' : `media.${route}`);
    const shared = { icon: ICONS[route], label, disabled, onPress: () => onPick(route) };
    return rows ? (
      <Row key={route} {...shared} detail={route === 'camera' ? undefined : t(`media.${route}Detail`)} />
    ) : (
      <Button key={route} {...shared} compact kind="secondary" />
    );
  });
}
