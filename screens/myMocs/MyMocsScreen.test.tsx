import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';
import { saveMoc } from '@/redux/sync/saveRecords';

import { MyMocsScreen } from './MyMocsScreen';

function renderOffline(...drafts) {
  return renderScreen(<MyMocsScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => server.setReachable(false),
    prepareStore: (store) => Promise.all(drafts.map((draft) => store.dispatch(saveMoc(draft)))),
  });
}

it('sends a guest to sign in before a new MOC', async () => {
  const app = await renderScreen(<MyMocsScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'New MOC' }));

  expect(app.getUrl()).toBe('/sign-in');
});

it('says that there are no MOCs yet', async () => {
  await renderScreen(<MyMocsScreen />, { isSignedIn: true });

  expect(await screen.findByText('No MOCs yet')).toBeOnTheScreen();
});

it('does not claim an empty account when the first sync fails', async () => {
  await renderOffline();

  expect(await screen.findByText("Couldn't load – retry")).toBeOnTheScreen();
});

it('counts published and private MOCs', async () => {
  await renderOffline({ title: 'A' }, { title: 'B' }, { title: 'C', visibility: 'published' });

  expect(await screen.findByText('1 published · 2 private')).toBeOnTheScreen();
});

it('says that a MOC published offline has not reached the gallery', async () => {
  await renderOffline({ title: 'Crane', visibility: 'published' });

  expect(await screen.findByText(/has not reached the gallery yet/)).toBeOnTheScreen();
});

it('clears the pending mark after reconnecting', async () => {
  const app = await renderOffline({ title: 'Crane' });
  await screen.findByText('Pending');

  await app.setOnline(false);
  await app.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
});

it('opens the editor of a MOC', async () => {
  const app = await renderOffline({ id: 'crane', title: 'Crane' });

  await userEvent.press(await screen.findByText('Crane'));

  expect(app.getUrl()).toBe('/my-mocs/crane');
});
