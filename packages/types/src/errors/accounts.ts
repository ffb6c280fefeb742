export const accountsErrors = {
  BAD_USERNAME: [400, 'A username has 3 to 32 Hebrew or English letters, digits, dots, hyphens or underscores.'],
  PASSWORD_TOO_SHORT: [400, 'A password has at least 8 characters.'],
  AGE_NOT_DECLARED: [400, 'Declare that you are 18 or over, or that a guardian agrees.'],
  NOTICE_OUTDATED: [400, 'Read and accept the current privacy notice.'],
  UNKNOWN_CITY: [400, 'Choose a city from the list.'],
  CITY_REQUIRED: [400, 'Sabbath mode needs a city.'],
  CONSENT_REQUIRED: [400, 'This needs its own consent first.'],
  BUSINESS_DETAILS_REQUIRED: [400, 'A business account needs a business name and category.'],
  NOT_YOURSELF: [400, 'This cannot be done to your own account.'],
  WRONG_CREDENTIALS: [401, 'The username or password is wrong.'],
  WRONG_PASSWORD: [403, 'The password is wrong.'],
  USERNAME_TAKEN: [409, 'That username is taken.'],
} as const;
