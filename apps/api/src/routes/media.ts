import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { sealedSizeOf } from '@kosher/crypto/attachment';
import { CodedError, parseInput } from '@kosher/types/errors';
import { mediaRoutes, uploadFields } from '@kosher/types/media';
import { MAX_MEGABYTES, MEGABYTE, tooLarge } from '@kosher/types/media-limits';
import multer from 'multer';
import { PASS_STEP } from '../lib/media-pass';
import { resource } from '../lib/resources';
import { checkRoomFor, isDiskFull, scratchName, stagingFolder } from '../lib/staging';
import { fileBehind, hasThumbnail, linkTo, readStored, readThumbnail } from '../services/media/links.service';
import { acceptWhole, usageOf } from '../services/media/uploads.service';
import { endpoint } from './endpoint';

const LARGEST_FORM_FILE = sealedSizeOf(MAX_MEGABYTES.video * MEGABYTE);

const formReaderOf = resource((ctx) =>
  promisify(
    multer({
      defParamCharset: 'utf8',
      limits: { files: 1, fields: 8, fieldSize: 4_000, fileSize: LARGEST_FORM_FILE + 1 },
      storage: multer.diskStorage({
        destination: stagingFolder(ctx),
        filename: (_request, _file, done) => done(null, scratchName(ctx)),
      }),
    }).any(),
  ),
);

function refuseForm(error: Error): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw tooLarge(MAX_MEGABYTES.video);
  throw isDiskFull(error)
    ? new CodedError('SERVER_DISK_FULL')
    : new CodedError('INVALID_INPUT', undefined, error.message);
}

export const mediaEndpoints = [
  endpoint(mediaRoutes.upload, async ({ ctx, actor, request, response }) => {
    await checkRoomFor(ctx, Math.min(LARGEST_FORM_FILE, Number(request.headers['content-length'] ?? 0)));
    await formReaderOf(ctx)(request, response).catch(refuseForm);
    const [file] = Array.isArray(request.files) ? request.files : [];
    if (!file) throw new CodedError('INVALID_INPUT', { fields: { file: 'REQUIRED' } }, 'Send one file, as multipart.');
    try {
      const fields = parseInput(uploadFields, { name: file.originalname, ...(request.body as object) });
      return await acceptWhole(ctx, actor, fields, file.path);
    } finally {
      await rm(file.path, { force: true });
    }
  }),

  endpoint(mediaRoutes.link, ({ ctx, actor }, { key }) => linkTo(ctx, actor, key)),
  endpoint(mediaRoutes.usage, ({ ctx, actor }) => usageOf(ctx, actor.userId)),

  endpoint(mediaRoutes.content, async ({ ctx, request, response }, { key, pass, size }) => {
    const file = await fileBehind(ctx, key, pass);
    const describe = () =>
      response.attachment(file.name || file.id).set({
        'content-type': file.type,
        // Whatever the file holds, it gets no script and not our origin.
        'content-security-policy': "sandbox; default-src 'none'",
        'x-content-type-options': 'nosniff',
        'cache-control': hasThumbnail(file) ? `private, max-age=${PASS_STEP / 1000}` : 'no-store, no-transform',
      });

    if (size === 'small' && hasThumbnail(file)) {
      const thumbnail = await readThumbnail(ctx, key);
      return void describe().send(thumbnail);
    }

    const ranges = request.range(file.size, { combine: true });
    if (ranges === -1) return void response.status(416).set('content-range', `bytes */${file.size}`).end();
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    const content = await readStored(ctx, key, range);
    describe().set({ 'accept-ranges': 'bytes', 'content-length': range ? range.end - range.start + 1 : file.size });
    if (range) response.status(206).set('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
    response.flushHeaders();
    await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
      // A player hangs up whenever it seeks.
      if (!/^ERR_STREAM_(PREMATURE_CLOSE|UNABLE_TO_PIPE)$/.test(error.code ?? '')) throw error;
    });
  }),
];
