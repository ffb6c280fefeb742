import type { ErrorRequestHandler, Request } from 'express';
import type { Context } from '../context';
import { toRefusal } from '../lib/failures';

/** For logs and metrics, in place of the address: that can hold a search or a signed link. */
export const routePattern = (request: Request) =>
  String((request.route as { path?: string | RegExp } | undefined)?.path ?? 'other');

export const replyWithError =
  (ctx: Context): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const refusal = toRefusal(ctx.logger, `${request.method} ${routePattern(request)}`, error);
    if (response.headersSent) return void response.destroy();
    const wait = refusal.details?.retryAfterSeconds;
    if (typeof wait === 'number') response.setHeader('retry-after', wait);
    response.status(refusal.status).json(refusal.toBody());
  };
