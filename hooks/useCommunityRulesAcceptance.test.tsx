import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/primitives/Button';
import { CommunityRulesSheet } from '@/components/sheets/CommunityRulesSheet';
import { renderScreen } from '@/dev/testing/renderApp';

import { useCommunityRulesAcceptance } from './useCommunityRulesAcceptance';

function PublishButton({ onPublish }: { onPublish: () => void }) {
  const { requireAcceptedRules, rulesSheetProps } = useCommunityRulesAcceptance();
  return (
    <>
      <Button label="Publish" onPress={() => requireAcceptedRules(onPublish)} />
      <CommunityRulesSheet {...rulesSheetProps} />
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function startPublishing() {
  const onPublish = jest.fn();
  const app = await renderScreen(<PublishButton onPublish={onPublish} />, { isSignedIn: true });
  await pressButton('Publish');
  return { ...app, onPublish };
}

it('does not publish when the sheet is closed', async () => {
  const { onPublish } = await startPublishing();

  await pressButton('Close');

  expect(onPublish).not.toHaveBeenCalled();
});

it('tells the server of the acceptance', async () => {
  const { server } = await startPublishing();

  await pressButton('Accept the rules');

  await waitFor(() =>
    expect(server.requests.map(({ route }) => route)).toContain('PUT /me/rules-acceptance'),
  );
});

it('publishes after acceptance and does not ask again, also offline', async () => {
  const { onPublish, setOnline } = await startPublishing();
  await setOnline(false);
  await pressButton('Accept the rules');

  await pressButton('Publish');

  expect(onPublish).toHaveBeenCalledTimes(2);
});
