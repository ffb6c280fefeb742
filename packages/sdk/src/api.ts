import type { Route } from '@kosher/types/contract';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Auth } from './auth';
import { readReply, requestFor, type InputOf, type ReplyOf } from './http';

export interface Api {
  call<R extends Route>(route: R, input: InputOf<R>, options?: AxiosRequestConfig): Promise<ReplyOf<R>>;
  /** A signed-in request whose body or reply is not JSON, such as an upload. */
  send(request: AxiosRequestConfig): Promise<AxiosResponse>;
}

export function createApi(http: AxiosInstance, auth: Auth): Api {
  const send = (request: AxiosRequestConfig) =>
    auth.withToken((token) => http({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } }));

  return {
    send,
    async call(route, input, options) {
      const request = { ...requestFor(route, input), ...options };
      return readReply(route, await (route.access === 'anyone' ? http(request) : send(request)));
    },
  };
}
