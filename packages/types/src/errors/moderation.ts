export const moderationErrors = {
  REASON_REQUIRED: [400, 'Tell the author why.'],
  BAD_TERM: [400, 'A term is up to 8 words of letters and digits, with 2 letters or more before any *.'],
  UNFIT_USERNAME: [400, 'This username holds an unfit word.'],
  ALREADY_REPORTED: [409, 'You have already reported this item.'],
  CASE_CLOSED: [409, 'This item was decided, changed or deleted meanwhile.'],
  WORD_LIST_FULL: [409, 'The word list is full. Delete an entry first.'],
} as const;
