import { OperatorError } from '../../config';
import type { Context } from '../../context';
import { findByUsername } from '../../services/auth.service';
import { liftSuspension } from '../../services/moderation/suspensions.service';
import { setRole } from '../../services/roles.service';
import type { CommandGroup } from '../terminal';

export const moderatorCommands: CommandGroup = (program, terminal) => {
  const onAccount = (
    name: string,
    description: string,
    outcome: string,
    change: (ctx: Context, userId: string) => Promise<void>,
  ) =>
    program
      .command(`${name} <username>`)
      .description(description)
      .action((username: string) =>
        terminal.withContext(async (ctx) => {
          const user = await findByUsername(ctx, username);
          if (!user) throw new OperatorError(`No account has the username "${username}".`);
          await change(ctx, user.id);
          terminal.print(`${username} ${outcome}.`);
        }),
      );

  onAccount('grant-moderator', 'make an account a moderator', 'is a moderator', (ctx, id) =>
    setRole(ctx, id, 'moderator'),
  );
  onAccount('revoke-moderator', 'take that role back', 'is not a moderator', (ctx, id) => setRole(ctx, id, 'user'));
  onAccount('lift-suspension', "end an account's suspension early", 'is not suspended', liftSuspension);
};
