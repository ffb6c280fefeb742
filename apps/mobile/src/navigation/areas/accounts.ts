import { ConnectionStrip } from '../../screens/accounts/ConnectionStrip';
import { NoticePage } from '../../screens/accounts/NoticePage';
import { Welcome } from '../../screens/accounts/Welcome';
import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Welcome: undefined;
    Notice: undefined;
    Profile: { userId: string };
    EditProfile: undefined;
    FindPeople: undefined;
    Friends: { show?: 'friend' | 'asksMe' | 'requested' } | undefined;
    Blocked: undefined;
    Bell: undefined;
    BellPreferences: undefined;
    Settings: undefined;
  }
}

export const accountsArea: AppArea = {
  signedOutScreens: { Welcome: { component: Welcome }, Notice: { component: NoticePage } },
  gate: later(() => import('../../screens/accounts/ProfileSetup'), 'ProfileSetup'),
  tabs: { More: later(() => import('../../screens/accounts/More'), 'More') },
  screens: {
    Notice: { path: 'notice', component: NoticePage },
    Settings: { path: 'settings', component: later(() => import('../../screens/accounts/Settings'), 'Settings') },
    EditProfile: {
      path: 'settings/profile',
      component: later(() => import('../../screens/accounts/EditProfile'), 'EditProfile'),
    },
    FindPeople: { path: 'people', component: later(() => import('../../screens/people/FindPeople'), 'FindPeople') },
    Profile: { path: 'people/:userId', component: later(() => import('../../screens/people/Profile'), 'Profile') },
    Friends: { path: 'friends', component: later(() => import('../../screens/people/Friends'), 'Friends') },
    Blocked: { path: 'settings/blocked', component: later(() => import('../../screens/people/Blocked'), 'Blocked') },
    Bell: { path: 'notifications', component: later(() => import('../../screens/bell/Bell'), 'Bell') },
    BellPreferences: {
      path: 'settings/notifications',
      component: later(() => import('../../screens/bell/BellPreferences'), 'BellPreferences'),
    },
  },
  slots: {
    headerEnd: later(() => import('../../screens/bell/BellButton'), 'BellButton'),
    underHeader: ConnectionStrip,
  },
  bellTargets: { user: (navigation, { targetId }) => navigation.navigate('Profile', { userId: targetId }) },
};
