import { rm, stat } from 'node:fs/promises';
import { fileTypeOf, safeFileName, type FileType } from '@kosher/rules/file-types';
import { CodedError } from '@kosher/types/errors';
import { checkSize, checkType, type MediaScope } from '@kosher/types/media-limits';
import type { Context } from '../../context';
import type { MediaRow } from '../../db/schema/media';
import { digestOf, inspectRecording, readHead, redrawPicture, THUMBNAIL_EDGE } from '../../lib/media-inspection';
import { mediaStoreOf, thumbnailName } from '../../lib/media-store';
import { isDiskFull, scratchName, stagedPath } from '../../lib/staging';

export type Findings = Partial<MediaRow> & Pick<MediaRow, 'size'>;

function blameTheFile(error: unknown): never {
  throw error instanceof CodedError || isDiskFull(error) ? error : new CodedError('MEDIA_UNREADABLE');
}

/** Checks a file that is not encrypted by its bytes, and stores a cleaned copy. `path` may be moved. */
export async function takeInPlain(
  ctx: Context,
  { id, name, scope }: { id: string; name: string; scope: MediaScope },
  path: string,
): Promise<Findings> {
  const store = mediaStoreOf(ctx);
  const found = checkType(await readHead(path), name);
  checkSize(found.kind, (await stat(path)).size, scope);
  const [cleaned, small] = [stagedPath(ctx, scratchName(ctx)), stagedPath(ctx, scratchName(ctx))];

  async function keep(from: string, fileType: FileType, measures: Partial<MediaRow> = {}): Promise<Findings> {
    const [{ size }, digest] = await Promise.all([stat(from), digestOf(from)]);
    await store.put(id, from);
    return { ...measures, kind: fileType.kind, type: fileType.type, name: safeFileName(name, fileType), size, digest };
  }

  try {
    if (found.kind === 'file') return await keep(path, found);
    if (found.kind === 'image') {
      const measures = await redrawPicture(path, cleaned).catch(blameTheFile);
      await redrawPicture(cleaned, small, THUMBNAIL_EDGE);
      await store.put(thumbnailName(id), small);
      return await keep(cleaned, fileTypeOf('image/jpeg') ?? found, measures);
    }
    // Staff choose what the library holds, and its tags are the lesson's credit.
    const repackTo = scope === 'library' ? undefined : cleaned;
    return await keep(
      repackTo ?? path,
      found,
      await inspectRecording(path, found, scope, repackTo).catch(blameTheFile),
    );
  } finally {
    await Promise.all([cleaned, small].map((scratch) => rm(scratch, { force: true })));
  }
}
