import { later, type AppArea } from '../area';

export const callsArea: AppArea = {
  gate: later(() => import('../../screens/calls/PhoneGate'), 'PhoneGate'),
  slots: {
    companion: later(() => import('../../screens/calls/CallLayer'), 'CallLayer'),
    profileActions: later(() => import('../../screens/calls/CallButtons'), 'ProfileCallButtons'),
  },
  bellTargets: { call: (navigation, { from }) => from && navigation.navigate('Conversation', { userId: from.id }) },
};
