import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Stepper } from './Stepper';

function renderStepper(value: number) {
  const onChange = jest.fn();
  render(<Stepper label="Quantity" value={value} maximum={99} onChange={onChange} />);
  return onChange;
}

it('increases the value by one', async () => {
  const onChange = renderStepper(5);

  await userEvent.press(screen.getByRole('button', { name: 'Increase Quantity' }));

  expect(onChange).toHaveBeenCalledWith(6);
});

it('disables decreasing at the minimum', () => {
  renderStepper(1);

  expect(screen.getByRole('button', { name: 'Decrease Quantity' })).toBeDisabled();
});

it('limits a typed value to the maximum', () => {
  const onChange = renderStepper(5);

  fireEvent.changeText(screen.getByLabelText('Quantity'), '500');

  expect(onChange).toHaveBeenCalledWith(99);
});

it('restores the value when the input is left empty', async () => {
  renderStepper(5);

  await userEvent.clear(screen.getByLabelText('Quantity'));

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
});
