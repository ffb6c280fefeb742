import { CodedError } from '@kosher/types/errors';
import type { ByteSource } from './types';

interface Box {
  start: number;
  headerBytes: number;
  end: number;
}

const HOLDS_TRACKS = ['moov', 'trak'];
const HOLDS_METADATA = ['udta', 'meta', 'uuid'];
const FREE = [0x66, 0x72, 0x65, 0x65];

async function metadataBoxes(source: ByteSource, from: number, to: number): Promise<Box[]> {
  const found: Box[] = [];
  for (let start = from; start + 8 <= to;) {
    const header = await source.read(start, Math.min(16, to - start));
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    const stated = view.getUint32(0);
    const headerBytes = stated === 1 ? 16 : 8;
    if (header.length < headerBytes) throw new CodedError('MEDIA_UNREADABLE');
    const length = stated === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : stated || to - start;
    if (length < headerBytes) throw new CodedError('MEDIA_UNREADABLE');

    const [type, end] = [String.fromCharCode(...header.subarray(4, 8)), Math.min(to, start + length)];
    if (HOLDS_METADATA.includes(type)) found.push({ start, headerBytes, end });
    else if (HOLDS_TRACKS.includes(type)) found.push(...(await metadataBoxes(source, start + headerBytes, end)));
    start = end;
  }
  return found;
}

/**
 * An MP4 or QuickTime file with its metadata boxes, the position among them, read as padding. Nothing moves, so the
 * file's own offsets stay right. Phones need this: their video compressor copies the position on purpose.
 */
export async function withoutPosition(source: ByteSource): Promise<ByteSource> {
  const boxes = await metadataBoxes(source, 0, source.size);
  return {
    size: source.size,
    async read(offset, length) {
      const bytes = await source.read(offset, length);
      const within = (position: number) => Math.max(0, position - offset);
      for (const { start, headerBytes, end } of boxes) {
        FREE.forEach((letter, at) => bytes.fill(letter, within(start + 4 + at), within(start + 5 + at)));
        bytes.fill(0, within(start + headerBytes), within(end));
      }
      return bytes;
    },
  };
}
