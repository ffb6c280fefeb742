import { exportAsJson } from '@kosher/rules/export-json';
import { hasCode } from '@kosher/types/errors';
import type { Attachment } from '@kosher/types/attachments';
import { MEGABYTE } from '@kosher/types/media-limits';
import { privacyRoutes } from '@kosher/types/privacy';
import { z } from 'zod';
import type { Chat, ChatActions } from '../chat/types';
import type { Client } from '../client';
import type { ByteSink, FileStore, Transfers } from '../media/types';
import {
  chatPage,
  indexPage,
  readable,
  recordsPage,
  word,
  type ExportedMessage,
  type IndexSection,
  type Language,
  type Link,
} from './pages';
import { ZipWriter } from './zip-writer';

export interface ExportOptions {
  client: Client;
  userId: string;
  language: Language;
  chats: Chat[];
  everything: ChatActions['everything'];
  transfers: Transfers;
  fileStore: FileStore;
  withFiles: boolean;
  onProgress?: (stage: 'records' | 'chats' | 'files', fraction: number) => void;
}

const MESSAGES_A_PAGE = 2_000;
/** Long, and meant for machines: they are in data.json alone. */
const UNREADABLE_TABLES = ['envelopes', 'messages', 'lanes', 'key_packages', 'device_lists', 'identities'];
const LEFT_OUT = [
  'MEDIA_GONE',
  'MEDIA_TYPE_REFUSED',
  'MEDIA_UNREADABLE',
  'MEDIA_TOO_LARGE',
  'MEDIA_TOO_LONG',
  'DOWNLOAD_DAMAGED',
] as const;
const publishedFile = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number(),
  scope: z.literal('public'),
  state: z.literal('ready'),
});

// Another person chose the name, so it must not reach out of its folder.
const pathFor = (key: string, name: string) =>
  `files/${key.replace(/[^\w-]/g, '')}/${name.replace(/[\\/:*?"<>|\p{Cc}\p{Cf}]|^\.+/gu, '_')}`;

class Export {
  missingFiles = 0;
  private readonly sections: IndexSection[] = [];
  private readonly records = new Map<string, object[]>();

  constructor(
    private readonly zip: ZipWriter,
    private readonly options: ExportOptions,
  ) {}

  async addRecords() {
    const { client, userId, language, onProgress } = this.options;
    const { categories } = await client.api.call(privacyRoutes.holdings, {});
    const tables = categories.flatMap((category) => category.tables);
    const heading = { version: 1, userId, exportedAt: new Date(client.clock.now()) };
    const json = exportAsJson(heading, tables, async (table, cursor) => {
      onProgress?.('records', tables.indexOf(table) / tables.length);
      const page = await client.api.call(privacyRoutes.export, { table, cursor });
      const items = page.tables[table] ?? [];
      if (items.length > 0 && !UNREADABLE_TABLES.includes(table))
        this.records.set(table, (this.records.get(table) ?? []).concat(items));
      return { items, nextCursor: page.nextCursor };
    });
    await this.zip.addText('data.json', json);

    for (const { title, purpose, tables: own } of categories) {
      const links = own
        .filter((table) => this.records.has(table))
        .map((table) => ({ path: `records/${table}.html`, label: table }));
      for (const { path, label } of links)
        await this.zip.addText(path, [recordsPage(language, title[language], this.records.get(label) ?? [])]);
      this.sections.push({ title: title[language], about: purpose[language], links });
    }
    this.sections.push({ title: word(language, 'machine'), links: [{ path: 'data.json', label: 'data.json' }] });
  }

