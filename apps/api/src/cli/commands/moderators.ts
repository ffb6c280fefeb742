import type { CommandGroup } from '../terminal';

export const moderatorCommands: CommandGroup = () => undefined;
