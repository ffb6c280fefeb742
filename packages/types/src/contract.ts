import { z } from 'zod';

export const API_PREFIX = '/api/v1';
export const SERVER_TIME_HEADER = 'x-server-time';

/**
 * Who may call. The gate enforces `anyone`, `member` and `staff`. The other three depend on whose item is
 * named, so services enforce them and the access matrix checks that they do.
 * - member: any signed-in account, on its own data or on data that has no owner
 * - unblocked: any member, unless a block stands between them and the item's owner
 * - friends: the item's owner and their friends
 * - owner: only the account, or the two parties, that the item belongs to
 */
export type Access = 'anyone' | 'member' | 'unblocked' | 'friends' | 'owner' | 'staff';

export interface Rate {
  points: number;
  seconds: number;
}

export interface Guarded<A extends Access = Access> {
  access: A;
  /** Per account, or per address before sign-in. */
  rate?: Rate;
  /** Stays open while the caller's Sabbath window runs. */
  duringRest?: true;
  /** Stays open to a suspended account: a suspension does not take away legal rights. */
  whileSuspended?: true;
}

/** `input` holds the path parameters too. The rest of it is the query of a GET, and otherwise the JSON body. */
export interface Route<
  Input extends z.ZodObject = z.ZodObject,
  Reply extends z.ZodType = z.ZodType,
  A extends Access = Access,
> extends Guarded<A> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  status?: 201;
  maxBodyBytes?: number;
  input: Input;
  reply: Reply;
}

/** Sent by a client over the socket, and acknowledged with `reply`. */
export interface ClientEvent<Input extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> extends Guarded<
  Exclude<Access, 'anyone'>
> {
  name: string;
  input: Input;
  reply: Reply;
}

export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export const route = <Input extends z.ZodObject, Reply extends z.ZodType, A extends Access>(
  declaration: Route<Input, Reply, A>,
) => declaration;

export const clientEvent = <Input extends z.ZodType, Reply extends z.ZodType>(declaration: ClientEvent<Input, Reply>) =>
  declaration;

export const serverEvent = <Payload extends z.ZodType>(name: string, payload: Payload): ServerEvent<Payload> => ({
  name,
  payload,
});

export const pathParameters = (path: string) => path.match(/(?<=:)\w+/g) ?? [];

export const noInput = z.object({});
export const noReply = z.void();
