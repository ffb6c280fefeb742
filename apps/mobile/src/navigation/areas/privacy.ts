import type { AppArea } from '../area';

export const privacyArea: AppArea = {};
