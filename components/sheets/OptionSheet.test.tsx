import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { renderScreen } from '@/dev/testing/renderApp';
import { useDisclosure } from '@/hooks/useDisclosure';

import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'year', label: 'Year' },
];

function SortControl({ onChange }: { onChange: (value: string) => void }) {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <Button label="Sort" onPress={open} />
      <OptionSheet
        title="Sort by"
        options={OPTIONS}
        value="name"
        onChange={onChange}
        isOpen={isOpen}
        onClose={close}
      />
    </>
  );
}

async function openSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Sort' }));
  await screen.findByRole('heading', { name: 'Sort by' });
}

afterEach(() => jest.restoreAllMocks());

it('reports the chosen option', async () => {
  const onChange = jest.fn();
  await renderScreen(<SortControl onChange={onChange} />);
  await openSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Year' }));

  expect(onChange).toHaveBeenCalledWith('year');
});

it('opens again after it was closed', async () => {
  await renderScreen(<SortControl onChange={jest.fn()} />);
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await openSheet();

  expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
});

it("closes on Android's back button", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(<SortControl onChange={jest.fn()} />);
  jest.replaceProperty(Platform, 'OS', 'android');
  await openSheet();

  await act(async () => addBackListener.mock.lastCall?.[1]());

  expect(screen.queryByRole('heading', { name: 'Sort by' })).toBeNull();
});

it('hides the screen from TalkBack while it is open', async () => {
  await renderScreen(<SortControl onChange={jest.fn()} />);
  const getHiddenViews = () =>
    screen.UNSAFE_queryAllByProps({
      importantForAccessibility: 'no-hide-descendants',
      collapsable: false,
    });

  await openSheet();
  expect(getHiddenViews()).not.toHaveLength(0);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(getHiddenViews()).toHaveLength(0);
});
