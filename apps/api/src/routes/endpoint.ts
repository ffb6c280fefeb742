import type { Access, Route } from '@kosher/types/contract';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Actor } from '../services/gate.service';

export interface Call<A extends Access = 'member'> {
  ctx: Context;
  actor: A extends 'anyone' ? null : Actor;
  /** For cookies, uploads and streams. A handler that sends its own response returns nothing. */
  request: Request;
  response: Response;
}

export interface Endpoint {
  route: Route;
  run(call: Call<Access>, input: unknown): unknown;
}

/** Binds a declared route to its handler. The input arrives parsed, and the reply keeps only its declared fields. */
export const endpoint = <Input extends z.ZodObject, Reply extends z.ZodType, A extends Access>(
  route: Route<Input, Reply, A>,
  run: (call: Call<A>, input: z.output<Input>) => z.input<Reply> | Promise<z.input<Reply>>,
): Endpoint => ({ route, run });
