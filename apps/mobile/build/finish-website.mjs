import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
const KEPT_OFFLINE = /^\/((_expo|assets)\/.*\.(js|css|ttf|png)|index\.html|icon-192\.png)$/;

const rewrite = (path, change) => writeFileSync(path, change(readFileSync(path, 'utf8')));

/** Runs after `expo export`. It keeps the shared script out of the first download, and fills the service worker. */
export function finishWebsite(folder) {
  rewrite(join(folder, 'index.html'), (page) => {
    const [tag, path] = SHARED_SCRIPT.exec(page);
    return page.replace(tag, '').replace('</head>', `<meta name="shared-code" content="${path}" /></head>`);
  });

  const files = readdirSync(folder, { recursive: true })
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .filter((path) => KEPT_OFFLINE.test(path))
    .sort();
  // Every other file is named by its content.
  const digest = createHash('sha256')
    .update(files.join())
    .update(readFileSync(join(folder, 'index.html')))
    .digest('hex');
  rewrite(join(folder, 'service-worker.js'), (code) => `const BUILD = ${JSON.stringify({ digest, files })};\n${code}`);
}
