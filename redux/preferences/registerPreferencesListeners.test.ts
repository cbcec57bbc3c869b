import { getLocales } from 'expo-localization';

import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { writePreferences } from '@/lib/storage/preferencesStorage';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import { preferencesChanged, selectAppearance } from '@/redux/slices/preferencesSlice';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function startAppWithDeviceCurrency(currencyCode) {
  getLocales.mockReturnValue([{ currencyCode }]);
  const { store } = await startTestApp({
    prepare: ({ server }) =>
      server.setResponse('GET /currencies', { displayCurrencies: ['USD', 'DKK', 'EUR'] }),
  });
  await store.dispatch(studshelfApi.endpoints.listCurrencies.initiate());
  return store;
}

it("defaults to the device's currency when the server has it", async () => {
  const store = await startAppWithDeviceCurrency('DKK');

  expect(selectDisplayCurrency(store.getState())).toBe('DKK');
});

it("defaults to USD when the server lacks the device's currency", async () => {
  const store = await startAppWithDeviceCurrency('BRL');

  expect(selectDisplayCurrency(store.getState())).toBe('USD');
});

it("prefers a chosen currency to the device's", async () => {
  const store = await startAppWithDeviceCurrency('DKK');

  store.dispatch(preferencesChanged({ chosenCurrency: 'EUR' }));

  expect(selectDisplayCurrency(store.getState())).toBe('EUR');
});

it('restores a preference after a restart', async () => {
  const { services, store } = await startTestApp();
  store.dispatch(preferencesChanged({ appearance: 'dark' }));

  const restartedStore = await launchStore(services);

  expect(selectAppearance(restartedStore.getState())).toBe('dark');
});

it('applies a stored appearance to native controls at launch', async () => {
  const { services } = await startTestApp({
    prepare: ({ services }) => writePreferences(services.keyValueStorage, { appearance: 'dark' }),
  });

  expect(services.nativeAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
});
