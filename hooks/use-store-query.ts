import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { STORE_QUERY_KEY } from "@/hooks/runtime/query-client";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import type { QueryBuilder } from "@/store/database";

/** What a view needs to show a query's loading and error states. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, "data" | "isError"> & {
  refetch(): unknown;
};

type StoreQueryOptions = {
  isEnabled?: boolean;
  /** Shows the previous key's data while a new key loads, so that filtering does not flicker. */
  keepsPreviousData?: boolean;
};

/** Results of searches and map viewports are rarely reused and cheap to read again. */
const TRANSIENT_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

/** Reads from SQLite, and again after every commit. `key` must hold all inputs of `read`. */
export function useStoreQuery<Data>(
  key: unknown[],
  read: (reader: QueryBuilder) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: StoreQueryOptions = {},
): UseQueryResult<Data> {
  const { reader } = useRuntime().store.database;
  return useQuery<Data>({
    queryKey: [STORE_QUERY_KEY, ...key],
    queryFn: () => read(reader),
    enabled: isEnabled,
    ...(keepsPreviousData && TRANSIENT_QUERY_OPTIONS),
  });
}

/** The paged form of `useStoreQuery`. The first page's cursor is null. */
export function usePagedStoreQuery<Cursor, Page extends { nextCursor: Cursor | null }>(
  key: unknown[],
  readPage: (reader: QueryBuilder, cursor: Cursor | null) => Promise<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const { reader } = useRuntime().store.database;
  return useInfiniteQuery({
    queryKey: [STORE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(reader, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
