import {
  CHUNK_BYTES,
  fileDigest,
  hashOfHashes,
  SEALED_CHUNK_BYTES,
  sealedSizeOf,
  webPrimitives,
} from '@kosher/crypto/attachment';
import { fromBase64, toBase64 } from '@kosher/crypto/encoding';
import { HEAD_BYTES } from '@kosher/rules/file-types';
import { attachment, type Attachment, type SealedFile } from '@kosher/types/attachments';
import { CodedError, hasCode } from '@kosher/types/errors';
import { uploadRoutes } from '@kosher/types/media';
import { checkSize, STORED_KINDS } from '@kosher/types/media-limits';
import pLimit from 'p-limit';
import type { Client } from '../client';
import { checkDetails, checkHead, fileNameOf } from './checks';
import { downloadInParts, fetchLink } from './download';
import { plainName, sealedName, unsentMark } from './names';
import type { Workbench } from './parts';
import { openFrom, readSource, sealInto } from './sealing';
import { bytesSource } from './sources';
import { inventory, spaceUsed } from './space';
import { Tracker, type FileRef } from './tracker';
import type { FileStore, PlainFile, Transfers } from './types';
import { uploadInParts, type Outgoing } from './upload';

// A browser has six connections to a server. The rest stay free, so that text and pages overtake files.
const PARTS_AT_ONCE = 3;

const storedAs = (file: SealedFile | PlainFile) =>
  'mediaId' in file
    ? { key: file.mediaId, name: sealedName(file), size: sealedSizeOf(file.size), chunkBytes: SEALED_CHUNK_BYTES }
    : { key: file.key, name: plainName(file), size: file.size, chunkBytes: CHUNK_BYTES };

const isAttachment = (file: SealedFile | Attachment): file is Attachment => 'type' in file;

