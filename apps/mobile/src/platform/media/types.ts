import type { ByteSink, ByteSource } from '@kosher/sdk/media/types';
import type { MediaKind } from '@kosher/types/media-limits';

/** A readable file on this device. It is a passing copy, and whoever holds it must release it. */
export interface LocalFile extends ByteSource {
  name: string;
  uri: string;
  release(): void;
}

export interface Pixels {
  width: number;
  height: number;
}

export type PickRoute = 'gallery' | 'camera' | 'files';

export interface PickOptions {
  kinds: readonly MediaKind[];
  multiple: boolean;
}

export type FileWriter = (sink: ByteSink) => Promise<void>;

/** Videos are fitted within this on their long edge, at about this rate: ten minutes then take 150 MB. */
export const VIDEO_EDGE = 1280;
export const VIDEO_BITS_PER_SECOND = 1_900_000;
export const VOICE_BITS_PER_SECOND = 48_000;

/** Whatever was handed a file to save or share may go on reading it for a while. */
export const HANDOVER_MS = 120_000;

export function fitWithin({ width, height }: Pixels, edge: number): Pixels {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
