import { FILE_TYPES } from '@kosher/rules/file-types';
import { getDocumentAsync } from 'expo-document-picker';
import { browserFile } from './browser-file';
import type { LocalFile, PickOptions, PickRoute } from './types';

/** A phone's browser offers its camera inside the gallery picker. */
export const PICK_ROUTES: readonly PickRoute[] = ['gallery', 'files'];

export async function pickFiles(route: PickRoute, { kinds, multiple }: PickOptions): Promise<LocalFile[]> {
  const type =
    route === 'files'
      ? FILE_TYPES.filter(({ kind }) => kinds.includes(kind)).flatMap(({ extensions }) =>
          extensions.map((end) => `.${end}`),
        )
      : kinds.filter((kind) => kind === 'image' || kind === 'video').map((kind) => `${kind}/*`);
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).flatMap(({ file, name, uri }) => (file ? browserFile(file, name, uri) : []));
}

/** Files that are dropped on the page or pasted into it. Gives the function that stops listening. */
export function watchOfferedFiles(receive: (files: LocalFile[]) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  const take = (event: Event, offer: DataTransfer | null) => {
    if (!offer?.files.length) return;
    event.preventDefault();
    receive([...offer.files].map((file) => browserFile(file, file.name)));
  };
  addEventListener('dragover', (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(), {
    signal,
  });
  addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  // Word processors put a picture of copied text beside the text itself.
  const isText = ({ clipboardData }: ClipboardEvent) =>
    ['text/plain', 'text/html'].every((type) => clipboardData?.types.includes(type));
  addEventListener('paste', (event) => isText(event) || take(event, event.clipboardData), { signal });
  return () => listening.abort();
}
