import { CodedError } from '@kosher/types/errors';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Bytes, ByteSink } from '../media/types';

// The limits of a ZIP without its 64-bit extension, less room for the directory.
const MAX_BYTES = 2 ** 32 - 2 ** 25;
const MAX_ENTRIES = 65_000;

/** Writes one entry at a time, and waits for the sink after each piece, so that memory stays flat. */
export class ZipWriter {
  private readonly ready: Bytes[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.ready.push(bytes);
  });
  private written = 0;
  private entries = 0;

  constructor(private readonly sink: ByteSink) {}

  async addText(name: string, pieces: Iterable<string> | AsyncIterable<string>): Promise<void> {
    await this.add(new ZipDeflate(name, { level: 1 }), async (sink) => {
      for await (const piece of pieces) await sink(strToU8(piece));
    });
  }

  /** Media is compressed already. */
  addFile(name: string, write: (sink: ByteSink) => Promise<void>): Promise<void> {
    return this.add(new ZipPassThrough(name), write);
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.drain();
  }

  private async add(entry: ZipPassThrough | ZipDeflate, write: (sink: ByteSink) => Promise<void>) {
    if (++this.entries > MAX_ENTRIES) throw new CodedError('EXPORT_TOO_LARGE');
    this.zip.add(entry);
    await write((bytes) => {
      entry.push(bytes);
      return this.drain();
    });
    entry.push(new Uint8Array(), true);
    await this.drain();
  }

  private async drain() {
    for (const bytes of this.ready.splice(0)) {
      if ((this.written += bytes.length) > MAX_BYTES) throw new CodedError('EXPORT_TOO_LARGE');
      await this.sink(bytes);
    }
  }
}
