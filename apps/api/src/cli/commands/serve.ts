import { once } from 'node:events';
import { openProduct } from '../../areas';
import { OperatorError } from '../../config';
import { startServer } from '../../server';
import { takeOperatorCommands } from '../operator-channel';
import type { CommandGroup } from '../terminal';

const explain = (error: Error): never => {
  const taken = 'code' in error && error.code === 'EADDRINUSE';
  throw new OperatorError(taken ? 'That port is in use. Set another PORT.' : error.message);
};

export const serveCommand: CommandGroup = (program, terminal) =>
  program
    .command('serve')
    .description('serve the API and the website')
    .action(async () => {
      const config = terminal.config();
      const product = await openProduct(config).catch(explain);
      try {
        const server = await startServer(product).catch(explain);
        const stopTakingCommands = config.DATABASE_URL ? undefined : await takeOperatorCommands(product.ctx);
        terminal.print(`Kosher Social is at ${config.PUBLIC_URL ?? server.url}`);
        await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
        await Promise.all([server.stop(), stopTakingCommands?.()]);
      } finally {
        await product.close();
      }
    });
