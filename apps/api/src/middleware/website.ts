import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { paths } from '../paths';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** The exported app. Any address without a file ending is one of its screens. */
export const website = (): Router =>
  Router()
    .use(
      serveCompressed(paths.website, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          setHeaders: (response, path) =>
            response.setHeader(
              'cache-control',
              NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
            ),
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: paths.website }));
