import { scrubCrashEvent } from './scrubCrashEvent';

it.each([
  ['an email', 'no account for maya@example.com', 'no account for [redacted]'],
  ['a token', 'header Bearer abc.def refused', 'header [redacted] refused'],
  ['a photo', 'cannot read file:///photos/safe.jpg', 'cannot read [redacted]'],
  ['quoted input', 'invalid JSON "{"notes":"in the attic"}"', 'invalid JSON [redacted]'],
])('redacts %s in an error message', (_name, value, expectedValue) => {
  const event = scrubCrashEvent({ exception: { values: [{ value }] } });

  expect(event.exception.values[0].value).toBe(expectedValue);
});

it('keeps only the id of the user', () => {
  const event = scrubCrashEvent({
    user: { id: '1', email: 'maya@example.com', ip_address: '::1' },
  });

  expect(event.user).toEqual({ id: '1' });
});
