import type { AppArea } from '../area';

export const couponsArea: AppArea = {};
