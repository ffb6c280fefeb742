import type { Area } from './area';

export const sabbathArea: Area = {};
