import { waitFor } from '@testing-library/react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { buildValuation } from '@/dev/testing/buildValuation';
import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { saveCopies } from '@/redux/sync/saveRecords';
import { synchronize } from '@/redux/sync/synchronize';

const ITEM = buildItem();
const QUERY = { currency: 'USD' };
const { getValuation } = studshelfApi.endpoints;

/** Returns when one copy is synchronized and its valuation fetched. */
async function startWithValuedCopy() {
  const app = await startTestApp({
    isSignedIn: true,
    prepare({ server }) {
      server.addItems([ITEM]);
      server.setResponse('GET /me/valuation', buildValuation([{ item: ITEM, used: [40, 65] }]));
    },
  });
  async function saveAndSynchronize(draft) {
    const [copy] = await app.store.dispatch(saveCopies([{ item: ITEM, ...draft }]));
    await app.store.dispatch(synchronize());
    await waitFor(() =>
      expect(getValuation.select(QUERY)(app.store.getState()).isSuccess).toBe(true),
    );
    return copy;
  }
  const countRequests = () =>
    app.server.requests.filter(({ route }) => route === 'GET /me/valuation').length;
  return { ...app, saveAndSynchronize, countRequests, copy: await saveAndSynchronize({}) };
}

it('stores the valuation for an offline launch, although no screen asked for it', async () => {
  const { services, setOnline } = await startWithValuedCopy();
  setOnline(false);

  const store = await launchStore(services);

  expect((await store.dispatch(getValuation.initiate(QUERY))).data.items).toHaveLength(1);
});

it('does not fetch again after an edit of the notes', async () => {
  const { copy, saveAndSynchronize, countRequests } = await startWithValuedCopy();

  await saveAndSynchronize({ id: copy.id, notes: 'Dusted' });

  expect(countRequests()).toBe(1);
});

it('fetches again after a foreign price is added', async () => {
  const { copy, saveAndSynchronize, countRequests } = await startWithValuedCopy();

  await saveAndSynchronize({ id: copy.id, purchasePrice: '300.00', purchaseCurrency: 'DKK' });

  expect(countRequests()).toBe(2);
});
