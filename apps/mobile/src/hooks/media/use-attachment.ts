import type { Attachment } from '@kosher/types/attachments';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useLink, useWatch } from '../client';
import { downloadsItself, useAutoDownload } from './auto-download';
import { openableAttachment } from './openable';
import { useTransfers } from './transfers';

/** Downloads that the user stopped. They do not start again by themselves. */
const stopped = new Set<string>();

export function useAttachment(attachment: Attachment) {
  const transfers = useTransfers();
  const state = useWatch(transfers.stateOf(attachment));
  const file = useMemo(() => openableAttachment(transfers, attachment), [transfers, attachment]);
  const online = useLink() === 'online';
  const automatic = downloadsItself(attachment, useAutoDownload());
  const { mediaId } = attachment;

  // The transfer's state carries the failure.
  const download = () => void transfers.download(attachment).catch(() => undefined);
  const carryOn = useEffectEvent(() => {
    const begun = state.status === 'remote' ? state.fraction > 0 : state.status === 'failed' && state.error.temporary;
    if (!stopped.has(mediaId) && (begun || (automatic && state.status === 'remote'))) download();
  });

  // Not on every change of state: a failure is tried again when the connection returns, and not in a loop.
  const looked = state.status !== 'unknown';
  useEffect(() => {
    if (online && looked) carryOn();
  }, [online, looked, automatic, mediaId]);

  return {
    file,
    state,
    download,
    cancel: () => {
      stopped.add(mediaId);
      transfers.cancel(mediaId);
    },
  };
}
