import { randomId } from '@kosher/crypto/random-id';
import type { TransferOptions } from '@kosher/sdk/media/types';
import type { AttachmentDetails } from '@kosher/types/attachments';
import { CodedError } from '@kosher/types/errors';
import { MEDIA_KINDS, type MediaKind } from '@kosher/types/media-limits';
import { useEffect, useRef, useState } from 'react';
import { showFailure } from '../../components/ui/Toast';
import { pickFiles } from '../../platform/media/pickers';
import type { LocalFile, PickRoute } from '../../platform/media/types';
import { prepareFile, type Prepared } from './prepare';

export interface StagedFile<Result> {
  id: string;
  name: string;
  details?: AttachmentDetails;
  fraction: number;
  error?: unknown;
  retry?: () => void;
  result?: Result;
}

interface Staging<Result> {
  max: number;
  kinds?: readonly MediaKind[];
  initial?: StagedFile<Result>[];
  /** Encrypts or uploads. After a temporary failure it runs again with the same id. */
  finish: (id: string, file: Prepared, options: TransferOptions) => Promise<Result>;
  /** The user took a finished file out, or left without using it. */
  drop?: (result: Result) => void;
}

/** Files on their way into a message or a post: picked, prepared one at a time, then finished. */
export function useStagedFiles<Result>({ max, kinds = MEDIA_KINDS, initial = [], finish, drop }: Staging<Result>) {
  const [files, setFiles] = useState(initial);
  const held = useRef({ ids: new Set(initial.map(({ id }) => id)), undo: new Map<string, () => void>() }).current;
  const queue = useRef<Promise<unknown>>(Promise.resolve());
  const change = (id: string, patch: Partial<StagedFile<Result>>) =>
    setFiles((all) => all.map((file) => (file.id === id ? { ...file, ...patch } : file)));

  function stage(file: LocalFile) {
    const [id, controller] = [randomId(), new AbortController()];
    const options = { signal: controller.signal, onProgress: (fraction: number) => change(id, { fraction }) };
    let prepared: Prepared | undefined;
    const release = () => (prepared ?? file).release();
    held.ids.add(id);
    held.undo.set(id, () => (controller.abort(), release()));
    setFiles((all) => [...all, { id, name: file.name, fraction: 0 }]);

    async function attempt() {
      change(id, { error: undefined, retry: undefined });
      try {
        if (!prepared) {
          // Decoding ten photos at once would exhaust a small phone.
          const preparing = queue.current.then(() => prepareFile(file, kinds, options));
          queue.current = preparing.catch(() => undefined);
          prepared = await preparing;
        }
        change(id, { details: prepared.details, name: prepared.details.name, fraction: 0 });
        const result = await finish(id, prepared, options);
        release();
        if (controller.signal.aborted) return drop?.(result);
        held.undo.set(id, () => drop?.(result));
        change(id, { result });
      } catch (error) {
        const again = prepared && error instanceof CodedError && (error.temporary || error.code === 'DEVICE_FULL');
        if (!again) release();
        change(id, { error, retry: again ? () => void attempt() : undefined });
      }
    }
    void attempt();
  }

  /** Takes files off the list. Those that have been put to use are not dropped. */
  function forget(ids: string[], { used = false } = {}) {
    for (const id of ids) {
      if (!used) held.undo.get(id)?.();
      held.undo.delete(id);
      held.ids.delete(id);
    }
    setFiles((all) => all.filter(({ id }) => !ids.includes(id)));
  }

  function add(offered: LocalFile[]) {
    if (max === 1 && offered.length > 0) forget([...held.ids]);
    const room = Math.max(0, max - held.ids.size);
    offered.slice(0, room).forEach(stage);
    offered.slice(room).forEach((file) => file.release());
    if (offered.length > room) showFailure(new CodedError('TOO_MANY_FILES', { max }));
  }

  useEffect(() => () => held.undo.forEach((undo) => undo()), [held]);

  return {
    files,
    kinds,
    full: files.length >= max,
    results: files.flatMap(({ result }) => (result === undefined ? [] : [result])),
    /** Some file is not finished, or has failed and is still on the list. */
    busy: files.some(({ result }) => result === undefined),
    add,
    pick: (route: PickRoute = 'gallery') => pickFiles(route, { kinds, multiple: max > 1 }).then(add, showFailure),
    remove: (id: string) => forget([id]),
    forget,
  };
}
