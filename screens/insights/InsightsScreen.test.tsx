import { screen } from '@testing-library/react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { buildValuation } from '@/dev/testing/buildValuation';
import { renderScreen } from '@/dev/testing/renderApp';
import { saveCopies } from '@/redux/sync/saveRecords';

import { InsightsScreen } from './InsightsScreen';

const ITEM = buildItem();
const KRONE_COPY = {
  item: ITEM,
  purchasePrice: '300.00',
  purchaseCurrency: 'DKK',
  purchaseDate: null,
};

function renderInsights(drafts, prepareServer) {
  return renderScreen(<InsightsScreen />, {
    isSignedIn: true,
    prepare({ server }) {
      server.addItems([ITEM]);
      prepareServer(server);
    },
    prepareStore: (store) => store.dispatch(saveCopies(drafts)),
  });
}

it('compares a price paid in DKK with the value in USD', async () => {
  const convertedPrices = [
    { amount: '300.00', currency: 'DKK', date: null, convertedAmount: '42.00' },
  ];
  const valuation = buildValuation([{ item: ITEM, used: [30, 65] }], { convertedPrices });

  await renderInsights([KRONE_COPY], (server) =>
    server.setResponse('GET /me/valuation', valuation),
  );

  expect(await screen.findByText('-$12 to +$23')).toBeOnTheScreen();
});

it('offers a retry and still counts pieces when the values fail to load', async () => {
  await renderInsights([{ item: ITEM }], (server) =>
    server.setError('GET /me/valuation', 500, 'internal_error'),
  );

  expect(await screen.findByText("Couldn't load – retry")).toBeOnTheScreen();
  expect(await screen.findByText('1,254')).toBeOnTheScreen();
});

it('does not claim that the copies have no value when the values fail to load', async () => {
  await renderInsights([{ item: ITEM }], (server) =>
    server.setError('GET /me/valuation', 500, 'internal_error'),
  );

  await screen.findByText('Values are missing for now');

  expect(screen.queryByText(/None of your copies has a value/)).not.toBeOnTheScreen();
});

it('has an empty state', async () => {
  await renderInsights([], (server) => server.setResponse('GET /me/valuation', buildValuation()));

  expect(await screen.findByText('No insights yet')).toBeOnTheScreen();
});
