import { screen, userEvent } from '@testing-library/react-native';

import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { renderApp } from '@/dev/testing/renderApp';
import { renderCopyRoute } from '@/dev/testing/renderCopyRoute';

const BRICK = buildItem({ type: 'part', number: '3001', name: 'Brick' });

function buildIncompleteCopy(quantity: number, fields = {}) {
  return buildCopy({
    completeness: 'incomplete',
    missingParts: [{ itemId: BRICK.id, colorId: 4, quantity }],
    missingPartItems: [BRICK],
    ...fields,
  });
}

it('adds up a part that several copies lack', async () => {
  await renderCopyRoute('/missing-parts', [buildIncompleteCopy(2), buildIncompleteCopy(3)]);

  await userEvent.press(await screen.findByRole('radio', { name: 'By part' }));

  expect(await screen.findByText('×5')).toBeOnTheScreen();
});

it('leaves out sold copies', async () => {
  await renderCopyRoute('/missing-parts', [buildIncompleteCopy(2, { soldAt: '2026-01-05' })]);

  expect(await screen.findByText('No missing parts')).toBeOnTheScreen();
});

it('invites a guest to sign in', async () => {
  await renderApp('/missing-parts');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
