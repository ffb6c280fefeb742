import type { AppArea } from '../area';

export const moderationArea: AppArea = {};
