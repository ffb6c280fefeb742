import type { ErrorRequestHandler } from 'express';
import type { Context } from '../context';
import { toRefusal } from '../lib/failures';

export const replyWithError =
  (ctx: Context): ErrorRequestHandler =>
  (error, request, response, _next) => {
    // The route's pattern, never the address: that can hold a search or a signed link.
    const pattern = (request.route as { path?: string } | undefined)?.path;
    const refusal = toRefusal(ctx.logger, `${request.method} ${pattern}`, error);
    if (response.headersSent) return void response.destroy();
    const wait = refusal.details?.retryAfterSeconds;
    if (typeof wait === 'number') response.setHeader('retry-after', wait);
    response.status(refusal.status).json(refusal.toBody());
  };
