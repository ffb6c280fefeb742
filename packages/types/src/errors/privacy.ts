export const privacyErrors = {
  WRONG_STAFF_CODE: [403, 'The code is wrong, or has been used.'],
  STAFF_LOCKED: [403, 'Too many wrong codes. Staff sign-in is locked for 15 minutes.'],
  ALREADY_ENROLLED: [409, 'A second factor is already set. The operator resets it by revoking the role.'],
  NOT_ENROLLED: [409, 'Set up the second factor first.'],
  UNKNOWN_USERNAMES: [400, 'Some of these usernames do not exist.'],
  EXPORT_TOO_LARGE: [413, 'One ZIP holds 4 GB and 65,000 files. Export again without the files.'],
} as const;
