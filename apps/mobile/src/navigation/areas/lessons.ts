import type { AppArea } from '../area';

export const lessonsArea: AppArea = {};
