import type { AppArea } from '../area';

export const chatArea: AppArea = {};
