import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/primitives/Button';
import { DiscardChangesSheet } from '@/components/sheets/DiscardChangesSheet';
import { renderScreen } from '@/dev/testing/renderApp';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function GuardedForm({ isDirty }: { isDirty: boolean }) {
  const { allowLeaving, discardSheetProps } = useUnsavedChangesGuard(isDirty);
  return (
    <>
      <Button label="Save" onPress={allowLeaving} />
      <DiscardChangesSheet {...discardSheetProps} />
    </>
  );
}

function leaveScreen() {
  return act(async () => router.replace('/other'));
}

it('leaves an unchanged form at once', async () => {
  const app = await renderScreen(<GuardedForm isDirty={false} />);

  await leaveScreen();

  expect(app.getUrl()).toBe('/other');
});

it('stays on a changed form when the user keeps editing', async () => {
  const app = await renderScreen(<GuardedForm isDirty />);
  await leaveScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(app.getUrl()).toBe('/');
});

it('leaves a changed form when the user discards the changes', async () => {
  const app = await renderScreen(<GuardedForm isDirty />);
  await leaveScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(app.getUrl()).toBe('/other');
});

it('leaves a changed form without asking after allowLeaving', async () => {
  const app = await renderScreen(<GuardedForm isDirty />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await leaveScreen();

  expect(app.getUrl()).toBe('/other');
});
