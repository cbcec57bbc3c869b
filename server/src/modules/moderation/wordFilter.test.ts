import { describe, expect, it } from 'vitest';

import { hasObjectionableWords } from './wordFilter';

describe('hasObjectionableWords', () => {
  it.each(['A fucking big crane', 'SHIT', 'Cockpit made of sh1t'])('flags %j', (text) => {
    expect(hasObjectionableWords(text)).toBe(true);
  });

  it.each([
    'X-wing with an opening Cockpit',
    'Two cockpits',
    'Peacock assembly',
    'Moby Dick',
    'Ann Cummings',
    'Tom Dickson',
    'Scunthorpe station',
    'Wankel engine',
    'Shiitake cottage',
    'Classic Space 🚀',
  ])('allows the harmless text %j', (text) => {
    expect(hasObjectionableWords(text)).toBe(false);
  });

  it.each(['Alternate build of 4455', 'Bridge over the A55', 'Part 455a'])(
    'allows the number in %j',
    (text) => {
      expect(hasObjectionableWords(text)).toBe(false);
    },
  );
});
