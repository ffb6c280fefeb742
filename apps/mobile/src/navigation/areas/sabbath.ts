import { later, type AppArea } from '../area';

export const sabbathArea: AppArea = {
  gate: later(() => import('../../screens/sabbath/SabbathGate'), 'SabbathGate'),
  slots: { settingsSections: later(() => import('../../screens/sabbath/SabbathSettings'), 'SabbathSettings') },
};
