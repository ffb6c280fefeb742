import type { Area } from './area';

export const keysArea: Area = {};
