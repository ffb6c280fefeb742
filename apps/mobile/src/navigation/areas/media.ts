import { useMediaUrl } from '../../hooks/media/use-media-url';
import { DownloadsRow } from '../../screens/media/DownloadsRow';
import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Downloads: undefined;
  }
}

export const mediaArea: AppArea = {
  screens: {
    Downloads: {
      component: later(() => import('../../screens/media/DownloadsScreen'), 'DownloadsScreen'),
      path: 'downloads',
    },
  },
  slots: {
    moreRows: DownloadsRow,
    avatarPicker: later(() => import('../../screens/media/AvatarPicker'), 'AvatarPicker'),
  },
  useAvatarUrl: (avatarKey) => useMediaUrl(avatarKey, { small: true }),
};
