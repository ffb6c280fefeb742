import 'expo';
import { z } from 'zod';

// The content security policy forbids the compiled parsers that zod would otherwise try.
z.config({ jitless: true });

// Expo puts all code that two lazy parts share in one script, and has the page load it up front. The website's
// build takes that script out of the page and names it here, so that it loads before the first lazy part instead.
const sharedCode = document.querySelector('meta[name=shared-code]')?.getAttribute('content');
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const loadScript = metro.__loadBundleAsync;
if (sharedCode) metro.__loadBundleAsync = (path) => loadScript(sharedCode).then(() => loadScript(path));
