export const callsErrors = {
  CALLS_FROM_FRIENDS_ONLY: [403, 'This person takes calls from friends only.'],
  ALREADY_IN_CALL: [409, 'This account is already in a call.'],
  CALL_NOT_RINGING: [409, 'The call has ended, or another device answered it.'],
} as const;
