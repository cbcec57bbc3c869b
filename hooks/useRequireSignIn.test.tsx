import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/primitives/Button';
import { renderScreen } from '@/dev/testing/renderApp';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

function WriteButton({ onWrite }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Write" onPress={() => requireSignIn(onWrite)} />;
}

it("runs a signed-in user's action at once", async () => {
  const onWrite = jest.fn();
  await renderScreen(<WriteButton onWrite={onWrite} />, { isSignedIn: true });

  await userEvent.press(screen.getByRole('button', { name: 'Write' }));

  expect(onWrite).toHaveBeenCalledTimes(1);
});

it("opens the sign-in prompt instead of running a guest's action", async () => {
  const onWrite = jest.fn();
  const app = await renderScreen(<WriteButton onWrite={onWrite} />);

  await userEvent.press(screen.getByRole('button', { name: 'Write' }));

  expect(app.getUrl()).toBe('/sign-in');
  expect(onWrite).not.toHaveBeenCalled();
});
