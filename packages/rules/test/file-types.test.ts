import { expect, test } from 'vitest';
import { fileTypeOf, isConvertiblePicture, recogniseFile, safeFileName, type FileType } from '../src/file-types';

const head = (text: string) => Buffer.from(text, 'latin1');
const PDF = fileTypeOf('application/pdf') as FileType;

test.each([
  ['\xff\xd8\xff\xe0', 'notes.pdf', 'image/jpeg'],
  ['\0\0\0\x18ftypisom', 'voice.M4A', 'audio/mp4'],
  ['\0\0\0\x18ftypisom', 'clip', 'video/mp4'],
  ['PK\x03\x04', 'letter.docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['\xd7\xa9\xd7\x9c\r\n', 'list.txt', 'text/plain'],
  ['PK\x03\x04', 'game.apk', undefined],
  ['<html>', 'page.html', undefined],
  ['<svg/>', 'picture.png', undefined],
  ['MZ\x90\0', 'readme.txt', undefined],
  ['\0\0\0\x18ftypheic', 'photo.mp4', undefined],
])('%j named %s is %s', (start, name, type) => {
  expect(recogniseFile(head(start), name)?.type).toBe(type);
});

test('HEIC is known as a picture to convert', () => {
  expect(isConvertiblePicture(head('\0\0\0\x18ftypheic'))).toBe(true);
});

test.each([
  ['שיעור פרשת נח.pdf', 'שיעור פרשת נח.pdf'],
  [`${'א'.repeat(200)}.pdf`, `${'א'.repeat(100)}.pdf`],
  ['../../etc/passwd', '_.._etc_passwd.pdf'],
  ['invoice\u202Efdp.exe', 'invoicefdp.exe.pdf'],
  ['רש"י.PDF', 'רש״י.pdf'],
  ['scan.jpg', 'scan.pdf'],
  ['.pdf', 'file.pdf'],
])('a PDF named %s is saved as %s', (given, saved) => {
  expect(safeFileName(given, PDF)).toBe(saved);
  expect(safeFileName(saved, PDF)).toBe(saved);
});
