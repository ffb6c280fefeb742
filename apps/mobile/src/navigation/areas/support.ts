import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Support: undefined;
    Emergency: undefined;
    SupportInbox: undefined;
    SupportEmergencies: undefined;
  }
}

const inbox = () => import('../../screens/support/Inbox');

export const supportArea: AppArea = {
  screens: {
    Support: { path: 'support', component: later(() => import('../../screens/support/Support'), 'Support') },
    Emergency: { path: 'support/emergency', component: later(() => import('../../screens/support/Emergency'), 'EmergencyScreen') },
    SupportInbox: { path: 'moderation/support', component: later(inbox, 'InboxScreen') },
    SupportEmergencies: { path: 'moderation/emergencies', component: later(inbox, 'EmergenciesScreen') },
  },
  slots: {
    moreRows: later(() => import('../../screens/support/SupportRows'), 'SupportRows'),
    companion: later(() => import('../../screens/support/OnCallAlarm'), 'OnCallAlarm'),
  },
  bellTargets: { ticket: (navigation) => navigation.navigate('Support') },
};
