import type { AppArea } from '../area';

export const supportArea: AppArea = {};
