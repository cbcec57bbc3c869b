import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';

it('leads from an unknown link to the catalogue', async () => {
  const app = await renderApp('/no/such/route');

  await userEvent.press(await screen.findByRole('button', { name: 'Open the catalogue' }));

  expect(app.getUrl()).toBe('/');
});
