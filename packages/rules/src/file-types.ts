export type FileKind = 'image' | 'video' | 'audio' | 'file';

export interface FileType {
  type: string;
  kind: FileKind;
  /** The first is the usual one. */
  extensions: readonly [string, ...string[]];
}

/** How much of a file's start `recogniseFile` reads. */
export const HEAD_BYTES = 512;

// Each signature is matched against the head, read as one character per byte.
/* eslint-disable no-control-regex */
const ZIP = /^PK\x03\x04/;
const OLD_OFFICE = /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/;
const PLAIN_TEXT = /^(\xff\xfe|[^\x00-\x08\x0e-\x19]+$)/;
const ISO_MEDIA = /^[^]{4}ftyp(?!hei|hev|mif1|msf1|avi[fs]|crx )/;
const MATROSKA = /^\x1a\x45\xdf\xa3/;
const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** `byName` marks a signature that several types share, where the extension decides. */
const SIGNATURES: (FileType & { signature: RegExp; byName?: true })[] = [
  { type: 'image/jpeg', kind: 'image', extensions: ['jpg', 'jpeg'], signature: /^\xff\xd8\xff/ },
  { type: 'image/png', kind: 'image', extensions: ['png'], signature: /^\x89PNG\r\n\x1a\n/ },
  { type: 'image/webp', kind: 'image', extensions: ['webp'], signature: /^RIFF[^]{4}WEBP/ },
  { type: 'image/gif', kind: 'image', extensions: ['gif'], signature: /^GIF8[79]a/ },
  { type: 'audio/mp4', kind: 'audio', extensions: ['m4a', 'm4b'], signature: ISO_MEDIA, byName: true },
  { type: 'video/quicktime', kind: 'video', extensions: ['mov'], signature: /^[^]{4}ftypqt/ },
  { type: 'video/mp4', kind: 'video', extensions: ['mp4', 'm4v', '3gp'], signature: ISO_MEDIA },
  { type: 'video/webm', kind: 'video', extensions: ['webm'], signature: MATROSKA },
  { type: 'audio/aac', kind: 'audio', extensions: ['aac'], signature: /^\xff[\xf0\xf1\xf8\xf9]/ },
  {
    type: 'audio/mpeg',
    kind: 'audio',
    extensions: ['mp3'],
    signature: /^(ID3[\x02-\x04]|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/,
  },
  { type: 'audio/wav', kind: 'audio', extensions: ['wav'], signature: /^RIFF[^]{4}WAVE/ },
  { type: 'audio/ogg', kind: 'audio', extensions: ['ogg', 'opus', 'oga'], signature: /^OggS[^]{24}(Opus|\x01vorbis)/ },
  { type: 'audio/flac', kind: 'audio', extensions: ['flac'], signature: /^fLaC/ },
  { type: 'application/pdf', kind: 'file', extensions: ['pdf'], signature: /^(\xef\xbb\xbf)?\s*%PDF-/ },
  { type: 'application/rtf', kind: 'file', extensions: ['rtf'], signature: /^\{\\rtf/ },
  ...(
    [
      [`${OFFICE}.wordprocessingml.document`, 'docx', ZIP],
      [`${OFFICE}.spreadsheetml.sheet`, 'xlsx', ZIP],
      [`${OFFICE}.presentationml.presentation`, 'pptx', ZIP],
      ['application/vnd.oasis.opendocument.text', 'odt', ZIP],
      ['application/vnd.oasis.opendocument.spreadsheet', 'ods', ZIP],
      ['application/epub+zip', 'epub', ZIP],
      ['application/msword', 'doc', OLD_OFFICE],
      ['application/vnd.ms-excel', 'xls', OLD_OFFICE],
      ['application/vnd.ms-powerpoint', 'ppt', OLD_OFFICE],
      ['text/plain', 'txt', PLAIN_TEXT],
      ['text/csv', 'csv', PLAIN_TEXT],
    ] as const
  ).map(([type, extension, signature]) => ({
    type,
    kind: 'file' as const,
    extensions: [extension] as const,
    signature,
    byName: true as const,
  })),
];
/* eslint-enable no-control-regex */

/** Every type that may be sent. None of them can run in a browser. */
export const FILE_TYPES: readonly FileType[] = SIGNATURES;

export const fileTypeOf = (type: string) => FILE_TYPES.find((entry) => entry.type === type);

const asCharacters = (head: Uint8Array) => String.fromCharCode(...head.subarray(0, HEAD_BYTES));
const extensionOf = (name: string) => /\.([a-z0-9]{1,5})$/i.exec(name)?.[1]?.toLowerCase() ?? '';

/** The type that a file's first bytes show, or null if it is not on the list. */
export function recogniseFile(head: Uint8Array, name: string): FileType | null {
  const [start, extension] = [asCharacters(head), extensionOf(name)];
  const fits = SIGNATURES.find(
    ({ signature, byName, extensions }) => (!byName || extensions.includes(extension)) && signature.test(start),
  );
  return fits ?? null;
}

/** HEIC and AVIF are never sent as they are, but a device that can decode them turns them into JPEG. */
export const isConvertiblePicture = (head: Uint8Array) =>
  /^[^]{4}ftyp(hei|hev|mif1|msf1|avi[fs])/.test(asCharacters(head));

// File systems stop at 255 bytes, and a browser adds its own suffix while it downloads.
const NAME_BYTES = 200;
const utf8Length = (character: string) => encodeURIComponent(character).replace(/%../g, '.').length;

/** A name that is safe to show and save: no path, no hidden direction marks, and an extension that tells the truth. */
export function safeFileName(name: string, { extensions }: FileType): string {
  const cleaned = name
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/"/g, '״')
    .replace(/[/\\:*?<>|]/g, '_')
    .trim();
  const given = extensionOf(cleaned);
  const known = FILE_TYPES.some((entry) => entry.extensions.includes(given)) || /^(hei[cf]|avif)$/.test(given);
  const stem = (known ? cleaned.slice(0, -given.length - 1) : cleaned).replace(/^[.\s]+/, '');

  let room = NAME_BYTES;
  const shortened = [...stem].filter((character) => (room -= utf8Length(character)) >= 0).join('');
  return `${shortened.trimEnd() || 'file'}.${extensions.includes(given) ? given : extensions[0]}`;
}
