import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { API_PREFIX } from '@kosher/types/contract';
import { CodedError, parseInput } from '@kosher/types/errors';
import { TUS_VERSION, uploadFields, uploadRoutes } from '@kosher/types/media';
import { DataStore, ERRORS, Metadata, Server, Upload } from '@tus/server';
import { z } from 'zod';
import type { Context } from '../context';
import { toRefusal } from '../lib/failures';
import { resource } from '../lib/resources';
import { nameFullDisk, stagedPath, stagedSize } from '../lib/staging';
import { abandonUpload, beginUpload, finishUpload, ownUpload, unfinishedSize } from '../services/media/uploads.service';
import { endpoint } from './endpoint';

const UPLOADS_PATH = API_PREFIX + uploadRoutes.begin.path;

/** The media row holds an upload's length, and the staged file's size is its offset. */
class StagingStore extends DataStore {
  constructor(private readonly ctx: Context) {
    super();
  }

  override async getUpload(id: string) {
    return new Upload({ id, size: await unfinishedSize(this.ctx, id), offset: await stagedSize(this.ctx, id) });
  }

  override async write(part: Readable, id: string) {
    const file = createWriteStream(stagedPath(this.ctx, id), { flags: 'a', highWaterMark: 1 << 20 });
    await pipeline(part, file).catch(nameFullDisk);
    return stagedSize(this.ctx, id);
  }
}

function refusalFor(ctx: Context, error: Error | { status_code: number; body: string }) {
  if (error === ERRORS.ABORTED || error === ERRORS.INVALID_OFFSET) {
    return { status: error.status_code, refusal: new CodedError('UPLOAD_INTERRUPTED') };
  }
  if ('status_code' in error) {
    // tus answers 501 to a header of an extension that is not offered, which is the caller's mistake.
    return {
      status: error.status_code === 501 ? 400 : error.status_code,
      refusal: new CodedError('INVALID_INPUT', undefined, error.body.trim()),
    };
  }
  const refusal = toRefusal(ctx.logger, 'tus upload', error);
  return { status: refusal.status, refusal };
}

const tusOf = resource(
  (ctx) =>
    new Server({
      path: UPLOADS_PATH,
      datastore: new StagingStore(ctx),
      allowedOrigins: () => false,
      // How long a resumed upload waits for the request that a dead connection left hanging.
      lockDrainTimeout: 200,
      onResponseError(_request, error) {
        const { status, refusal } = refusalFor(ctx, error);
        return { status_code: status, body: JSON.stringify(refusal.toBody()) };
      },
    }),
);

const creationHeaders = z.object({
  'upload-length': z.coerce.number().int().min(0),
  'upload-metadata': z
    .string()
    .optional()
    .transform((header, check) => {
      try {
        return header ? Metadata.parse(header) : {};
      } catch {
        check.addIssue({ code: 'custom', message: 'INVALID_INPUT' });
        return z.NEVER;
      }
    }),
});

const progressHeaders = async (ctx: Context, upload: { id: string; state: string }, length: number) => ({
  'tus-resumable': TUS_VERSION,
  'upload-length': length,
  'upload-offset': upload.state === 'ready' ? length : await stagedSize(ctx, upload.id),
});

export const uploadEndpoints = [
  endpoint(uploadRoutes.begin, async ({ ctx, actor, request, response }) => {
    const { 'upload-length': length, 'upload-metadata': metadata } = parseInput(creationHeaders, request.headers);
    const fields = parseInput(uploadFields, { name: metadata.filename, ...metadata });
    const upload = await beginUpload(ctx, actor, fields, length);
    response.set(await progressHeaders(ctx, upload, length));
    response.status(201).location(`${UPLOADS_PATH}/${upload.id}`).end();
  }),
  endpoint(uploadRoutes.offset, async ({ ctx, actor, response }, { key }) => {
    const upload = await ownUpload(ctx, actor.userId, key);
    response.set(await progressHeaders(ctx, upload, upload.size));
  }),
  endpoint(uploadRoutes.append, async ({ ctx, actor, request, response }, { key }) => {
    await ownUpload(ctx, actor.userId, key);
    // tus takes the id from the end of the address, query included, so it is shown only the key that was checked.
    request.url = request.originalUrl = `${UPLOADS_PATH}/${key}`;
    await tusOf(ctx).handle(request, response);
  }),
  endpoint(uploadRoutes.finish, ({ ctx, actor }, { key }) => finishUpload(ctx, actor.userId, key)),
  endpoint(uploadRoutes.abandon, ({ ctx, actor }, { key }) => abandonUpload(ctx, actor.userId, key)),
];
