import { toBase64 } from '@kosher/crypto/encoding';
import { CodedError } from '@kosher/types/errors';
import { TUS_VERSION, uploadRoutes, type MediaItem, type UploadFields } from '@kosher/types/media';
import type { AxiosResponse } from 'axios';
import { requestFor } from '../http';
import { partsOf, type Part, type Run, type Workbench } from './parts';
import { sendPart } from './send-part';

// The server resizes or repacks a public file before it answers.
const CHECKS_TIMEOUT_MS = 180_000;

export interface Outgoing {
  fields: UploadFields & { key: string };
  size: number;
  partBytes: number;
  bodyOf: (part: Part) => Promise<Blob | ArrayBuffer>;
}

const metadataHeader = (fields: UploadFields) =>
  Object.entries(fields)
    .map(([name, value]) => `${name} ${toBase64(new TextEncoder().encode(value))}`)
    .join(',');

function offsetIn(response: AxiosResponse): number {
  const offset = Number(response.headers['upload-offset']);
  if (!Number.isInteger(offset)) throw new CodedError('FILTERED');
  return offset;
}

/** A tus upload. The server remembers how far it came, so the device keeps no record. */
export async function uploadInParts(bench: Workbench, outgoing: Outgoing, { signal, report }: Run): Promise<MediaItem> {
  const { fields, size, partBytes, bodyOf } = outgoing;
  const { api } = bench.client;
  const tus = { 'tus-resumable': TUS_VERSION };

  const begun = await api.send({
    ...requestFor(uploadRoutes.begin, {}),
    data: undefined,
    headers: { ...tus, 'upload-length': size, 'upload-metadata': metadataHeader(fields) },
    signal,
  });
  const start = offsetIn(begun);
  report(start / size);

  for (const part of partsOf(start, size, partBytes)) {
    const request = {
      ...requestFor(uploadRoutes.append, { key: fields.key }),
      data: await bodyOf(part),
      headers: { ...tus, 'upload-offset': part.offset, 'content-type': 'application/offset+octet-stream' },
    };
    const reached = offsetIn(await sendPart(bench, request, signal, (moved) => report((part.offset + moved) / size)));
    if (reached !== part.offset + part.length) throw new CodedError('UPLOAD_INTERRUPTED');
    report(reached / size);
  }
  return api.call(uploadRoutes.finish, { key: fields.key }, { signal, timeout: CHECKS_TIMEOUT_MS });
}
