import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { CodedError } from '@kosher/types/errors';
import type { MediaStore } from './media-store';

/** `url` is `http(s)://key:secret@host/bucket`, and may end in `?region=…`. */
async function connect(url: URL) {
  const s3 = await import('./s3-sdk');
  const client = new s3.S3Client({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    credentials: { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) },
    forcePathStyle: true,
    // Self-hosted stores differ in which checksums they take. Downloads are verified on the device.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, httpAgent: { maxSockets: 1_000 }, httpsAgent: { maxSockets: 1_000 } },
  });
  return { s3, client, Bucket: url.pathname.slice(1) };
}

function translate(error: Error): never {
  if (error.name === 'NoSuchKey') throw Object.assign(error, { code: 'ENOENT' });
  throw Object.assign(new CodedError('UNAVAILABLE'), { cause: error });
}

export function s3Store(url: string): MediaStore {
  const connection = connect(new URL(url));
  return {
    async put(Key, stagedPath) {
      const { s3, client, Bucket } = await connection;
      const { size } = await stat(stagedPath);
      await client
        .send(new s3.PutObjectCommand({ Bucket, Key, Body: createReadStream(stagedPath), ContentLength: size }))
        .catch(translate);
      await rm(stagedPath);
    },
    async read(Key, range) {
      const { s3, client, Bucket } = await connection;
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new s3.GetObjectCommand({ Bucket, Key, Range })).catch(translate)).Body as Readable;
    },
    async remove(Key) {
      const { s3, client, Bucket } = await connection;
      await client.send(new s3.DeleteObjectCommand({ Bucket, Key })).catch(translate);
    },
  };
}
