import type { Area } from './area';

export const lessonsArea: Area = {};
