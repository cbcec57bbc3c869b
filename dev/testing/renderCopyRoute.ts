import { buildCatalogItem } from '@/dev/testing/buildCatalogItem';
import { renderApp } from '@/dev/testing/renderApp';
import type { ContentRow } from '@/redux/api/generated/studshelfApi';
import { selectCopies, selectCopyById } from '@/redux/selectors/records';
import { saveCopies } from '@/redux/sync/saveRecords';
import type { Copy } from '@/types/records';

const TEST_COLORS = [
  { id: 1, name: 'Blue', rgb: '0055BF', isTransparent: false },
  { id: 4, name: 'Red', rgb: 'C91A09', isTransparent: false },
];

/** Opens `url` for a signed-in user who owns `copies`, whose items have `contents`. */
export async function renderCopyRoute(url: string, copies: Copy[], contents: ContentRow[] = []) {
  const app = await renderApp(url, {
    isSignedIn: true,
    prepare({ server }) {
      server.addItems(copies.flatMap((copy) => [copy.item, ...copy.missingPartItems]));
      server.setResponse('GET /colors', { items: TEST_COLORS });
      for (const { item } of copies) {
        server.setResponse(`GET /catalog/${item.id}`, buildCatalogItem({ ...item, contents }));
      }
    },
    prepareStore: (store) => store.dispatch(saveCopies(copies)),
  });
  return {
    ...app,
    listCopies: () => selectCopies(app.store.getState()),
    findCopy: (id: string) => selectCopyById(app.store.getState(), id),
  };
}