  async addChats() {
    const { language, chats, everything, onProgress } = this.options;
    const links: Link[] = [];
    const seen = new Set<string>();
    let batch: ExportedMessage[] = [];
    let cursor: string | undefined;
    do {
      const page = await everything(cursor);
      for (const message of page.items) {
        if (batch.length === MESSAGES_A_PAGE || message.peerId !== (batch[0] ?? message).peerId) {
          links.push(await this.addChatPage(batch, links.length));
          batch = [];
        }
        const { content, cover } = message;
        batch.push({
          ...message,
          path:
            content.kind === 'attachment' && !cover
              ? await this.addAttachment(message.id, content.attachment)
              : undefined,
        });
        onProgress?.('chats', (seen.add(message.peerId).size - 0.5) / chats.length);
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    if (batch.length > 0) links.push(await this.addChatPage(batch, links.length));
    this.sections.unshift({ title: word(language, 'chats'), links });
  }

  async addPublishedFiles() {
    const { language, transfers, fileStore, onProgress } = this.options;
    const files = (this.records.get('media') ?? []).flatMap((row) => publishedFile.safeParse(row).data ?? []);
    const links: Link[] = [];
    for (const [position, { id: key, name, size }] of files.entries()) {
      onProgress?.('files', position / files.length);
      const stored = await this.unlessGone(transfers.downloadPlain({ key, size }));
      if (stored === null) continue;
      const path = pathFor(key, name);
      await this.zip.addFile(path, async (sink) => {
        for (let offset = 0; offset < size; offset += MEGABYTE)
          await sink(await fileStore.read(stored, offset, MEGABYTE));
      });
      await transfers.removePlain({ key, size });
      links.push({ path, label: name });
    }
    this.sections.push({ title: word(language, 'files'), links });
  }

  addIndex() {
    return this.zip.addText('index.html', [indexPage(this.options.language, this.sections)]);
  }

  private async addChatPage(batch: ExportedMessage[], number: number): Promise<Link> {
    const { language, chats } = this.options;
    const peerId = batch[0]?.peerId;
    const name = chats.find((chat) => chat.peerId === peerId)?.peer?.displayName ?? word(language, 'closed');
    const order = ({ seq }: ExportedMessage) => seq ?? Number.MAX_SAFE_INTEGER;
    const messages = batch.sort((a, b) => order(a) - order(b)).map((message) => readable(language, message));
    const stem = `chats/${number + 1}`;
    await this.zip.addText(`${stem}.html`, [chatPage(language, name, messages)]);
    await this.zip.addText(`${stem}.json`, [JSON.stringify({ version: 1, peerId, name, messages })]);
    return { path: `${stem}.html`, label: `${name}, ${messages[0]?.sentAt.slice(0, 10)} (${messages.length})` };
  }

  private async addAttachment(messageId: string, attachment: Attachment): Promise<string | undefined> {
    const { transfers, withFiles } = this.options;
    if (!withFiles) return undefined;
    let fetched = false;
    const download = transfers.download(attachment, { onProgress: () => (fetched = true) });
    if ((await this.unlessGone(download)) === null) return undefined;
    const path = pathFor(messageId, attachment.name);
    let whole = true;
    await this.zip.addFile(
      path,
      async (sink) => void (whole = (await this.unlessGone(transfers.read(attachment, sink))) !== null),
    );
    // The export must not fill the device with copies that it did not have.
    if (fetched) await transfers.remove(attachment.mediaId);
    return whole ? path : undefined;
  }

  /** A file that has gone or that is not what it claimed is counted, and the export goes on. */
  private unlessGone<Result>(work: Promise<Result>): Promise<Result | null> {
    return work.catch((error: unknown) => {
      if (!hasCode(error, ...LEFT_OUT)) throw error;
      this.missingFiles++;
      return null;
    });
  }
}

/** Streams the account's ZIP into `sink`: the server's records, the chats decrypted here, and their files. */
export async function writeExport(sink: ByteSink, options: ExportOptions): Promise<{ missingFiles: number }> {
  const zip = new ZipWriter(sink);
  const run = new Export(zip, options);
  await run.addRecords();
  await run.addChats();
  if (options.withFiles) await run.addPublishedFiles();
  await run.addIndex();
  await zip.finish();
  return { missingFiles: run.missingFiles };
}
