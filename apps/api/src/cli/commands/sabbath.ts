import type { CommandGroup } from '../terminal';

export const sabbathCommand: CommandGroup = () => undefined;
