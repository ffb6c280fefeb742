// The `prepare` script: builds what the package ships, for `npm pack` and for an install from a git URL.
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './shell.mjs';

// pnpm runs `prepare` after each install, and the build begins with one.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  // npm hands its own flags down, and these would turn the build's `npx` aside.
  for (const flag of ['global', 'location', 'dry_run', 'json', 'omit'])
    Reflect.deleteProperty(process.env, `npm_config_${flag}`);

  // In a git install npm has just filled node_modules from the root package alone. The workspace needs pnpm's.
  const modules = join(root, 'node_modules');
  if (!existsSync(join(modules, '.inputs'))) rmSync(modules, { recursive: true, force: true });

  run(process.execPath, ['tools/run.mjs', 'build'], { quiet: true });
}
