import type { AppArea } from '../area';

export const callsArea: AppArea = {};
