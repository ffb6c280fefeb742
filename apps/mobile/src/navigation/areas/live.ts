import type { AppArea } from '../area';

export const liveArea: AppArea = {};
