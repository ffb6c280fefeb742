export const supportErrors = {
  SUPPORT_CLOSED: [403, 'Support is closed until the Sabbath or festival ends, except for danger to life.'],
  RABBI_APPROVAL_REQUIRED: [403, 'Record the approval of a rabbi before replying to an emergency.'],
  TICKET_CLOSED: [409, 'This ticket is closed.'],
} as const;
