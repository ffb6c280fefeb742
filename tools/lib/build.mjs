import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { finishWebsite } from '../../apps/mobile/build/finish-website.mjs';
import { root, run } from './shell.mjs';
import { whenStale } from './stale.mjs';

const PNPM = 'pnpm@12.31.0';
const SHARED_INPUTS = [
  'pnpm-lock.yaml',
  'tools/lib/build.mjs',
  ...['types', 'rules', 'crypto', 'sdk'].map((name) => `packages/${name}/src`),
];

export const install = () =>
  whenStale('node_modules', ['pnpm-lock.yaml'], () =>
    run('npx', ['--yes', PNPM, 'install', '--frozen-lockfile'], { quiet: true }),
  );

/** One bundle holds the server. The root package lists what cannot be bundled: native code and WebAssembly. */
export const buildApi = () =>
  whenStale('apps/api/dist', ['apps/api/src', ...SHARED_INPUTS], async () => {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    rmSync(join(root, 'apps/api/dist'), { recursive: true, force: true });
    await build({
      absWorkingDir: join(root, 'apps/api'),
      entryPoints: ['src/cli/main.ts', 'src/**/*.worker.ts'],
      entryNames: '[name]',
      outdir: 'dist',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies),
      banner: { js: "import { createRequire as _cr } from 'node:module'; const require = _cr(import.meta.url);" },
      logOverride: { 'empty-glob': 'silent' },
    });
  });

function precompress(folder) {
  const quality = Number(process.env.BROTLI_QUALITY ?? 11);
  for (const name of readdirSync(folder, { recursive: true }).filter((file) => /\.(m?js|css|ttf)$/.test(file))) {
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }));
  }
}

function copyPdfReader(folder) {
  for (const name of ['pdf', 'pdf.worker']) {
    cpSync(join(root, `node_modules/pdfjs-dist/legacy/build/${name}.min.mjs`), join(folder, `${name}.js`));
  }
}

export function buildWebsite() {
  const appInputs = ['src', 'assets', 'build', 'public', 'index.ts', 'app.config.ts', 'metro.config.js']
    .map((name) => `apps/mobile/${name}`)
    .filter((path) => existsSync(join(root, path)));
  return whenStale('apps/mobile/dist', [...appInputs, ...SHARED_INPUTS], () => {
    run('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], { cwd: 'apps/mobile', quiet: true });
    copyPdfReader(join(root, 'apps/mobile/dist/assets/pdfjs'));
    finishWebsite(join(root, 'apps/mobile/dist'));
    precompress(join(root, 'apps/mobile/dist'));
  });
}

/** Phone bundles catch imports that only the website accepts. */
export function exportPhoneBundles() {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', '.expo/phones'], { cwd: 'apps/mobile' });
}
