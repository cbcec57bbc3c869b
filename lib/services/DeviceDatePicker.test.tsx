import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2026, 0, 31);

function buildProps() {
  return { value: new Date(2026, 0, 1), onSelect: jest.fn(), onDismiss: jest.fn() };
}

function getChangeHandler() {
  return DateTimePicker.mock.lastCall[0].onChange;
}

it('reports the chosen date', () => {
  const props = buildProps();
  render(<DeviceDatePicker {...props} />);

  getChangeHandler()({ type: 'set' }, DATE);

  expect(props.onSelect).toHaveBeenCalledWith(DATE);
});

it('reports a dismissal without choosing the date that comes with it', () => {
  const props = buildProps();
  render(<DeviceDatePicker {...props} />);

  getChangeHandler()({ type: 'dismissed' }, DATE);

  expect(props.onDismiss).toHaveBeenCalled();
  expect(props.onSelect).not.toHaveBeenCalled();
});

it('keeps its change handler when the parent renders again', () => {
  render(<DeviceDatePicker {...buildProps()} />);
  const firstHandler = getChangeHandler();

  screen.rerender(<DeviceDatePicker {...buildProps()} />);

  expect(getChangeHandler()).toBe(firstHandler);
});

it('ignores the time of day in its value', () => {
  render(<DeviceDatePicker {...buildProps()} value={new Date(2026, 0, 31, 14, 30)} />);

  expect(DateTimePicker.mock.lastCall[0].value).toEqual(DATE);
});
