import { z } from 'zod';

import { createFormValidator } from './formValidation';

const validateForm = createFormValidator(
  z.object({
    name: z.string().min(1, 'Enter a name').min(2, 'Too short'),
    parts: z.array(z.object({ quantity: z.number().min(1, 'At least 1') })),
  }),
);

it('returns no errors for valid values', () => {
  expect(validateForm({ name: 'Maya', parts: [] })).toEqual({});
});

it('keeps the first issue of a field', () => {
  expect(validateForm({ name: '', parts: [] })).toEqual({ name: 'Enter a name' });
});

it('nests an error under the path of its field', () => {
  const errors = validateForm({ name: 'Maya', parts: [{ quantity: 0 }] });

  expect(errors).toEqual({ parts: [{ quantity: 'At least 1' }] });
});
