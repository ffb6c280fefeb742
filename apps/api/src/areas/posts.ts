import type { Area } from './area';

export const postsArea: Area = {};
