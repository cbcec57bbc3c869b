import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { buildPickedPhoto } from '@/dev/testing/buildPickedPhoto';
import { renderScreen } from '@/dev/testing/renderApp';
import { buildPhotoChanges } from '@/dev/testing/sync/startSyncDevice';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import { selectMocs } from '@/redux/selectors/records';
import { endSession } from '@/redux/session/sessionThunks';
import { MOC_DEFAULTS } from '@/redux/sync/recordDefinitions';
import { saveMoc } from '@/redux/sync/saveRecords';

import { MocEditorScreen } from './MocEditorScreen';

const MOC_ID = 'moc-1';
const TAKEDOWN_TIME = '2026-03-04T12:00:00.000Z';
const COLORS = [
  { id: 4, name: 'Red', rgb: 'C91A09', isTransparent: false },
  { id: 14, name: 'Yellow', rgb: 'F2CD37', isTransparent: false },
];
const brick = buildItem({ type: 'part', number: '3001', name: 'Brick 2 x 4' });
const buildPart = (colorId, quantity, item = brick) => ({
  item,
  partItemId: item.id,
  colorId,
  quantity,
});

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const pressSwitch = async () => userEvent.press(await screen.findByRole('switch'));
const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
}

beforeEach(() => setWindowWidth(390));

/** Pushes fail, so that the store keeps exactly what the editor saved. */
async function renderEditor(draft?, { hasPhoto = false } = {}) {
  let addedFiles;
  const app = await renderScreen(<MocEditorScreen mocId={draft && MOC_ID} />, {
    isSignedIn: true,
    prepare: ({ server, services }) => {
      server.setError('PUT /mocs', 503, 'service_unavailable');
      server.setResponse('GET /colors', { items: COLORS });
      server.setResponse('GET /catalog', { items: [brick], nextCursor: null, totalCount: 1 });
      addedFiles = hasPhoto ? [{ ...buildPickedPhoto(services), id: 'photo-1' }] : [];
    },
    prepareStore: (store) =>
      draft &&
      store.dispatch(
        saveMoc(
          { id: MOC_ID, title: 'Crane', ...draft },
          { fileChanges: buildPhotoChanges({ addedFiles }) },
        ),
      ),
  });
  const getMocs = () => selectMocs(app.store.getState());
  async function submitForm() {
    await pressButton('Save');
    await screen.findByText(/^(MOC saved|Saved\.)/);
    return getMocs()[0];
  }
  return { ...app, getMocs, submitForm };
}