export function createTransfers(
  client: Client,
  store: FileStore,
  primitivesFor: Workbench['primitivesFor'] = () => Promise.resolve(webPrimitives),
): Transfers {
  const bench: Workbench = { client, store, primitivesFor, inTurn: pLimit(PARTS_AT_ONCE) };
  const tracker = new Tracker();

  function refOf(file: SealedFile | PlainFile): FileRef {
    const { key, name, size } = storedAs(file);
    return {
      mediaId: key,
      async look() {
        const stored = await store.sizeOf(name);
        return stored === size ? { status: 'local' } : { status: 'remote', fraction: Math.min(1, stored / size) };
      },
    };
  }

  async function removeAll(files: { name: string; mediaId: string }[]) {
    for (const { name } of files) await store.remove(name);
    await tracker.storeChanged(files.map(({ mediaId }) => mediaId));
  }

  const transfers: Transfers = {
    seal: (source, given, options = {}) =>
      tracker.run(options, async (run) => {
        const details = { ...given, name: fileNameOf(given) };
        checkDetails(details, source.size);
        checkHead(details, await source.read(0, Math.min(HEAD_BYTES, source.size)));
        const content = { kind: details.kind, size: source.size };
        const file = await sealInto(bench, content, readSource(bench, source, run.signal), run);
        return attachment.parse({ ...details, ...file });
      }),

    sealArchive: (bytes) =>
      tracker.run({}, (run) =>
        sealInto(
          bench,
          { kind: 'archive', size: bytes.length },
          readSource(bench, bytesSource(bytes), run.signal),
          run,
        ),
      ),

    reseal: (original, options = {}) =>
      tracker.run(options, async (run) => {
        const file = await sealInto(bench, original, (sink) => transfers.read(original, sink, run), run);
        return { ...original, ...file, kind: original.kind };
      }),

    upload: (file, options = {}) =>
      tracker.move(refOf(file), 'uploading', options, async (run) => {
        const { key, name, size, chunkBytes } = storedAs(file);
        const intact = (await store.sizeOf(name)) === size;
        const outgoing: Outgoing = {
          fields: { key, scope: 'chat', kind: file.kind },
          size,
          partBytes: chunkBytes * store.chunksPerPart,
          bodyOf: ({ offset, length }) =>
            intact ? store.bodyOf(name, offset, length) : Promise.reject(new CodedError('MEDIA_GONE')),
        };
        await uploadInParts(bench, outgoing, run);
        await store.remove(unsentMark(key));
      }),

    async download(file, options = {}) {
      if (isAttachment(file)) checkDetails(file, file.size);
      const ref = refOf(file);
      if ((await ref.look()).status === 'local') return tracker.storeChanged([ref.mediaId]);
      const isGenuine = (hashes: Uint8Array[]) =>
        fileDigest(fromBase64(file.fileKey), file.size, hashes) === file.digest;
      await tracker.move(ref, 'downloading', options, (run) =>
        downloadInParts(bench, { ...storedAs(file), isGenuine }, run),
      );
    },

    async read(file, sink, options = {}) {
      await transfers.download(file, options);
      let checked = false;
      const checkedSink: typeof sink = (bytes) => {
        if (!checked && isAttachment(file)) checkHead(file, bytes);
        checked = true;
        return sink(bytes);
      };
      await tracker.run(options, async ({ signal }) => {
        try {
          await openFrom(bench, file, checkedSink, signal);
        } catch (error) {
          if (hasCode(error, 'DOWNLOAD_DAMAGED')) await removeAll([{ name: sealedName(file), mediaId: file.mediaId }]);
          throw error;
        }
      });
    },

    async readAll(file, options) {
      await transfers.download(file, options);
      const whole = new Uint8Array(file.size);
      let offset = 0;
      await transfers.read(file, (bytes) => whole.set(bytes, (offset += bytes.length) - bytes.length), options);
      return whole;
    },

    uploadPlain: (source, { key, name, kind, scope = 'public' }, options = {}) =>
      tracker.run(options, async (run) => {
        checkSize(kind, source.size, scope);
        const outgoing: Outgoing = {
          fields: { key, scope, name },
          size: source.size,
          partBytes: CHUNK_BYTES * store.chunksPerPart,
          bodyOf: async ({ offset, length }) => (await source.read(offset, length)).buffer,
        };
        return uploadInParts(bench, outgoing, run);
      }),

    async downloadPlain(file, options = {}) {
      await tracker.move(refOf(file), 'downloading', options, (run) =>
        downloadInParts(
          bench,
          { ...storedAs(file), isGenuine: (hashes, { digest }) => toBase64(hashOfHashes(hashes)) === digest },
          run,
        ),
      );
      return plainName(file);
    },

    async removePlain(file) {
      await tracker.cancel(file.key);
      await removeAll([{ name: plainName(file), mediaId: file.key }]);
    },

    link: (key) => fetchLink(client, key),
    stateOf: (file) => tracker.stateOf(refOf(file)),
    cancel: (mediaId) => void tracker.cancel(mediaId),

    async remove(mediaId) {
      await tracker.cancel(mediaId);
      const unsent = (await store.sizeOf(unsentMark(mediaId))) > 0;
      const names = STORED_KINDS.map((kind) => sealedName({ mediaId, kind }));
      await removeAll([...names, unsentMark(mediaId)].map((name) => ({ name, mediaId })));
      // If this does not get through, the server deletes it after a week.
      if (unsent) void client.api.call(uploadRoutes.abandon, { key: mediaId }).catch(() => undefined);
    },

    spaceUsed: () => spaceUsed(store),

    async freeSpace(kinds) {
      const spare = (await inventory(store)).filter(({ group }) => kinds.some((kind) => kind === group));
      await removeAll(spare.filter(({ mediaId }) => !tracker.isMoving(mediaId)));
    },

    stop: () => tracker.cancelAll(),

    async wipe() {
      await tracker.cancelAll();
      await removeAll(await inventory(store));
    },
  };
  return transfers;
}
