import type { Area } from './area';

export const couponsArea: Area = {};
