import type { AppArea } from '../area';

export const mediaArea: AppArea = {};
