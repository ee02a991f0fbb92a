import { act, renderHookAsync } from '@testing-library/react-native';
import { invalidateQueries } from '../stores/revisionStore';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 2;

/** Pages through the sorted `rows`, with the last row of a page as its cursor. */
const createPageLoader = (rows: string[]) =>
  jest.fn(async ({ cursor, limit }) => {
    const remainingRows = rows.filter((row) => cursor === null || row > cursor);
    const items = remainingRows.slice(0, limit);
    return {
      items,
      nextCursor: remainingRows.length > limit ? items.at(-1) : null,
    };
  });

const renderPagedQuery = async (rows: string[]) => {
  const loadPage = createPageLoader(rows);
  const { result, rerenderAsync } = await renderHookAsync(
    (pageLoader) => usePagedQuery(pageLoader, PAGE_SIZE),
    { initialProps: loadPage },
  );
  const loadNextPage = () => act(async () => result.current.loadNextPage());
  return { result, rerenderAsync, loadPage, loadNextPage };
};

it('loads the first page', async () => {
  const { result } = await renderPagedQuery(['a', 'b', 'c']);

  expect(result.current).toMatchObject({ data: ['a', 'b'], hasNextPage: true });
});

it('appends the next page', async () => {
  const { result, loadNextPage } = await renderPagedQuery(['a', 'b', 'c']);

  await loadNextPage();

  expect(result.current).toMatchObject({
    data: ['a', 'b', 'c'],
    hasNextPage: false,
  });
});

it('requests only the rows after the cursor', async () => {
  const { loadPage, loadNextPage } = await renderPagedQuery([...'abcdef']);
  await loadNextPage();
  loadPage.mockClear();

  await loadNextPage();

  expect(loadPage.mock.calls).toEqual([[{ cursor: 'd', limit: 2 }]]);
});

it('requests nothing after the last page', async () => {
  const { loadPage, loadNextPage } = await renderPagedQuery(['a', 'b']);

  await loadNextPage();

  expect(loadPage).toHaveBeenCalledTimes(1);
});

it('requests a pending page once', async () => {
  const { loadPage, loadNextPage } = await renderPagedQuery([...'abcdef']);
  loadPage.mockClear().mockReturnValue(new Promise(() => undefined));

  await loadNextPage();
  await loadNextPage();

  expect(loadPage).toHaveBeenCalledTimes(1);
});

it('reloads the loaded rows in one query after a write', async () => {
  const rows = [...'abcdef'];
  const { result, loadPage, loadNextPage } = await renderPagedQuery(rows);
  await loadNextPage();
  loadPage.mockClear();

  rows.shift();
  await act(async () => invalidateQueries());

  expect(loadPage.mock.calls).toEqual([[{ cursor: null, limit: 4 }]]);
  expect(result.current.data).toEqual(['b', 'c', 'd', 'e']);
});

it('ignores a page that resolves after a later write', async () => {
  const { result, loadPage, loadNextPage } = await renderPagedQuery([
    ...'abcdef',
  ]);
  let resolvePage;
  loadPage.mockReturnValueOnce(
    new Promise((resolve) => (resolvePage = resolve)),
  );
  await loadNextPage();
  await act(async () => invalidateQueries());

  await act(async () => resolvePage({ items: ['stale'], nextCursor: null }));
  await loadNextPage();

  expect(result.current.data).toEqual([...'abcdef']);
});

it('restarts from the first page when the query changes', async () => {
  const { result, rerenderAsync, loadNextPage } = await renderPagedQuery([
    ...'abcdef',
  ]);
  await loadNextPage();

  await rerenderAsync(createPageLoader([...'uvwxyz']));

  expect(result.current.data).toEqual(['u', 'v']);
});

it('keeps the loaded rows when the next page fails', async () => {
  const { result, loadPage, loadNextPage } = await renderPagedQuery([...'abc']);
  loadPage.mockRejectedValueOnce(new Error('injected failure'));

  await loadNextPage();

  expect(result.current).toMatchObject({ data: ['a', 'b'], hasError: true });
});

it('loads a failed page on retry', async () => {
  const { result, loadPage, loadNextPage } = await renderPagedQuery([...'abc']);
  loadPage.mockRejectedValueOnce(new Error('injected failure'));
  await loadNextPage();

  await act(async () => invalidateQueries());

  expect(result.current).toMatchObject({
    data: ['a', 'b', 'c'],
    hasError: false,
  });
});
