import { screen, userEvent } from '@testing-library/react-native';

import { buildCatalogItem, buildCatalogPage } from '@/dev/testing/buildCatalogItem';
import { buildItem } from '@/dev/testing/buildItem';
import { renderScreen } from '@/dev/testing/renderApp';

import { ColorPickerSheet } from './ColorPickerSheet';
import { ItemPickerSheet } from './ItemPickerSheet';

describe('ItemPickerSheet', () => {
  it('searches the given type and reports the chosen item', async () => {
    const brick = buildItem({ type: 'part', number: '3001', name: 'Brick 2 x 4' });
    const onSelect = jest.fn();
    await renderScreen(
      <ItemPickerSheet
        isOpen
        title="Add a part"
        type="part"
        onClose={jest.fn()}
        onSelect={onSelect}
      />,
      {
        prepare: ({ server }) =>
          server.setHandler('GET /catalog', (context) =>
            context.json(buildCatalogPage(context.req.query('type') === 'part' ? [brick] : [])),
          ),
      },
    );

    await userEvent.press(await screen.findByText('Brick 2 x 4'));

    expect(onSelect).toHaveBeenCalledWith(brick);
  });
});

describe('ColorPickerSheet', () => {
  const colors = [
    { id: 0, name: 'Black', rgb: '05131D', isTransparent: false },
    { id: 71, name: 'Light Bluish Gray', rgb: 'A0A5A9', isTransparent: false },
    { id: 4, name: 'Red', rgb: 'C91A09', isTransparent: false },
  ];
  const part = buildCatalogItem({ type: 'part', colorVariants: [{ colorId: 4, imageUrl: null }] });

  async function renderPicker() {
    const onSelect = jest.fn();
    await renderScreen(
      <ColorPickerSheet
        isOpen
        itemId={part.id}
        value={null}
        onClose={jest.fn()}
        onSelect={onSelect}
      />,
      {
        prepare({ server }) {
          server.setResponse('GET /colors', { items: colors });
          server.setResponse(`GET /catalog/${part.id}`, part);
        },
      },
    );
    await screen.findByText('Known for this part');
    return onSelect;
  }

  it('reports black, whose id is 0', async () => {
    const onSelect = await renderPicker();

    await userEvent.press(screen.getByRole('radio', { name: 'Black' }));

    expect(onSelect).toHaveBeenCalledWith(0);
  });

  it('finds a gray by the spelling "grey"', async () => {
    await renderPicker();

    await userEvent.paste(screen.getByRole('searchbox'), 'grey');

    expect(screen.getByRole('radio')).toHaveTextContent('Light Bluish Gray');
  });
});