describe('saving', () => {
  it('creates a private MOC with the text as typed', async () => {
    const { submitForm } = await renderEditor();

    await typeInto('Title', " <script>'; --%_ ");
    await typeInto('Description', 'A crane 🏗️');

    expect(await submitForm()).toMatchObject({
      title: "<script>'; --%_",
      description: 'A crane 🏗️',
      visibility: 'private',
    });
  });

  it.each([
    ['   ', 'Give your MOC a title.'],
    ['x'.repeat(81), 'Use at most 80 characters.'],
  ])('refuses the title "%s"', async (title, expectedError) => {
    const { getMocs } = await renderEditor();

    await typeInto('Title', title);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(getMocs()).toEqual([]);
  });

  it('keeps the form open when the write fails', async () => {
    const { services } = await renderEditor();
    await typeInto('Title', 'Crane');
    services.keyValueStorage.multiSet = () => Promise.reject(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crane');
  });

  it('keeps typed text when the session expires', async () => {
    const { store } = await renderEditor({});
    await typeInto('Description', 'Half written');

    await act(() => store.dispatch(endSession('expired')));

    expect(screen.getByLabelText('Description', { hidden: true })).toHaveDisplayValue(
      'Half written',
    );
  });

  it('queues a PDF as instructions', async () => {
    const { store, services, submitForm } = await renderEditor({});
    const pdf = { ...buildPickedPhoto(services, '%PDF'), mimeType: 'application/pdf' };
    services.documentPicker.pickDocuments.mockResolvedValueOnce([pdf]);

    await pressButton('Add a PDF or images');
    await pressButton(/Choose a PDF/);
    await screen.findByText('1/100');
    await submitForm();

    expect(selectRecordFiles(store.getState(), 'moc', MOC_ID, 'instruction')).toMatchObject([
      { kind: 'pdf', status: 'pending' },
    ]);
  });

  it('deletes the MOC after confirmation', async () => {
    const { getMocs } = await renderEditor({});

    await pressButton('Delete');
    const sheet = await screen.findByLabelText('Delete this MOC?');
    await userEvent.press(within(sheet).getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(getMocs()).toEqual([]));
  });
});

describe('publishing', () => {
  it('is blocked without a photo', async () => {
    await renderEditor({});

    await pressSwitch();

    expect(screen.getByText('Add at least one photo to publish.')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('asks to accept the community rules first', async () => {
    const { submitForm } = await renderEditor({}, { hasPhoto: true });

    await pressSwitch();
    await pressButton(/agree|accept/i);

    expect(await submitForm()).toMatchObject({ visibility: 'published' });
  });

  it("refuses to save after a published MOC's last photo is removed", async () => {
    await renderEditor({ visibility: 'published' }, { hasPhoto: true });

    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(await screen.findByText('Add a photo, or turn publishing off.')).toBeOnTheScreen();
  });

  it('is disabled, with the reason, for a MOC that was taken down', async () => {
    const moc = { ...MOC_DEFAULTS, id: MOC_ID, title: 'Crane', updatedAt: TAKEDOWN_TIME };
    await renderScreen(<MocEditorScreen mocId={MOC_ID} />, {
      isSignedIn: true,
      prepare: ({ server }) =>
        server.setResponse('GET /mocs', {
          records: [{ ...moc, deletedAt: null, takenDownAt: TAKEDOWN_TIME }],
          cursor: '1',
          hasMore: false,
          serverTime: new Date(),
        }),
    });

    expect(await screen.findByText(/^Taken down on/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('is not restored by a form that was open while the MOC was unpublished', async () => {
    const { store, submitForm } = await renderEditor(
      { visibility: 'published' },
      { hasPhoto: true },
    );
    await typeInto('Description', 'Edited');

    await act(() => store.dispatch(saveMoc({ id: MOC_ID, title: 'Crane', visibility: 'private' })));

    expect(await submitForm()).toMatchObject({ description: 'Edited', visibility: 'private' });
  });
});

describe('the parts list', () => {
  it('merges an added part into the row of the same part and colour', async () => {
    const { submitForm } = await renderEditor({ parts: [buildPart(4, 2)] });

    await pressButton('Add part');
    await userEvent.press(
      await within(await screen.findByLabelText('Choose a part')).findByText(brick.name),
    );
    await userEvent.press(await screen.findByRole('radio', { name: 'Red' }));
    await typeInto('Quantity', '5');
    await pressButton('Add to list');

    expect((await submitForm()).parts).toEqual([buildPart(4, 7)]);
  });

  it('merges two rows when one takes the colour of the other', async () => {
    const { submitForm } = await renderEditor({ parts: [buildPart(4, 2), buildPart(14, 3)] });

    await userEvent.press(await screen.findByText('Yellow · 3001'));
    await pressButton('Colour: Yellow');
    await userEvent.press(await screen.findByRole('radio', { name: 'Red' }));
    await pressButton('Update');

    expect((await submitForm()).parts).toEqual([buildPart(4, 5)]);
  });

  it('says how many parts a merge leaves out at the quantity limit', async () => {
    await renderEditor({ parts: [buildPart(4, 9999), buildPart(14, 3)] });

    await userEvent.press(await screen.findByText('Yellow · 3001'));
    await pressButton('Colour: Yellow');
    await userEvent.press(await screen.findByRole('radio', { name: 'Red' }));
    await pressButton('Update');

    expect(await screen.findByText(/^3 parts left out/)).toBeOnTheScreen();
  });

  it('changes a quantity in place', async () => {
    const { submitForm } = await renderEditor({ parts: [buildPart(4, 2)] });

    await pressButton('Increase quantity of Brick 2 x 4 · Red');

    expect((await submitForm()).parts).toEqual([buildPart(4, 3)]);
  });

  it('shows a quantity as text on a narrow screen', async () => {
    setWindowWidth(360);

    await renderEditor({ parts: [buildPart(4, 2)] });

    expect(await screen.findByText('×2')).toBeOnTheScreen();
  });

  it('removes a row', async () => {
    const { submitForm } = await renderEditor({ parts: [buildPart(4, 2)] });

    await userEvent.press(await screen.findByText('Red · 3001'));
    await pressButton('Remove');

    expect((await submitForm()).parts).toEqual([]);
  });

  it('renders only the visible rows of 3,000, and finds the last by search', async () => {
    const parts = Array.from({ length: 3000 }, (_, index) =>
      buildPart(4, 1, buildItem({ type: 'part', number: `p${index}`, name: `Tile ${index}` })),
    );
    await renderEditor({ parts });

    await pressButton(/See the whole list/);
    expect((await screen.findAllByText(/^Tile \d+$/)).length).toBeLessThan(50);
    fireEvent.changeText(screen.getByRole('searchbox'), 'tile 2999');

    expect(await screen.findByText('Tile 2999')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('explains why a MOC that has not synced cannot be viewed', async () => {
    await renderEditor({});

    await pressButton('View MOC');

    expect(await screen.findByText('You can view this MOC once it has synced.')).toBeOnTheScreen();
  });

  it('opens My MOCs after a deletion', async () => {
    const { getUrl } = await renderEditor({});

    await pressButton('Delete');
    await userEvent.press(
      within(await screen.findByLabelText('Delete this MOC?')).getByRole('button', {
        name: 'Delete',
      }),
    );

    await waitFor(() => expect(getUrl()).toBe('/mocs'));
  });
});
