import type { InputOf, ReplyOf } from '@kosher/sdk/http';
import type { Route } from '@kosher/types/contract';
import type { Page } from '@kosher/types/fields';
import { NavigationContext } from '@react-navigation/native';
import { QueryClient, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useCallback, useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { showFailure } from '../components/ui/Toast';
import { useClient } from './client';

/** Requests are always tried, once: a filtered network can reach our server while the system calls it offline. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });

export const replyKey = <R extends Route>(route: R, input: InputOf<R>) => [route.path, input];

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

/** Screens stay mounted under the one on top, so what they show is read again when they return. */
function useRefetchOnReturn(refetch: (options: { cancelRefetch: boolean }) => unknown, options: ReadOptions) {
  const screen = use(NavigationContext);
  const wanted = options.enabled !== false && options.staleTime === undefined;
  useEffect(() => {
    if (wanted) return screen?.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [screen, refetch, wanted]);
}

export function useReply<R extends Route>(route: R, input: InputOf<R>, options: ReadOptions = {}) {
  const { api } = useClient();
  const query = useQuery<ReplyOf<R>>({
    queryKey: replyKey(route, input),
    queryFn: ({ signal }) => api.call(route, input, { signal }),
    ...options,
  });
  useRefetchOnReturn(query.refetch, options);
  return query;
}

type PagedRoute = Route<z.ZodObject, z.ZodType<Page<unknown>>>;

/** Reads a list page by page. PagedList takes the result whole. */
export function usePages<R extends PagedRoute>(route: R, input: InputOf<R>, options: ReadOptions = {}) {
  const { api } = useClient();
  const query = useInfiniteQuery({
    queryKey: [...replyKey(route, input), 'pages'],
    queryFn: ({ pageParam, signal }): Promise<Page<ReplyOf<R>['items'][number]>> =>
      api.call(route, { ...input, cursor: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  useRefetchOnReturn(query.refetch, options);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    items,
    loading: query.isLoading,
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    reload: query.refetch,
  };
}

/** Gives a function that reads these routes again, wherever they are shown. */
export function useRefresh() {
  const queries = useQueryClient();
  return useCallback(
    async (...routes: Route[]) => {
      await Promise.all(routes.map(({ path }) => queries.invalidateQueries({ queryKey: [path] })));
    },
    [queries],
  );
}

interface ActionOptions<Input, Result> {
  /** Routes whose replies the action changes. */
  refresh?: Route[];
  onSuccess?: (result: Result, input: Input) => void;
  /** A failure shows as a toast unless this is given. */
  onError?: (error: Error) => void;
}

/** Any work that a press starts, with its pending and failed states. */
export function useTask<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  { refresh = [], onSuccess, onError = showFailure }: ActionOptions<Input, Result> = {},
) {
  const readAgain = useRefresh();
  return useMutation({
    mutationFn: work,
    onError,
    onSuccess(result, input) {
      onSuccess?.(result, input);
      return readAgain(...refresh);
    },
  });
}

export function useAction<R extends Route>(route: R, options?: ActionOptions<InputOf<R>, ReplyOf<R>>) {
  const { api } = useClient();
  return useTask((input: InputOf<R>) => api.call(route, input), options);
}
