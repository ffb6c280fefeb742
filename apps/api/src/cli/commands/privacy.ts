import type { CommandGroup } from '../terminal';

export const privacyCommands: CommandGroup = () => undefined;
