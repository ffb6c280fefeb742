import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lessonRoutes } from '@kosher/types/lessons';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { scratchFolder } from '../support/data-folder';
import { fixture } from '../support/fixtures';
import { newMember } from '../support/members';
import { bootServer } from '../support/server';

const [server, folder] = await Promise.all([bootServer(), scratchFolder()]);
const reader = await newMember(server);
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

async function importing(name, contents, ...flags) {
  await writeFile(join(folder, name), contents);
  return server.command('import-lessons', join(folder, name), ...flags);
}
const list = async (query) => (await reader.call(lessonRoutes.list, query)).items;
const windows1255 = (text) =>
  Buffer.from([...text].map((letter) => (letter >= 'א' ? letter.charCodeAt(0) - 0x4f0 : letter.charCodeAt(0))));

const CLEAN = 'title,series,speaker,topic,text\nדוגמה א,סדרה,הרב שליט"א,נושא,"אחת, שתיים"\nדוגמה ב,סדרה,,נושא,שלוש\n';

function workbook(rows) {
  const cells = (row, y) =>
    row.map((cell, x) => `<c r="${'ABCDE'[x]}${y + 1}" t="inlineStr"><is><t>${cell}</t></is></c>`).join('');
  const files = {
    'xl/workbook.xml': '<workbook xmlns:r="r"><sheets><sheet name="a" sheetId="1" r:id="rId1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="rId1" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map((row, y) => `<row r="${y + 1}">${cells(row, y)}</row>`).join('')}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])));
}

describe('a catalogue', () => {
  const saved =
    'רשימת שיעורים\r\n\r\n כותרת ;סדרה;הרב;נושא;טקסט;\r\nדוגמה א;סדרה;"הרב שליט""א";נושא;אחת, שתיים;\r\n;;;;\r\nדוגמה  ב ;סדרה;;נושא;שלוש\r\n';
  const sheet = [
    ['רשימה'],
    ['TITLE', 'Series', 'רב', 'topic', 'text'],
    ['דוגמה א', 'סדרה', 'הרב שליט"א', 'נושא', 'אחת, שתיים'],
    ['דוגמה ב', 'סדרה', '', 'נושא', 'שלוש'],
  ];

  test.each([
    ['saved.csv', `\uFEFF${saved}`, []],
    ['excel.csv', windows1255(saved), ['--encoding', 'windows-1255']],
    ['unicode.txt', Buffer.from(`\uFEFF${saved.replaceAll(';', '\t')}`, 'utf16le'), ['--encoding', 'utf-16le']],
    ['book.xlsx', workbook(sheet), []],
  ])('%s reads the same as clean CSV, and a dry run stores nothing', async (name, contents, flags) => {
    const clean = await importing('clean.csv', CLEAN, '--dry-run');
    expect(clean.out).toContain('דוגמה א | סדרה | הרב שליט"א | נושא | אחת, שתיים');
    expect(await importing(name, contents, '--dry-run', ...flags)).toEqual(clean);
    expect(await list({})).toEqual([]);
  });

  test('the wrong encoding gets advice, never garbled lessons', async () => {
    expect(await importing('excel.csv', windows1255(CLEAN))).toMatchObject({
      failed: true,
      err: expect.stringContaining('--encoding windows-1255'),
    });
    expect((await importing('clean.csv', CLEAN, '--encoding', 'windows-1255')).err).toContain('This file is UTF-8');
    expect(await list({})).toEqual([]);
  });

  test('bad rows are named while the rest go in, once', async () => {
    await writeFile(join(folder, 'שיעור.mp3'), fixture('seven-seconds.mp3'));
    const rows = [
      'title,series,file,text',
      'ראשון,ס,,כתוב',
      ',ס,,בלי כותרת',
      'שני,ס,.\\שיעור.mp3,',
      'חסר,ס,missing.mp3,',
      'ריק,ס,,',
      'שלישי,ס,,עוד',
    ];
    const first = await importing('mixed.csv', rows.join('\n'));
    expect(first.err.trim().split('\n')).toEqual([
      expect.stringMatching(/^row 3: title/),
      expect.stringMatching(/^row 5: .*missing.mp3 does not exist/),
      expect.stringMatching(/^row 6: .*either a file or a text/),
    ]);
    expect(first.out).toContain('Added 3, already in the library 0, refused 3');
    expect((await importing('mixed.csv', rows.join('\r\n'))).out).toContain('Added 0, already in the library 3');
    expect(await list({ series: 'ס' })).toMatchObject([
      { title: 'ראשון' },
      { mediaType: 'audio', durationSec: 7 },
      { title: 'שלישי' },
    ]);
  });
});

test('a folder takes titles from tags, and otherwise from names', async () => {
  const frame = (id, text) => {
    const body = Buffer.concat([Buffer.of(3), Buffer.from(text)]);
    return Buffer.concat([Buffer.from(id), Buffer.of(0, 0, 0, body.length, 0, 0), body]);
  };
  const frames = Buffer.concat([frame('TIT2', 'מתויג'), frame('TALB', 'אלבום'), frame('TPE1', 'דובר')]);
  const sound = fixture('seven-seconds.mp3');
  const untagged = sound.subarray(sound.indexOf(0xff));
  await mkdir(join(folder, 'media', 'תיקייה'), { recursive: true });
  await writeFile(
    join(folder, 'media', 'a.mp3'),
    Buffer.concat([Buffer.from('ID3'), Buffer.of(4, 0, 0, 0, 0, 0, frames.length), frames, untagged]),
  );
  await writeFile(join(folder, 'media', 'תיקייה', 'בלי תגים.MP3'), untagged);

  expect((await server.command('import-lessons', join(folder, 'media'))).out).toContain('Added 2');
  expect(await list({ speaker: 'דובר' })).toMatchObject([{ title: 'מתויג', series: 'אלבום' }]);
  expect(await list({ series: 'תיקייה' })).toMatchObject([{ title: 'בלי תגים' }]);
});

describe('a Sefaria export', () => {
  const book = {
    title: 'Sample',
    heTitle: 'ספר דוגמה',
    versionTitle: 'First edition',
    license: 'CC0',
    sectionNames: ['Chapter', 'Verse'],
  };

  test('gives a lesson per chapter, with its credit and without markup', async () => {
    const text = [[['<b>מילה</b> ראשונה &amp; עוד'], [], ['שנייה']], ...Array(13).fill([]), [['אחרונה']]];
    await importing('book.json', JSON.stringify({ ...book, text }));
    const [first, last] = await list({ series: 'ספר דוגמה' });
    expect([first.title, last.title]).toEqual(['ספר דוגמה, פרק א', 'ספר דוגמה, פרק טו']);
    expect(await reader.call(lessonRoutes.read, { id: first.id })).toMatchObject({
      text: 'מילה ראשונה & עוד\n\nשנייה',
      credit: 'Sefaria (sefaria.org) · First edition · CC0',
    });
  });

  test('names its parts from the schema', async () => {
    const parts = {
      schema: { nodes: [{ enTitle: 'Introduction', heTitle: 'הקדמה' }] },
      text: { Introduction: ['פתיחה'], '': [['גוף']] },
    };
    const { out } = await importing('parts.json', JSON.stringify({ ...book, ...parts }), '--dry-run');
    expect(out).toMatch(/ספר דוגמה, הקדמה .*\nספר דוגמה, פרק א /);
  });

  test.each([undefined, 'unknown'])('is refused with the licence %s', async (license) => {
    expect(await importing('bare.json', JSON.stringify({ ...book, license, text: ['א'] }))).toMatchObject({
      failed: true,
      err: expect.stringContaining('no licence'),
    });
  });
});
