import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './shell.mjs';

function filesUnder(input) {
  const path = join(root, input);
  if (statSync(path).isFile()) return [input];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(input, name)));
}

/** Calls `build` unless the `output` folder was already made from these exact `inputs`. */
export async function whenStale(output, inputs, build) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(root, file)));
  const digest = hash.digest('hex');
  const stamp = join(root, output, '.inputs');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  writeFileSync(stamp, digest);
}
