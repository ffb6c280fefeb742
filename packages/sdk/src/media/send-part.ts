import { CodedError } from '@kosher/types/errors';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { stopIfCancelled, type Workbench } from './parts';

const SILENCE_MS = 30_000;

/** A request that may take as long as it needs while bytes keep moving. */
export const sendPart = (
  { client, inTurn }: Workbench,
  request: AxiosRequestConfig,
  signal: AbortSignal,
  onMoved: (bytes: number) => void,
): Promise<AxiosResponse> =>
  inTurn(async () => {
    stopIfCancelled(signal);
    const controller = new AbortController();
    const abort = () => controller.abort();
    let silence = setTimeout(abort, SILENCE_MS);
    const progress = ({ loaded }: { loaded: number }) => {
      if (controller.signal.aborted) return;
      clearTimeout(silence);
      silence = setTimeout(abort, SILENCE_MS);
      onMoved(loaded);
    };
    signal.addEventListener('abort', abort);
    try {
      return await client.api.send({
        ...request,
        timeout: 0,
        // Node's redirect follower keeps a copy of every body.
        maxRedirects: 0,
        signal: controller.signal,
        [request.method === 'GET' ? 'onDownloadProgress' : 'onUploadProgress']: progress,
      });
    } catch (error) {
      throw controller.signal.aborted && !signal.aborted ? new CodedError('TIMEOUT') : error;
    } finally {
      clearTimeout(silence);
      signal.removeEventListener('abort', abort);
      // axios throttles progress, and may report once more after the reply.
      abort();
    }
  });
