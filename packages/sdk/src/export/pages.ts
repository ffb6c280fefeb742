// The pages that a person reads in an export. They hold no script, and open with no connection.
import escape from 'escape-html';
import type { ChatMessage } from '../chat/types';

export type Language = 'he' | 'en';

const WORDS = {
  title: { he: 'המידע שלי', en: 'My data' },
  machine: { he: 'כל מה שהשרת שומר, לקריאה במחשב', en: 'All that the server holds, for machines' },
  chats: { he: 'צ׳אטים', en: 'Chats' },
  files: { he: 'קבצים שפרסמתי', en: 'Files that I published' },
  me: { he: 'אני', en: 'Me' },
  closed: { he: 'חשבון שנמחק', en: 'Deleted account' },
  absent: { he: 'הקובץ אינו כלול', en: 'The file is not included' },
  covered: { he: 'הודעה מכוסה', en: 'A covered message' },
  gone: { he: 'ההודעה נמחקה', en: 'This message was deleted' },
  waiting: { he: 'ממתינים להודעה', en: 'Waiting for this message' },
  call: { he: 'שיחה', en: 'Call' },
  timer: { he: 'הודעות נעלמות, בשניות', en: 'Disappearing messages, in seconds' },
};
export const word = (language: Language, key: keyof typeof WORDS) => WORDS[key][language];

const STYLE = `body{font:16px/1.5 sans-serif;max-width:60rem;margin:auto;padding:1rem}p,td{white-space:pre-wrap;overflow-wrap:anywhere}
article,table{border:1px solid #ccd;border-radius:8px;padding:.5rem;margin:.5rem 0;width:100%;box-sizing:border-box}
article p{margin:0}th{text-align:start;width:12rem}.own{background:#e6f6fb}small{color:#555}`;

const page = (language: Language, title: string, body: string) =>
  `<!doctype html><html lang="${language}" dir="${language === 'he' ? 'rtl' : 'ltr'}"><meta charset="utf-8">
<meta http-equiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width"><title>${escape(title)}</title><style>${STYLE}</style>
<h1><bdi>${escape(title)}</bdi></h1>${body}</html>`;

export interface Link {
  path: string;
  label: string;
}

const link = ({ path, label }: Link) =>
  `<a href="${escape(path.split('/').map(encodeURIComponent).join('/'))}"><bdi>${escape(label)}</bdi></a>`;

export interface IndexSection {
  title: string;
  about?: string;
  links: Link[];
}

export const indexPage = (language: Language, sections: IndexSection[]) =>
  page(
    language,
    word(language, 'title'),
    sections
      .filter(({ links }) => links.length > 0)
      .map(
        ({ title, about = '', links }) =>
          `<h2>${escape(title)}</h2><p>${escape(about)}</p><ul>${links.map((entry) => `<li>${link(entry)}`).join('')}</ul>`,
      )
      .join(''),
  );

const cell = (value: unknown) => escape(typeof value === 'string' ? value : JSON.stringify(value));
const record = (row: object) =>
  `<table>${Object.entries(row)
    .map(([name, value]) => `<tr><th>${escape(name)}<td dir="auto">${cell(value)}`)
    .join('')}</table>`;

export const recordsPage = (language: Language, title: string, rows: object[]) =>
  page(language, title, rows.map(record).join(''));

/** A message and, if it is in the ZIP, the path of its file. */
export type ExportedMessage = ChatMessage & { path?: string };

/** What a message says, with no file keys. One that is covered in the app stays covered here. */
export function readable(language: Language, { id, own, sentAt, content, cover, path }: ExportedMessage) {
  const head = { id, own, sentAt: new Date(sentAt).toISOString() };
  if (cover) return { ...head, text: word(language, 'covered') };
  switch (content.kind) {
    case 'text':
      return { ...head, text: content.text };
    case 'attachment':
      return { ...head, text: content.text, file: { name: content.attachment.name, path } };
    case 'card':
      return { ...head, text: `${content.card.title}\n${content.text}` };
    case 'timer':
      return { ...head, text: `${word(language, 'timer')}: ${content.seconds}` };
    default:
      return { ...head, text: word(language, content.kind) };
  }
}

const localTime = new Intl.DateTimeFormat('he-IL', {
  day: 'numeric',
  month: 'numeric',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

export function chatPage(language: Language, peerName: string, messages: ReturnType<typeof readable>[]) {
  const articles = messages.map((message) => {
    const file = 'file' in message ? message.file : undefined;
    const fileLine = !file
      ? ''
      : file.path
        ? link({ path: `../${file.path}`, label: file.name })
        : `<bdi>${escape(file.name)}</bdi> (${word(language, 'absent')})`;
    const author = message.own ? word(language, 'me') : peerName;
    return `<article${message.own ? ' class="own"' : ''}><small><bdi>${escape(author)}</bdi> · ${localTime.format(new Date(message.sentAt))}</small><p dir="auto">${escape(message.text)}</p>${fileLine}</article>`;
  });
  return page(language, peerName, articles.join('\n'));
}
