export const keysErrors = {
  BAD_RECOVERY_CODE: [400, 'This is not a recovery code. Check its 42 digits.'],
  FORGED_DEVICE_LIST: [400, 'The list of devices is not properly signed.'],
  WRONG_RECOVERY_CODE: [403, 'The recovery code does not belong to this account.'],
  WRONG_APPROVAL_CODE: [403, 'No device is waiting with this code. It may have expired.'],
  DEVICE_NOT_LISTED: [403, 'This device is not connected to the chats of this account.'],
  FRESH_START_NOT_DUE: [403, 'The wait before a new identity has not ended.'],
  NO_KEYS_YET: [409, 'This person has not signed in on any device yet.'],
  DEVICE_LIST_MOVED: [409, 'The list of devices has changed. Fetch it and try again.'],
  TOO_MANY_DEVICES: [409, 'An account has at most 8 devices. Remove one first.'],
  KEY_CHANGE_UNACCEPTED: [409, 'The safety number of this verified contact has changed. Accept the change first.'],
  KEYS_UNREADABLE: [500, 'The keys on this device cannot be read.'],

  // Raised by the app lock, on the device.
  BAD_LOCK_PIN: [400, 'A PIN has 4 to 12 digits.'],
  LOCK_PINS_DIFFER: [400, 'The two PINs differ.'],
  WRONG_LOCK_PIN: [403, 'The PIN is wrong.'],
  LOCK_PIN_WAIT: [429, 'Too many wrong PINs. Wait, then try again.'],
} as const;
