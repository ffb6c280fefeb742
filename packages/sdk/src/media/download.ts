import { CodedError, hasCode } from '@kosher/types/errors';
import { mediaRoutes, type MediaLink } from '@kosher/types/media';
import type { Client } from '../client';
import { eachPart, hashChunks, partsOf, type Part, type Run, type Workbench } from './parts';
import { sendPart } from './send-part';
import type { Bytes } from './types';

export async function fetchLink(client: Client, key: string, signal?: AbortSignal): Promise<MediaLink> {
  const link = await client.api.call(mediaRoutes.link, { key }, { signal });
  const thumbnailUrl = link.thumbnailUrl && client.baseUrl + link.thumbnailUrl;
  return { ...link, url: client.baseUrl + link.url, thumbnailUrl };
}

export interface Incoming {
  key: string;
  /** In the store. */
  name: string;
  size: number;
  chunkBytes: number;
  isGenuine: (chunkHashes: Uint8Array[], link: MediaLink) => boolean;
}

/** The last part is written only once the whole has been verified, so a file of the full size is a sound one. */
export async function downloadInParts(bench: Workbench, incoming: Incoming, { signal, report }: Run): Promise<void> {
  const { key, name, size, chunkBytes } = incoming;
  const { client, store } = bench;
  const stored = await store.sizeOf(name);
  if (stored === size) return;

  const partBytes = chunkBytes * store.chunksPerPart;
  const resumeAt = stored > size ? 0 : stored - (stored % partBytes);
  report(resumeAt / size);
  let link = await fetchLink(client, key, signal);
  if (link.size !== size) throw new CodedError('MEDIA_UNREADABLE');
  if (resumeAt === 0) await store.remove(name);

  async function fetchRange({ offset, length }: Part): Promise<Bytes> {
    const headers = { range: `bytes=${offset}-${offset + length - 1}` };
    const request = { method: 'GET', baseURL: '', url: link.url, responseType: 'arraybuffer' as const, headers };
    const reply = await sendPart(bench, request, signal, (moved) => report((offset + moved) / size));
    const bytes = new Uint8Array(reply.data as ArrayBuffer);
    if (bytes.length !== length) throw new CodedError('DOWNLOAD_DAMAGED');
    return bytes;
  }

  // A refusal's body is not read here, so a new link is asked for: that renews an old one, or names the cause.
  const fetchPart = (part: Part) =>
    part.offset < resumeAt
      ? store.read(name, part.offset, part.length)
      : fetchRange(part).catch(async (error: unknown) => {
          if (!hasCode(error, 'UNAVAILABLE', 'FORBIDDEN')) throw error;
          link = await fetchLink(client, key, signal);
          return fetchRange(part);
        });

  const primitives = await bench.primitivesFor(size);
  const hashes: Uint8Array[] = [];
  await eachPart(partsOf(0, size, partBytes), signal, fetchPart, async (bytes, { offset, length }) => {
    hashes.push(...(await hashChunks(primitives, bytes, chunkBytes)));
    if (offset + length === size && !incoming.isGenuine(hashes, link)) {
      await store.remove(name);
      throw new CodedError('DOWNLOAD_DAMAGED');
    }
    if (offset >= resumeAt) await store.write(name, offset, bytes);
    store.discard?.([bytes]);
  });
}
