import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

const SELF = "'self'";

export const safeHeaders = (config: Config): RequestHandler[] => [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The voice encoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        workerSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:', ...(config.SENTRY_DSN ? [new URL(config.SENTRY_DSN).origin] : [])],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: config.PUBLIC_URL?.startsWith('https:') ?? false,
  }),
  (_request, response, next) => {
    response.setHeader('x-robots-tag', 'noindex, nofollow');
    next();
  },
];
