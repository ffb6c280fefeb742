import type { CommandGroup } from '../terminal';

export const lessonCommands: CommandGroup = () => undefined;
