// The npm scripts. Each does its own set-up, so a fresh clone needs nothing but Node.
import { installChromium } from './lib/browser.mjs';
import { buildApi, buildWebsite, exportPhoneBundles, install } from './lib/build.mjs';
import { installEngines } from './lib/engines.mjs';
import { run } from './lib/shell.mjs';

const [task, ...args] = process.argv.slice(2);

// In this process, so that signals reach the server itself.
async function command(words) {
  await buildApi();
  process.argv.splice(2, Infinity, ...words);
  await import('../apps/api/dist/main.js');
}

const vitest = (project, filters) => run('vitest', ['run', '--project', project, ...filters]);

const tasks = {
  async build() {
    await buildApi();
    await buildWebsite();
  },
  async start() {
    await buildWebsite();
    await command(['serve', ...args]);
  },
  cli: () => command(args),
  lint() {
    run('eslint', ['.'], { env: { NODE_OPTIONS: '--max-old-space-size=6144' } });
    for (const project of ['packages', 'apps/api', 'apps/mobile']) run('tsc', ['--project', project]);
    run('depcruise', ['apps/api/src', 'apps/mobile/src', 'packages']);
  },
  async flows(prefixes = args) {
    await tasks.build();
    installChromium();
    run('playwright', ['test', ...prefixes.map((word) => (word.startsWith('-') ? word : `flows/${word}`))], {
      cwd: 'apps/mobile',
    });
  },
  async test() {
    tasks.lint();
    vitest('quick', []);
    run('jest', [], { cwd: 'apps/mobile' });
    exportPhoneBundles();
    await tasks.flows([]);
  },
  faults: () => vitest('faults', args),
  async cluster() {
    await tasks.build();
    installChromium();
    installEngines();
    vitest('cluster', ['--no-file-parallelism', ...args]);
  },
  async bench() {
    await tasks.build();
    installChromium();
    run('tsx', ['bench/main.ts', ...args]);
  },
};

await install();
await tasks[task]();
