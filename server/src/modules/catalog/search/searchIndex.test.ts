import { describe, expect, it } from 'vitest';

import { SearchIndex } from './searchIndex';

function buildDocument(
  type,
  number,
  name,
  { subthemes = null, appearanceCount = 0, ...fields } = {},
) {
  const item = {
    id: `${type}:${number}`,
    type,
    number,
    name,
    theme: null,
    year: 2020,
    pieces: 100,
  };
  return { item: { ...item, ...fields }, subthemes, appearanceCount };
}

const index = await SearchIndex.build([
  buildDocument('set', '5001-1', 'Falcon Poster', { theme: 'Gear', pieces: 9000 }),
  buildDocument('part', '90001', 'Falcon Wing'),
  buildDocument('part', '90002', 'Torso with Spider-Man Print'),
  buildDocument('minifig', 'fig-014655', 'Falcon Knight'),
  buildDocument('set', '7965-1', 'Millennium Falcon', { pieces: 1254, year: 2011 }),
  buildDocument('set', '75192-1', 'Millennium Falcon', {
    theme: 'Star Wars',
    subthemes: 'Ultimate Collector Series',
    pieces: 7541,
    year: 2017,
  }),
  buildDocument('set', '75355-1', 'X-Wing Starfighter', { pieces: 1949, year: 2023 }),
  buildDocument('set', '75308-1', 'R2-D2'),
  buildDocument('set', 'R2D2-1', 'Sterling Silver R2-D2'),
  buildDocument('set', '10362-1', 'French Café'),
  buildDocument('set', '10305-1', "Lion Knights' Castle", { pieces: 4515 }),
  buildDocument('set', '375-2', 'Castle'),
  buildDocument('set', '3750-1', 'Cargo Train', { pieces: 900 }),
  buildDocument('set', '6000-1', 'Police Car'),
  buildDocument('set', '214.10-1', 'Windows and Doors'),
  buildDocument('set', 'McDR6US-1', 'Curve Chaser'),
  buildDocument('part', '90003', 'Sticker Sheet for Set McDR6US-1'),
  buildDocument('minifig', 'fig-000300', 'Lion Knight'),
  buildDocument('part', '3001', 'Brick 2 x 4', { appearanceCount: 10 }),
  buildDocument('part', '3004', 'Brick 1 x 2', { appearanceCount: 20 }),
]);

function searchNumbers(query, options = {}) {
  return index.search({ query, ...options }).items.map(({ number }) => number);
}

describe('matching', () => {
  it.each([
    ['a number without its suffix', '75192', '75192-1'],
    ['a full number', '75192-1', '75192-1'],
    ['a number prefix', '7519', '75192-1'],
    ['a number with punctuation', '214.10-1', '214.10-1'],
    ['a number in another case', 'mcdr6us', 'McDR6US-1'],
    ['a minifig number', 'fig-014655', 'fig-014655'],
    ['a leading "lego"', 'LEGO 75192', '75192-1'],
    ['words in any order', 'falcon millennium', '75192-1'],
    ['an unfinished word', 'millennium fal', '75192-1'],
    ['a name without its accent', 'french cafe', '10362-1'],
    ['a name without its apostrophe', 'lion knights castle', '10305-1'],
    ['a joined compound', 'xwing', '75355-1'],
    ['a joined compound with digits', 'r2d2', '75308-1'],
    ['a hyphenated word in a part name', 'spiderman torso', '90002'],
    ['a split compound', 'star fighter', '75355-1'],
    ['an unfinished compound', 'starwa', '75192-1'],
    ['a theme name', 'starwars falcon', '75192-1'],
    ['a subtheme name', 'ultimate collector', '75192-1'],
    ['a joined dimension', 'brick 2x4', '3001'],
    ['a spaced dimension', 'Brick 2 × 4', '3001'],
    ['a missing letter', 'millenium falcon', '75192-1'],
    ['a wrong first letter', 'vrench', '10362-1'],
    ['two swapped letters', 'frnech', '10362-1'],
  ])('finds %s', (_, query, expectedNumber) => {
    expect(searchNumbers(query)[0]).toBe(expectedNumber);
  });

  it.each([
    ['two wrong letters', 'milenium'],
    ['a wrong digit', '75193'],
    ['words of different items', 'falcon castle'],
    ['punctuation alone', '%_'],
  ])('finds nothing for %s', (_, query) => {
    expect(searchNumbers(query)).toEqual([]);
  });
});

describe('ranking', () => {
  it('puts an exact number before a larger set that it is a prefix of', () => {
    expect(searchNumbers('375')).toEqual(['375-2', '3750-1']);
  });

  it('puts an exact name before a larger set', () => {
    expect(searchNumbers('castle')).toEqual(['375-2', '10305-1']);
  });

  it('puts a whole word before a prefix', () => {
    expect(searchNumbers('car')).toEqual(['6000-1', '3750-1']);
  });

  it('counts a plural or a possessive as a whole word', () => {
    expect(searchNumbers('knight')[0]).toBe('10305-1');
  });

  it('orders equal matches as large sets, small sets, minifigs, parts and gear', () => {
    expect(searchNumbers('falcon')).toEqual(['75192-1', '7965-1', 'fig-014655', '90001', '5001-1']);
  });

  it('orders equal parts by how often they appear', () => {
    expect(searchNumbers('brick')).toEqual(['3004', '3001']);
  });

  it('lists recent large sets for the empty query', () => {
    expect(searchNumbers('').slice(0, 2)).toEqual(['75355-1', '10305-1']);
  });

  it.each([
    ['newest', '75355-1'],
    ['oldest', '7965-1'],
    ['pieces', '5001-1'],
    ['name', '3004'],
  ])('sorts by %s', (sort, expectedFirstNumber) => {
    expect(searchNumbers('', { sort })[0]).toBe(expectedFirstNumber);
  });
});
