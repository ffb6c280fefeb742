import { promisify } from 'node:util';
import { SERVER_TIME_HEADER } from '@kosher/types/contract';
import { CodedError, parseInput } from '@kosher/types/errors';
import { json, Router, type Request, type RequestHandler } from 'express';
import type { Context } from '../context';
import { admit, admitAnyone, asStaff, identify } from '../services/gate.service';
import type { Endpoint } from './endpoint';

const USUAL_BODY_LIMIT = 100_000;

export const bearerToken = (request: Request) => /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];

function handlerFor(ctx: Context, endpoint: Endpoint): RequestHandler {
  const { route } = endpoint;
  const name = `${route.method} ${route.path}`;
  const readBody = promisify(json({ limit: route.maxBodyBytes ?? USUAL_BODY_LIMIT }));

  return async (request, response) => {
    const actor = route.access === 'anyone' ? null : await identify(ctx, bearerToken(request));
    await (actor ? admit(ctx, name, route, actor) : admitAnyone(ctx, name, route, request.ip ?? ''));

    async function work() {
      await readBody(request, response);
      const fields = route.method === 'GET' ? request.query : (request.body as object | undefined);
      const input = parseInput(route.input, { ...fields, ...request.params });
      const result = await endpoint.run({ ctx, actor, request, response }, input);
      return { input, reply: response.headersSent ? undefined : route.reply.parse(result) };
    }
    const { reply } = await (actor && route.access === 'staff'
      ? asStaff(ctx, name, actor, request.params, work)
      : work());
    if (response.headersSent) return;
    if (reply === undefined) response.status(204).end();
    else response.status(route.status ?? 200).json(reply);
  };
}

export function apiRouter(ctx: Context, endpoints: Endpoint[]): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader('cache-control', 'no-store').setHeader(SERVER_TIME_HEADER, ctx.clock.now().getTime());
    next();
  });
  // Fixed paths first, so that /posts/mine is not taken for /posts/:id.
  const parameterCount = ({ route }: Endpoint) => route.path.split(':').length;
  for (const endpoint of endpoints.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const method = endpoint.route.method.toLowerCase() as Lowercase<Endpoint['route']['method']>;
    router[method](endpoint.route.path, handlerFor(ctx, endpoint));
  }
  router.use(() => {
    throw new CodedError('NOT_FOUND', undefined, 'There is no such route.');
  });
  return router;
}
