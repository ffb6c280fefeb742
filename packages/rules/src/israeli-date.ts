const inIsrael = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Jerusalem',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** The civil date in Israel, as YYYY-MM-DD. */
export const israeliDate = (moment: Date): string => inIsrael.format(moment).split('/').reverse().join('-');
