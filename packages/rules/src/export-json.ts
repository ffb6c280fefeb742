type ReadPage = (table: string, cursor?: string) => Promise<{ items: unknown[]; nextCursor?: string | null }>;

/** The text of a data export, a page at a time, so that neither server nor device holds all of it. */
export async function* exportAsJson(heading: object, tables: string[], readPage: ReadPage): AsyncGenerator<string> {
  yield `${JSON.stringify(heading).slice(0, -1)},"tables":{`;
  for (const [position, table] of tables.entries()) {
    yield `${position > 0 ? ',' : ''}\n${JSON.stringify(table)}:[`;
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await readPage(table, cursor);
      if (items.length > 0) yield `${cursor ? ',' : ''}\n${items.map((row) => JSON.stringify(row)).join(',\n')}`;
      cursor = nextCursor ?? undefined;
    } while (cursor);
    yield ']';
  }
  yield '}}\n';
}
