import { useCallback, useMemo, useState } from 'react';
import { revisionStore } from '../stores/revisionStore';
import { useQuery, type QueryResult } from './useQuery';

export type PageRequest<Cursor> = { cursor: Cursor | null; limit: number };

export type Page<Item, Cursor> = {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
};

type LoadPage<Item, Cursor> = (
  request: PageRequest<Cursor>,
) => Promise<Page<Item, Cursor>>;

export type PagedQueryResult<Item> = QueryResult<Item[]> & {
  hasNextPage: boolean;
  /** Has no effect on the last page, or while the next one is loading. */
  loadNextPage: () => void;
};

/**
 * Returns a function that loads the first itemCount items in one query. It
 * reuses the items of its previous call, unless a write has happened since.
 */
const createItemLoader = <Item, Cursor>(loadPage: LoadPage<Item, Cursor>) => {
  let cache: { revision: number; page: Page<Item, Cursor> } | null = null;

  return async (itemCount: number): Promise<Page<Item, Cursor>> => {
    const { revision } = revisionStore.getState();
    const cachedPage = cache?.revision === revision ? cache.page : null;
    const cachedItems = cachedPage?.items ?? [];
    const cursor = cachedPage?.nextCursor ?? null;
    const limit = itemCount - cachedItems.length;
    if (cachedPage && (cursor === null || limit <= 0)) return cachedPage;

    const { items, nextCursor } = await loadPage({ cursor, limit });
    const page = { items: [...cachedItems, ...items], nextCursor };
    cache = { revision, page };
    return page;
  };
};

/**
 * useQuery for a keyset-paged query. loadPage must be memoized; a new one
 * restarts from the first page. A write reloads every loaded item in one query,
 * so a list keeps its scroll position. A failed load keeps `data`.
 */
export const usePagedQuery = <Item, Cursor>(
  loadPage: LoadPage<Item, Cursor>,
  pageSize: number,
): PagedQueryResult<Item> => {
  const loadItems = useMemo(() => createItemLoader(loadPage), [loadPage]);
  const [request, setRequest] = useState({ loadItems, itemCount: pageSize });
  const itemCount =
    request.loadItems === loadItems ? request.itemCount : pageSize;

  const { data: page, hasError } = useQuery(
    useCallback(
      async () => ({ ...(await loadItems(itemCount)), loadItems }),
      [itemCount, loadItems],
    ),
  );
  const hasNextPage = page !== undefined && page.nextCursor !== null;

  const loadNextPage = (): void => {
    // Until a new query has loaded, `page` still belongs to the previous one.
    if (hasNextPage && page.loadItems === loadItems)
      setRequest({ loadItems, itemCount: page.items.length + pageSize });
  };

  return { data: page?.items, hasError, hasNextPage, loadNextPage };
};
