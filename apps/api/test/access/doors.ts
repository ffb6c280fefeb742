// Every route and socket event that the server has, and one way to knock on any of them.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_PREFIX, pathParameters, type ClientEvent, type Route } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import { endpoints, socketEvents } from '../../src/areas';
import type { Member } from '../support/members';

export type Door = (Route | ClientEvent) & { label: string };

export const doors: Door[] = [
  ...endpoints.map(({ route }) => ({ ...route, label: `${route.method} ${route.path}` })),
  ...socketEvents.map(({ event }) => ({ ...event, label: event.name })),
];

export interface Knock {
  input?: unknown;
  /** Sent as it is, in place of the input's JSON. */
  body?: string | Uint8Array;
  headers?: Record<string, string>;
}

export interface Answer {
  /** The error code, or 'allowed'. */
  outcome: string;
  status: number;
  reply?: unknown;
}

const inAddress = (value: unknown) =>
  encodeURIComponent(Buffer.from(typeof value === 'string' ? value : String(JSON.stringify(value))).toString());

function addressOf({ method, path }: Route, input: Record<string, unknown>) {
  const inPath: string[] = pathParameters(path);
  const query = Object.entries(method === 'GET' ? input : {})
    .filter(([name, value]) => !inPath.includes(name) && value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${inAddress(name)}=${inAddress(item)}`));
  return `${API_PREFIX}${path.replace(/:(\w+)/g, (_, name) => inAddress(input[name] ?? 'x'))}?${query.join('&')}`;
}

async function overHttp(url: string, who: Member | null, route: Route, knock: Knock): Promise<Answer> {
  const body = knock.body ?? (route.method === 'GET' ? '' : (JSON.stringify(knock.input) ?? ''));
  const headers = {
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(body),
    ...(who && { authorization: `Bearer ${await who.token()}` }),
    ...knock.headers,
  };
  const path = addressOf(route, Object(knock.input));
  return new Promise((resolve, reject) => {
    const sent = request(url, { method: route.method, path, headers, agent: false }, async (response) => {
      const [status = 0, reply] = [response.statusCode, await text(response)];
      resolve({
        status,
        reply,
        outcome: status < 400 ? 'allowed' : (/"code":"(\w+)"/.exec(reply)?.[1] ?? String(status)),
      });
    });
    sent.on('error', reject).end(body);
  });
}

async function overSocket(who: Member, event: ClientEvent, { input }: Knock): Promise<Answer> {
  try {
    return { status: 200, outcome: 'allowed', reply: await (await who.connect()).request(event, input) };
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return { status: error.status, outcome: error.code };
  }
}

/** Bypasses the sdk's typing of requests. Nobody reaches an event without signing in, so `who` is null for routes only. */
export function knockOn(url: string, who: Member | null, door: Door, knock: Knock): Promise<Answer> {
  if ('method' in door) return overHttp(url, who, door, knock);
  if (!who) throw new Error('A socket needs an account.');
  return overSocket(who, door, knock);
}
