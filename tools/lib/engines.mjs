import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { canInstallDebian, installDebian, onPath } from './programs.mjs';
import { enginesFolder, run } from './shell.mjs';

// Each program, and the package that has it.
const FROM_DEBIAN = { initdb: 'postgresql', turnserver: 'coturn' };
const FROM_CONDA_FORGE = { 'valkey-server': 'valkey-server=9', weed: 'seaweedfs=4.18', mediamtx: 'mediamtx=1.17' };

// Debian keeps PostgreSQL's programs off the PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const folders = () => [
  join(enginesFolder, 'bin'),
  ...(existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin')) : []),
];

const isInstalled = (program) => onPath([program]) || folders().some((folder) => existsSync(join(folder, program)));
const missing = (sources) => Object.entries(sources).flatMap(([program, name]) => (isInstalled(program) ? [] : [name]));

function giveUp(advice) {
  console.error(`The cluster tests need more programs. ${advice}`);
  process.exit(1);
}

/** Installs whichever of the standard engines this machine lacks. */
export function installEngines() {
  const debian = missing(FROM_DEBIAN);
  if (debian.length > 0) {
    if (!canInstallDebian()) giveUp(`Install ${debian.join(' and ')}.`);
    installDebian(debian);
  }
  const conda = missing(FROM_CONDA_FORGE);
  if (conda.length > 0) {
    if (!onPath(['micromamba'])) giveUp(`Install micromamba, or put these on the PATH: ${conda.join(', ')}.`);
    const packages = Object.values(FROM_CONDA_FORGE);
    run('micromamba', ['create', '--yes', '--quiet', '--prefix', enginesFolder, '--channel', 'conda-forge', ...packages], { quiet: true });
  }
}
