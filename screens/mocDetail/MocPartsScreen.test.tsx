import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { buildMocDetail } from '@/dev/testing/buildMocDetail';
import { renderScreen } from '@/dev/testing/renderApp';

import { MocPartsScreen } from './MocPartsScreen';

function buildPart(name: string) {
  const item = buildItem({ type: 'part', name });
  return { item, partItemId: item.id, colorId: 4, quantity: 1 };
}

it('filters the parts by search', async () => {
  const moc = buildMocDetail({ parts: [buildPart('Brick 1 x 4'), buildPart('Plate 2 x 2')] });
  await renderScreen(<MocPartsScreen mocId={moc.id} />, {
    prepare: ({ server }) => server.setResponse(`GET /mocs/${moc.id}`, moc),
  });

  fireEvent.changeText(await screen.findByRole('searchbox'), 'plate');

  await waitFor(() => expect(screen.queryByText('Brick 1 x 4')).toBeNull());
  expect(await screen.findByText('Plate 2 x 2')).toBeOnTheScreen();
});
