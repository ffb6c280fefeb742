import type { Page } from '@kosher/types/fields';
import { postRoutes, type WiseTarget, type Written } from '@kosher/types/posts';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { tick } from '../../platform/haptics';
import { useAction } from '../api';

export const FEEDS = [postRoutes.wall, postRoutes.blog, postRoutes.byAuthor];
/** All that shows a post's comments or counts them. */
export const THREADS = [...FEEDS, postRoutes.read, postRoutes.comments];

type Cached = Written | InfiniteData<Page<Written>>;

/** The mark shows at once, and the server's count replaces it wherever the item is listed. */
export function useWise(targetType: WiseTarget['targetType'], item: Written) {
  const queries = useQueryClient();
  const mark = useAction(postRoutes.markWise, {
    onSuccess(state, { targetId }) {
      const update = <Item extends { id: string }>(each: Item) => (each.id === targetId ? { ...each, ...state } : each);
      const updateAll = (cached: Cached) =>
        'pages' in cached
          ? { ...cached, pages: cached.pages.map((page) => ({ ...page, items: page.items.map(update) })) }
          : update(cached);
      for (const { path } of THREADS)
        queries.setQueriesData<Cached>({ queryKey: [path] }, (cached) => cached && updateAll(cached));
    },
  });
  const marked = mark.isPending ? Boolean(mark.variables.markedWise) : item.markedWise;
  return {
    marked,
    count: item.wiseCount + Number(marked) - Number(item.markedWise),
    toggle: () => {
      if (mark.isPending) return;
      tick();
      mark.mutate({ targetType, targetId: item.id, markedWise: !marked });
    },
  };
}
