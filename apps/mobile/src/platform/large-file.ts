export { writeLocalFile as writeLargeFile } from './media/local-files';

/** On a phone they go with the other readable copies. */
export const clearLargeFiles = (): Promise<void> => Promise.resolve();
