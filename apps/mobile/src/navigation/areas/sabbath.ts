import type { AppArea } from '../area';

export const sabbathArea: AppArea = {};
