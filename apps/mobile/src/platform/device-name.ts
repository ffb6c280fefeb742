import { Platform } from 'react-native';

/** The model, for the account's list of devices. The name that its owner gave it is not sent. */
export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`.slice(0, 60);
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
