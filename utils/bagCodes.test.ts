import { createRepeatReadFilter, getLookupCodes } from './bagCodes';

describe('getLookupCodes', () => {
  it('tries the whole text, then its seven-digit first field', () => {
    expect(getLookupCodes('6472866 249S3')).toEqual(['6472866 249S3', '6472866']);
  });

  it.each(['6472866', '64728661 249S3', '6472866X', 'A 6472866 249S3'])(
    'tries only the whole text of "%s"',
    (text) => {
      expect(getLookupCodes(text)).toEqual([text]);
    },
  );
});

describe('createRepeatReadFilter', () => {
  function filterReads(reads: [text: string, timeMs: number][]) {
    const acceptRead = createRepeatReadFilter();
    return reads.map(([text, timeMs]) => acceptRead(text, timeMs));
  }

  it('ignores the same code within 2 s', () => {
    expect(
      filterReads([
        ['A', 0],
        ['A', 2000],
      ]),
    ).toEqual([true, false]);
  });

  it('accepts the same code after 2 s', () => {
    expect(
      filterReads([
        ['A', 0],
        ['A', 2001],
      ]),
    ).toEqual([true, true]);
  });

  it('accepts a code that stays in view once', () => {
    expect(
      filterReads([
        ['A', 0],
        ['A', 1500],
        ['A', 3000],
      ]),
    ).toEqual([true, false, false]);
  });

  it('times each code separately', () => {
    expect(
      filterReads([
        ['A', 0],
        ['B', 10],
        ['A', 20],
      ]),
    ).toEqual([true, true, false]);
  });
});
