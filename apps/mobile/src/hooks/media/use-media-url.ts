import { mediaRoutes } from '@kosher/types/media';
import { useReply } from '../api';
import { useClient } from '../client';

// A link lasts for at least five minutes.
const FRESH_MS = 4 * 60_000;

/** A signed URL for a file that is not encrypted. `small` asks for a picture's 480 px copy. */
export function useMediaUrl(key: string | null | undefined, { small = false } = {}): string | undefined {
  const { baseUrl } = useClient();
  const { data } = useReply(mediaRoutes.link, { key: key ?? '' }, { enabled: Boolean(key), staleTime: FRESH_MS });
  return data && baseUrl + ((small && data.thumbnailUrl) || data.url);
}
