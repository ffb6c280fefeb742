import { fileNameOf } from '@kosher/sdk/media/checks';
import type { Transfers } from '@kosher/sdk/media/types';
import type { Attachment } from '@kosher/types/attachments';
import type { MediaItem } from '@kosher/types/media';
import { MEGABYTE, type StoredKind } from '@kosher/types/media-limits';
import { useMemo } from 'react';
import { fileStoreFor } from '../../platform/files';
import { writeLocalFile } from '../../platform/media/local-files';
import type { LocalFile } from '../../platform/media/types';
import { useSignedInId, useTransfers } from './transfers';

export type Showable = Pick<LocalFile, 'uri' | 'release'>;

/** A chat's file or a public one, as the players, the viewer and saving need it. */
export interface Openable {
  id: string;
  kind: StoredKind;
  name: string;
  type: string;
  durationSec: number;
  /** Ask again if it stops working: a signed URL expires. */
  show: () => Promise<Showable>;
  /** A verified, readable copy. */
  copy: () => Promise<LocalFile>;
}

export function openableAttachment(transfers: Transfers, attachment: Attachment): Openable {
  const { mediaId: id, kind, type, durationSec = 0 } = attachment;
  const name = fileNameOf(attachment);
  const copy = () => writeLocalFile(name, type, (sink) => transfers.read(attachment, sink));
  return { id, kind, name, type, durationSec, show: copy, copy };
}

export type OpenableItem = Openable & { item: MediaItem };

function openableItem(transfers: Transfers, userId: string, item: MediaItem): OpenableItem {
  const { key, kind, name, type, size } = item;
  return {
    item,
    id: key,
    kind,
    name,
    type,
    durationSec: item.durationSec ?? 0,
    show: async () => ({ uri: (await transfers.link(key)).url, release: () => undefined }),
    async copy() {
      const [stored, store] = [await transfers.downloadPlain(item), fileStoreFor(userId)];
      return writeLocalFile(name, type, async (sink) => {
        for (let offset = 0; offset < size; offset += MEGABYTE) await sink(await store.read(stored, offset, MEGABYTE));
      }).finally(() => transfers.removePlain(item));
    },
  };
}

export function useOpenableItems(items: MediaItem[]): OpenableItem[] {
  const [transfers, userId] = [useTransfers(), useSignedInId()];
  return useMemo(() => items.map((item) => openableItem(transfers, userId, item)), [transfers, userId, items]);
}
