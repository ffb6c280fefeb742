import type { AppArea } from '../area';

export const keysArea: AppArea = {};
