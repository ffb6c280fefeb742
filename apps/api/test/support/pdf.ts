import { randomBytes } from 'node:crypto';

/** Random bytes that are recognised as a PDF. */
export const pdfOfSize = (size: number) => Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size - 9)]);
