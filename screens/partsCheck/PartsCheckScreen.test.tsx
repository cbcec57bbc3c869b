import { screen, userEvent } from '@testing-library/react-native';

import { buildContentRow } from '@/dev/testing/buildCatalogItem';
import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { renderCopyRoute } from '@/dev/testing/renderCopyRoute';

const BRICK = buildItem({ type: 'part', number: '3001', name: 'Brick' });
const PLATE = buildItem({ type: 'part', number: '3023', name: 'Plate' });
const CONTENTS = [
  buildContentRow(BRICK, { colorId: 4, quantity: 4 }),
  buildContentRow(PLATE, { colorId: 1, quantity: 6 }),
  buildContentRow(PLATE, { colorId: 1, quantity: 1, isSpare: true }),
];

async function openPartsCheck(fields = {}, contents = CONTENTS) {
  const copy = buildCopy(fields);
  const app = await renderCopyRoute(`/copies/${copy.id}/parts-check`, [copy], contents);
  return { getCopy: () => app.findCopy(copy.id) };
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

it('counts progress in pieces, without spares', async () => {
  await openPartsCheck();

  await pressControl('checkbox', 'Have all Red Brick');

  expect(screen.getByText('4 of 10 pieces checked')).toBeOnTheScreen();
});

it('filters by color', async () => {
  await openPartsCheck();

  await pressControl('button', 'Blue');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Have all Blue Plate');
});

it('hides checked parts under "To check"', async () => {
  await openPartsCheck();
  await pressControl('checkbox', 'Have all Red Brick');

  await pressControl('radio', 'To check');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Have all Blue Plate');
});

it('makes the copy complete once its last missing part is found', async () => {
  const missingParts = [{ itemId: BRICK.id, colorId: 4, quantity: 1 }];
  const { getCopy } = await openPartsCheck({ completeness: 'incomplete', missingParts });

  await pressControl('checkbox', 'Have all Red Brick');
  await pressControl('button', 'Finish check');

  await screen.findByText('Every piece is there');
  expect(getCopy()).toMatchObject({ completeness: 'complete', missingParts: [] });
});

it('records the unchecked parts as missing when told to', async () => {
  const { getCopy } = await openPartsCheck();
  await pressControl('checkbox', 'Have all Red Brick');

  await pressControl('button', 'Finish check');
  await pressControl('button', /The rest are missing/);

  await screen.findByText('6 pieces added to Missing parts');
  expect(getCopy()).toMatchObject({
    completeness: 'incomplete',
    missingParts: [{ itemId: PLATE.id, colorId: 1, quantity: 6 }],
  });
});

it('explains that a sealed copy is not checked', async () => {
  await openPartsCheck({ sealed: true });

  expect(await screen.findByText('This copy is sealed')).toBeOnTheScreen();
});

it('explains a set without contents', async () => {
  await openPartsCheck({}, []);

  expect(await screen.findByText('No contents listed')).toBeOnTheScreen();
});
