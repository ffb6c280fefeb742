import { lessons } from '../schema/lessons';
import { media } from '../schema/media';
import { holding } from './holding';
import type { MediaScope, StoredKind } from '@kosher/types/media-limits';

export const fileHoldings = [
  holding(media, {
    category: 'files',
    purpose: 'One row for each stored file',
    owner: ['ownerId'],
    outlives: 'for a few seconds, without its owner, until its bytes are deleted',
    until: 'while an item uses it, or a week if none ever does',
    columns: {
      technical: [
        'id',
        'ownerId',
        'scope',
        'state',
        'kind',
        'type',
        'size',
        'width',
        'height',
        'durationSec',
        'digest',
        'claimedAt',
        'createdAt',
      ],
      personal: ['name'],
    },
  }),
  holding(lessons, {
    category: 'library',
    purpose: 'Torah lessons',
    columns: {
      technical: [
        'id',
        'position',
        'title',
        'series',
        'speaker',
        'topic',
        'mediaType',
        'mediaKey',
        'durationSec',
        'text',
        'credit',
        'fingerprint',
        'hidden',
        'headingWords',
        'allWords',
        'publishedAt',
      ],
    },
  }),
];

interface StoredFiles {
  kinds: StoredKind[];
  purpose: string;
  sensitivity: string;
  retention: string;
  export: string;
  erasure: string;
}

/** The bytes in the media store. */
export const storedFiles: Record<MediaScope, StoredFiles> = {
  chat: {
    kinds: ['image', 'video', 'audio', 'file', 'archive'],
    purpose: 'Chat attachments, and history on its way to a new device',
    sensitivity: 'sensitive, and encrypted with keys that the server lacks',
    retention: 'while a message or an open report points to it; a week if never sent',
    export: 'attachments are decrypted on the device',
    erasure: 'deleted',
  },
  public: {
    kinds: ['image', 'video', 'audio', 'file'],
    purpose: 'Avatars, and the media of posts, comments and coupons',
    sensitivity: 'personal; position and other metadata are stripped',
    retention: 'while an item uses it; a week if none ever does',
    export: 'included',
    erasure: 'deleted',
  },
  library: {
    kinds: ['video', 'audio', 'file'],
    purpose: 'Torah lessons',
    sensitivity: 'not personal',
    retention: 'until the lesson is removed',
    export: 'belongs to no account',
    erasure: 'belongs to no account',
  },
};
