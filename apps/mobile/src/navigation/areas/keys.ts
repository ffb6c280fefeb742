import { ForgotPasswordLink } from '../../screens/keys/ForgotPasswordLink';
import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Devices: undefined;
    /** `secret` comes from a scanned code. */
    ApproveDevice: { secret?: string } | undefined;
    RecoveryCode: undefined;
    ChangePassword: undefined;
    ResetPassword: undefined;
    PinSettings: undefined;
    SafetyNumber: { userId: string };
  }
}

export const keysArea: AppArea = {
  gate: later(() => import('../../screens/keys/KeysGate'), 'KeysGate'),
  screens: {
    Devices: { path: 'devices', component: later(() => import('../../screens/keys/Devices'), 'Devices') },
    ApproveDevice: {
      path: 'devices/approve',
      component: later(() => import('../../screens/keys/ApproveDevice'), 'ApproveDevice'),
    },
    RecoveryCode: {
      path: 'recovery-code',
      component: later(() => import('../../screens/keys/RecoveryCode'), 'RecoveryCode'),
    },
    ChangePassword: {
      path: 'password',
      component: later(() => import('../../screens/keys/ChangePassword'), 'ChangePassword'),
    },
    PinSettings: { path: 'app-lock', component: later(() => import('../../screens/keys/PinSettings'), 'PinSettings') },
    SafetyNumber: {
      path: 'safety/:userId',
      component: later(() => import('../../screens/keys/SafetyNumber'), 'SafetyNumber'),
    },
  },
  signedOutScreens: {
    ResetPassword: {
      path: 'reset-password',
      component: later(() => import('../../screens/keys/ResetPassword'), 'ResetPassword'),
    },
  },
  slots: {
    welcomeLinks: ForgotPasswordLink,
    settingsSections: later(() => import('../../screens/keys/SecuritySection'), 'SecuritySection'),
    underHeader: later(() => import('../../screens/keys/KeyStrip'), 'KeyStrip'),
  },
};
