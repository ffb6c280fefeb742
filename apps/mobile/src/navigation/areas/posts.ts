import type { AppArea } from '../area';

export const postsArea: AppArea = {};
