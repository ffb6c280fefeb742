import { formatMoment } from './format';

const DAY_AND_TIME = { weekday: 'long', day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' } as const;

/** Sabbath times belong to the city, wherever the device thinks it is. */
export const israelTime = (moment: string | number) => formatMoment(moment, { ...DAY_AND_TIME, timeZone: 'Asia/Jerusalem' });
