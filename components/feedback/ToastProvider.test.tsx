import { act, render, screen, fireEvent } from '@testing-library/react-native';

import { Button } from '@/components/primitives/Button';

import type { ToastOptions } from './Toast';
import { ToastProvider, useToast } from './ToastProvider';

function ToastTrigger({ options }: { options: ToastOptions }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(options: ToastOptions) {
  render(<ToastTrigger options={options} />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a toast after its timeout', () => {
  renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3500));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('runs the action and hides the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
