import {
  CHUNK_BYTES,
  fileCipher,
  fileDigest,
  newFileKey,
  SEALED_CHUNK_BYTES,
  sealedSizeOf,
  splitIntoChunks,
} from '@kosher/crypto/attachment';
import { fromBase64, toBase64 } from '@kosher/crypto/encoding';
import { randomId } from '@kosher/crypto/random-id';
import type { SealedFile } from '@kosher/types/attachments';
import { CodedError } from '@kosher/types/errors';
import { checkSize, type StoredKind } from '@kosher/types/media-limits';
import { sealedName, unsentMark } from './names';
import { eachPart, hashChunks, joinChunks, partsOf, type Run, type Workbench } from './parts';
import type { Bytes, ByteSink, ByteSource } from './types';

/** Gives a file's content to `sink` in order, a whole part at a time. */
export type Producer = (sink: (bytes: Bytes) => Promise<void>) => Promise<void>;

export const readSource =
  ({ store }: Workbench, source: ByteSource, signal: AbortSignal): Producer =>
  (sink) =>
    eachPart(
      partsOf(0, source.size, CHUNK_BYTES * store.chunksPerPart),
      signal,
      async ({ offset, length }) => {
        // The file may have been changed or deleted since it was picked.
        const bytes = await source.read(offset, length).catch(() => null);
        if (bytes?.length !== length) throw new CodedError('MEDIA_UNREADABLE');
        return bytes;
      },
      (bytes) => sink(bytes).then(() => store.discard?.([bytes])),
    );

export async function sealInto(
  bench: Workbench,
  { kind, size }: { kind: StoredKind; size: number },
  produce: Producer,
  { report }: Run,
): Promise<SealedFile> {
  checkSize(kind, size, 'chat');
  const { store } = bench;
  const [mediaId, key] = [randomId(), newFileKey()];
  const name = sealedName({ mediaId, kind });
  const primitives = await bench.primitivesFor(size);
  const cipher = fileCipher(primitives, key, size);
  const hashes: Uint8Array[] = [];
  try {
    await store.write(unsentMark(mediaId), 0, Uint8Array.of(1));
    await produce(async (plain) => {
      const first = hashes.length;
      const chunks = splitIntoChunks(plain, CHUNK_BYTES);
      const sealed = joinChunks(store, await Promise.all(chunks.map((chunk, at) => cipher.seal(first + at, chunk))));
      hashes.push(...(await hashChunks(primitives, sealed, SEALED_CHUNK_BYTES)));
      await store.write(name, first * SEALED_CHUNK_BYTES, sealed);
      store.discard?.([sealed]);
      report(Math.min(1, (hashes.length * CHUNK_BYTES) / size));
    });
  } catch (error) {
    await Promise.allSettled([store.remove(name), store.remove(unsentMark(mediaId))]);
    throw error;
  }
  return { version: 1, mediaId, kind, size, fileKey: toBase64(key), digest: fileDigest(key, size, hashes) };
}

/** Decrypts a stored file. The digest is checked again, since another message may have named the same media id. */
export async function openFrom(bench: Workbench, file: SealedFile, sink: ByteSink, signal: AbortSignal): Promise<void> {
  const { store } = bench;
  const key = fromBase64(file.fileKey);
  const primitives = await bench.primitivesFor(file.size);
  const cipher = fileCipher(primitives, key, file.size);
  const hashes: Uint8Array[] = [];
  const damaged = (): never => {
    throw new CodedError('DOWNLOAD_DAMAGED');
  };

  await eachPart(
    partsOf(0, sealedSizeOf(file.size), SEALED_CHUNK_BYTES * store.chunksPerPart),
    signal,
    async ({ offset, length }) => {
      const sealed = await store.read(sealedName(file), offset, length);
      const first = offset / SEALED_CHUNK_BYTES;
      const opening = splitIntoChunks(sealed, SEALED_CHUNK_BYTES).map((chunk, at) => cipher.open(first + at, chunk));
      const [chunks, partHashes] = await Promise.all([
        Promise.all(opening).catch(damaged),
        hashChunks(primitives, sealed, SEALED_CHUNK_BYTES),
      ]);
      hashes.push(...partHashes);
      store.discard?.([sealed]);
      return joinChunks(store, chunks);
    },
    async (plain) => {
      await sink(plain);
      store.discard?.([plain]);
    },
  );
  if (fileDigest(key, file.size, hashes) !== file.digest) damaged();
}
