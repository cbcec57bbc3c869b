import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { renderCopyRoute } from '@/dev/testing/renderCopyRoute';
import { deleteCopies, saveCopies } from '@/redux/sync/saveRecords';

async function openEditor(fields = {}) {
  const copy = buildCopy(fields);
  const app = await renderCopyRoute(`/copies/${copy.id}`, [copy]);
  await screen.findByRole('button', { name: 'Save' });
  return { ...app, copy, getCopy: () => app.findCopy(copy.id) };
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function saveChanges() {
  await pressControl('button', 'Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

describe('the form', () => {
  it('shows a condition that was never recorded as "Not recorded"', async () => {
    await openEditor();

    expect(screen.getAllByText('Not recorded')).toHaveLength(5);
  });

  it('leaves untouched conditions null', async () => {
    const app = await openEditor();

    await pressControl('switch', 'Yellowing');
    await saveChanges();

    expect(app.getCopy()).toMatchObject({
      yellowing: true,
      wearGrade: null,
      boxCondition: null,
      instructionsPresent: null,
    });
  });

  it('applies the sealed rule on saving', async () => {
    const app = await openEditor({
      wearGrade: 4,
      stickersApplied: true,
      completeness: 'incomplete',
    });

    await pressControl('switch', 'Sealed');
    await saveChanges();

    expect(app.getCopy()).toMatchObject({
      completeness: 'complete',
      wearGrade: null,
      stickersApplied: null,
    });
  });

  it('clears the missing parts of a copy that is marked complete', async () => {
    const missingParts = [{ itemId: 'brick', colorId: 4, quantity: 1 }];
    const app = await openEditor({ completeness: 'incomplete', missingParts });

    await pressControl('radio', 'Complete');
    await saveChanges();

    expect(app.getCopy().missingParts).toEqual([]);
  });

  it.each([
    ['12,99', '12.99'],
    ['0', '0.00'],
  ])('stores the price "%s" with the display currency', async (text, purchasePrice) => {
    const app = await openEditor();

    await typeText('Purchase price', text);
    await saveChanges();

    expect(app.getCopy()).toMatchObject({ purchasePrice, purchaseCurrency: 'USD' });
  });

  it.each([
    ['Purchase price', 'cheap', 'Enter a price such as 12.99'],
    ['Notes', 'x'.repeat(2001), 'Use at most 2,000 characters'],
  ])('shows the error of an invalid %s', async (label, text, expectedMessage) => {
    await openEditor();

    await typeText(label, text);
    await pressControl('button', 'Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names an invalid field, which may be out of view', async () => {
    await openEditor();

    await typeText('Purchase price', 'cheap');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Not saved. Check “Purchase price”')).toBeOnTheScreen();
  });

  it.each([
    ['minifig', ['Sealed', 'Yellowing', 'Keep built']],
    ['part', ['Sealed', 'Yellowing']],
  ])('leaves out the switches that do not apply to a %s', async (type, expectedLabels) => {
    await openEditor({ item: buildItem({ type }) });

    expect(
      screen.getAllByRole('switch').map((element) => element.props.accessibilityLabel),
    ).toEqual(expectedLabels);
  });
});

describe('keeping what was typed', () => {
  it('asks before closing with unsaved changes', async () => {
    await openEditor();

    await typeText('Notes', 'Unsaved');
    await pressControl('button', 'Close');

    expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  });

  it('keeps the form open when the device cannot store the copy', async () => {
    const app = await openEditor();
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await typeText('Notes', 'Unsaved');
    await pressControl('button', 'Save');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  it('merges an edit with a change that arrived while the editor was open', async () => {
    const app = await openEditor();
    await typeText('Notes', 'Typed here');

    await act(() => app.store.dispatch(saveCopies([{ ...app.copy, location: 'Loft' }])));
    await saveChanges();

    expect(app.getCopy()).toMatchObject({ notes: 'Typed here', location: 'Loft' });
  });

  it('restores a copy that was deleted while the editor was open', async () => {
    const app = await openEditor();
    await typeText('Notes', 'Typed here');

    await act(() => app.store.dispatch(deleteCopies([app.copy.id])));
    await saveChanges();

    expect(app.getCopy().notes).toBe('Typed here');
  });
});

describe('selling', () => {
  async function confirmSale() {
    await userEvent.press(screen.getAllByRole('button', { name: 'Mark as sold' }).at(-1));
  }

  it('does not share the price by default', async () => {
    const app = await openEditor();

    await pressControl('button', 'Mark as sold');
    await typeText('Sale price', '80');
    await confirmSale();

    await screen.findByText('Moved to Sold');
    expect(app.getCopy()).toMatchObject({
      soldAt: expect.any(String),
      salePrice: '80.00',
      isSaleShared: false,
    });
  });

  it('needs a price', async () => {
    await openEditor();

    await pressControl('button', 'Mark as sold');
    await confirmSale();

    expect(await screen.findByText(/Enter the price/)).toBeOnTheScreen();
  });

  it('cannot share the price of an incomplete copy', async () => {
    await openEditor({ completeness: 'incomplete' });

    await pressControl('button', 'Mark as sold');

    expect(
      await screen.findByRole('switch', { name: 'Share this price anonymously' }),
    ).toBeDisabled();
  });

  it('saves unsaved edits first', async () => {
    const app = await openEditor();
    await typeText('Notes', 'Sold at the fair');

    await pressControl('button', 'Mark as sold');

    await screen.findByLabelText('Sale price');
    expect(app.getCopy().notes).toBe('Sold at the fair');
  });

  it('rejoins a lot when the sale of part of it is undone', async () => {
    const app = await openEditor({
      item: buildItem({ type: 'part' }),
      quantity: 10,
      purchasePrice: '5.00',
      purchaseCurrency: 'USD',
    });
    await pressControl('button', 'Mark as sold');
    await typeText('Pieces sold', '4');
    await typeText('Sale price', '3');
    await confirmSale();

    await pressControl('button', 'Undo');

    await waitFor(() =>
      expect(app.listCopies()).toMatchObject([
        { quantity: 10, purchasePrice: '5.00', soldAt: null },
      ]),
    );
  });
});

it('explains a copy that does not exist', async () => {
  await renderCopyRoute('/copies/unknown', []);

  expect(await screen.findByText("This copy isn't in your collection")).toBeOnTheScreen();
});
