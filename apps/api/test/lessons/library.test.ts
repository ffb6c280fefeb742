import { randomUUID } from 'node:crypto';
import { bytesSource } from '@kosher/sdk/media/sources';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { lessonRoutes } from '@kosher/types/lessons';
import { mediaRoutes } from '@kosher/types/media';
import { moderationRoutes } from '@kosher/types/moderation';
import { afterAll, expect, test } from 'vitest';
import { folderFileStore } from '../support/file-store';
import { fixture } from '../support/fixtures';
import { newMember, newModerator, refusalOf } from '../support/members';
import { bootServer } from '../support/server';

const server = await bootServer();
const [editor, reader] = [await newModerator(server), await newMember(server)];
afterAll(() => server.stop());

const add = (fields) => editor.call(lessonRoutes.add, fields);
const titles = async (query) => (await reader.call(lessonRoutes.list, query)).items.map(({ title }) => title);

test('search ignores niqqud, prefixes and gershayim, and puts headings first', async () => {
  await add({ title: 'בגוף', text: 'כְּמוֹ שֶׁכָּתַב הָרַמְבַּ"ם וּבַשַּׁבָּת' });
  await add({ title: 'בכותרת', speaker: 'רמב״ם', text: 'דבר אחר' });
  for (const q of ['רמבם', "רמב''ם", 'הרמב״ם', 'ורמב"ם']) expect(await titles({ q }), q).toEqual(['בכותרת', 'בגוף']);
  expect(await titles({ q: 'שבת רמבם' })).toEqual(['בגוף']);

  const first = await reader.call(lessonRoutes.list, { q: 'רמבם', limit: 1 });
  expect(await titles({ q: 'רמבם', cursor: first.nextCursor })).toEqual(['בגוף']);
});

test('shelves count their lessons, and a series runs in order', async () => {
  for (const title of ['א', 'ב']) await add({ title, series: 'סדרה', topic: 'נושא', text: title });
  expect((await reader.call(lessonRoutes.shelves, { by: 'series' })).items).toEqual([{ id: 'סדרה', count: 2 }]);
  expect([await titles({ series: 'סדרה' }), await titles({ topic: 'נושא' })]).toEqual([
    ['א', 'ב'],
    ['ב', 'א'],
  ]);
});

test('a moderator adds, edits and removes a long video, and its file goes with it', async () => {
  const upload = { key: randomUUID(), name: 'a.mp4', kind: 'video', scope: 'library' };
  const source = bytesSource(fixture('eleven-minutes.mp4'));
  const transfersOf = ({ client }) => createTransfers(client, folderFileStore(`${server.dataDir}/device`));
  expect(await refusalOf(transfersOf(reader).uploadPlain(source, upload))).toBe('FORBIDDEN');
  const { key } = await transfersOf(editor).uploadPlain(source, upload);

  const { id, mediaType } = await add({ title: 'ארוך', mediaKey: key });
  expect([mediaType, await refusalOf(reader.call(mediaRoutes.link, { key }))]).toEqual(['video', 'allowed']);
  await editor.call(lessonRoutes.edit, { id, title: 'ממושך', mediaKey: key });
  expect([await titles({ q: 'ארוך' }), await titles({ q: 'ממושך' })]).toEqual([[], ['ממושך']]);

  await editor.call(lessonRoutes.remove, { id });
  expect(await refusalOf(reader.call(mediaRoutes.link, { key }))).toBe('MEDIA_GONE');
});

test('a lesson needs content, and is not added twice', async () => {
  expect(await refusalOf(add({ title: 'ריק' }))).toBe('LESSON_NEEDS_CONTENT');
  await add({ title: 'פעם', text: 'אחת' });
  expect(await refusalOf(add({ title: 'פעם', text: 'אחת' }))).toBe('LESSON_EXISTS');
});

test('reports from three accounts hide a lesson until a moderator approves it', async () => {
  const { id } = await add({ title: 'מדווח', text: 'תוכן' });
  for (const member of [reader, await newMember(server), await newMember(server)]) {
    await member.call(moderationRoutes.report, { targetType: 'lesson', targetId: id, reason: 'a reason' });
  }
  expect([await titles({ q: 'מדווח' }), await refusalOf(reader.call(lessonRoutes.read, { id }))]).toEqual([
    [],
    'NOT_FOUND',
  ]);
  const [waiting] = (await editor.call(moderationRoutes.queue, {})).items;
  await editor.call(moderationRoutes.decide, { id: waiting.id, decision: 'approve' });
  expect(await titles({ q: 'מדווח' })).toEqual(['מדווח']);
});
