export const chatErrors = {
  UNFIT_WORDS: [400, 'The message holds words that do not meet the community standard.'],
  FORGED_REPORT: [400, 'The reported message is not what its sender wrote.'],
  FRIENDS_ONLY: [403, 'This person receives messages from friends only.'],
  PEER_BLOCKED: [403, 'You have blocked this person. Lift the block to write to them.'],
  TOO_MANY_NEW_CHATS: [403, 'You have written to many strangers today. Try again tomorrow.'],
  REQUEST_UNANSWERED: [403, 'Wait for this person to answer before sending more.'],
  TOO_LATE_TO_AMEND: [403, 'Only its author can change a message, and only for 24 hours.'],
  PICTURES_REFUSED: [403, 'This person does not receive pictures or video.'],
  WRONG_PIN: [403, 'The PIN is wrong.'],
  CHAT_CLOSED: [404, 'This account no longer exists.'],
  RECIPIENTS_MOVED: [409, 'The devices of this chat have changed. Seal the message again.'],
} as const;
