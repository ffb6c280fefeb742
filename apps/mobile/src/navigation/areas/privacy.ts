import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    PrivacyCentre: undefined;
    Holdings: undefined;
    ConsentHistory: undefined;
    StaffVisits: undefined;
    Corrections: undefined;
    OwnIncidents: undefined;
    ExportData: undefined;
    EraseAccount: undefined;
    PrivacyDesk: undefined;
    NewIncident: undefined;
  }
}

const centre = () => import('../../screens/privacy/PrivacyCentre');
const records = () => import('../../screens/privacy/Records');

export const privacyArea: AppArea = {
  gate: later(() => import('../../screens/privacy/PrivacyLayer'), 'PrivacyLayer'),
  screens: {
    PrivacyCentre: { path: 'privacy', component: later(centre, 'PrivacyCentre') },
    Holdings: { path: 'privacy/data', component: later(records, 'Holdings') },
    ConsentHistory: { path: 'privacy/consents', component: later(records, 'ConsentHistory') },
    StaffVisits: { path: 'privacy/visits', component: later(records, 'StaffVisits') },
    OwnIncidents: { path: 'privacy/incidents', component: later(records, 'OwnIncidents') },
    Corrections: {
      path: 'privacy/corrections',
      component: later(() => import('../../screens/privacy/Corrections'), 'Corrections'),
    },
    ExportData: {
      path: 'privacy/export',
      component: later(() => import('../../screens/privacy/ExportData'), 'ExportData'),
    },
    EraseAccount: {
      path: 'privacy/delete',
      component: later(() => import('../../screens/privacy/EraseAccount'), 'EraseAccount'),
    },
    PrivacyDesk: {
      path: 'privacy/desk',
      component: later(() => import('../../screens/privacy/PrivacyDesk'), 'PrivacyDesk'),
    },
    NewIncident: {
      path: 'privacy/desk/incident',
      component: later(() => import('../../screens/privacy/NewIncident'), 'NewIncident'),
    },
  },
  slots: {
    privacyRows: later(centre, 'PrivacyRows'),
    moreRows: later(centre, 'DeskRow'),
    companion: later(() => import('../../screens/privacy/ChangedNotice'), 'ChangedNotice'),
  },
  bellTargets: {
    request: (navigation) => navigation.navigate('Corrections'),
    incident: (navigation) => navigation.navigate('OwnIncidents'),
  },
};
