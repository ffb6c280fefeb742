import { liveRoutes } from '@kosher/types/live';
import type { Api } from '../api';
import { requestFor } from '../http';

/** Posts an offer, and resolves to the answer. */
export type Exchange = (offer: string) => Promise<string>;

const exchangeAt =
  (api: Api, request: ReturnType<typeof requestFor>): Exchange =>
  async (offer) =>
    (await api.send({ ...request, data: offer, headers: { 'content-type': 'application/sdp' } })).data as string;

export const whip = (api: Api, id: string) => exchangeAt(api, requestFor(liveRoutes.whip, { id }));

export const whep = (api: Api, id: string, seat?: string) =>
  exchangeAt(api, { ...requestFor(liveRoutes.whep, { id }), params: { seat } });
