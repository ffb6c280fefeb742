import { API_PREFIX, pathParameters, SERVER_TIME_HEADER, type Route } from '@kosher/types/contract';
import { CodedError, errorBody } from '@kosher/types/errors';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { ServerClock } from './server-clock';

export const REQUEST_TIMEOUT_MS = 15_000;
const FILTER_STATUS = 418;

export type InputOf<R extends { input: z.ZodType }> = z.input<R['input']>;
export type ReplyOf<R extends { reply: z.ZodType }> = z.output<R['reply']>;

/** The API never answers with a page, so one that does not report a gateway fault came from a filter. */
const cameFromFilter = ({ status, headers }: AxiosResponse) =>
  status === FILTER_STATUS || (status < 500 && String(headers['content-type']).startsWith('text/html'));

function failureOf(response: AxiosResponse): CodedError | null {
  if (cameFromFilter(response)) return new CodedError('FILTERED');
  if (response.status < 400) return null;
  const body = errorBody.safeParse(response.data);
  return body.success ? CodedError.fromBody(body.data) : new CodedError('UNAVAILABLE', { status: response.status });
}

function transportFailure(error: unknown): never {
  if (axios.isCancel(error)) throw new CodedError('CANCELLED');
  if (!axios.isAxiosError(error)) throw error;
  throw new CodedError(error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'OFFLINE');
}

/** An axios instance for the API whose every failure is a CodedError. */
export function createHttp(baseUrl: string, clock: ServerClock): AxiosInstance {
  const http = axios.create({ baseURL: baseUrl + API_PREFIX, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  http.interceptors.response.use((response) => {
    const serverNow = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverNow) clock.learn(serverNow);
    const failure = failureOf(response);
    if (failure) throw failure;
    return response;
  }, transportFailure);
  return http;
}

export function requestFor<R extends Route>(route: R, input: InputOf<R>): AxiosRequestConfig {
  const inPath: string[] = pathParameters(route.path);
  const fields = Object.entries(input);
  const url = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name])));
  const rest = Object.fromEntries(fields.filter(([name]) => !inPath.includes(name)));
  return { method: route.method, url, [route.method === 'GET' ? 'params' : 'data']: rest };
}

export const readReply = <R extends Route>(route: R, response: AxiosResponse) =>
  route.reply.parse(response.status === 204 ? undefined : response.data) as ReplyOf<R>;
