import type { ByteSource } from './types';

export const bytesSource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  // Not `slice`: on a Node Buffer that shares the memory.
  read: (offset, length) => Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + length))),
});

export const blobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
