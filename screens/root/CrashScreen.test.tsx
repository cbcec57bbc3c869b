import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/dev/testing/renderApp';

async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = { error: new Error('render failed') };
  function FailingScreen() {
    if (failure.error) {
      throw failure.error;
    }
    return <Text>Recovered</Text>;
  }
  return { ...(await renderScreen(<FailingScreen />)), failure };
}

it('reports a render error', async () => {
  const { services, failure } = await renderFailingScreen();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(failure.error);
});

it('restarts after a render error', async () => {
  const { failure } = await renderFailingScreen();
  failure.error = null;

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
