import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { pushRecord, pushRecords } from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server);

const {
  falcon,
  xWing,
  hanSolo,
  completeSeries,
  frenchCafe,
  brick2x4,
  brick2x4MoldVariant,
  plate1x2,
  minifigHead,
} = TEST_ITEMS;
const [BLACK, BLUE, RED, WHITE, GRAY] = [0, 1, 4, 15, 71];

async function getMocCoverage(
  copies: object[],
  requiredParts: [string, number, number][],
  colorMatch = 'exact',
) {
  const user = await server.signUp();
  await pushRecords(user, '/copies', copies);
  const parts = requiredParts.map(([partItemId, colorId, quantity]) => ({
    partItemId,
    colorId,
    quantity,
  }));
  const { id } = await pushRecord(user, '/mocs', { title: 'Crane', parts });
  const { body } = await user.get(`/me/part-coverage?mocId=${id}&colorMatch=${colorMatch}`);
  return body;
}

async function countOwnedPieces(copies: object[], partId: string, colorId: number) {
  return (await getMocCoverage(copies, [[partId, colorId, 999]])).ownedQuantity;
}

describe('owned parts', () => {
  it('adds loose parts to the parts of opened sets', async () => {
    const copies = [
      { itemId: falcon },
      { itemId: falcon },
      { itemId: brick2x4, colorId: RED, quantity: 5 },
    ];

    expect(await countOwnedPieces(copies, brick2x4, RED)).toBe(4 + 4 + 5);
  });

  it.each([
    ['sealed', { sealed: true }],
    ['sold', { soldAt: '2026-01-01' }],
    ['kept built', { isKeptBuilt: true }],
  ])('leaves out a set that is %s', async (_state, fields) => {
    expect(await countOwnedPieces([{ itemId: falcon, ...fields }], brick2x4, RED)).toBe(0);
  });

  it('leaves out spare parts', async () => {
    expect(await countOwnedPieces([{ itemId: falcon }], plate1x2, BLACK)).toBe(6);
  });

  it('subtracts missing parts', async () => {
    const missingParts = [{ itemId: brick2x4, colorId: RED, quantity: 3 }];

    expect(await countOwnedPieces([{ itemId: falcon, missingParts }], brick2x4, RED)).toBe(1);
  });

  it('subtracts the parts of a missing minifig', async () => {
    const missingParts = [{ itemId: hanSolo, colorId: null, quantity: 1 }];

    expect(await countOwnedPieces([{ itemId: falcon, missingParts }], minifigHead, WHITE)).toBe(1);
  });

  it('subtracts no more from a copy than it holds', async () => {
    const missingParts = [{ itemId: brick2x4, colorId: RED, quantity: 50 }];

    expect(
      await countOwnedPieces([{ itemId: falcon, missingParts }, { itemId: falcon }], brick2x4, RED),
    ).toBe(4);
  });

  it('counts a minifig that is owned loose and inside a set once for each', async () => {
    expect(
      await countOwnedPieces([{ itemId: xWing }, { itemId: hanSolo }], minifigHead, WHITE),
    ).toBe(2);
  });

  it('counts the minifigs of the sets in a set of sets', async () => {
    expect(await countOwnedPieces([{ itemId: completeSeries }], minifigHead, GRAY)).toBe(1);
  });

  it('counts a mold variant as the same part', async () => {
    expect(await countOwnedPieces([{ itemId: xWing }], brick2x4, BLUE)).toBe(3);
  });
});

describe('the parts list', () => {
  const redBricks = { itemId: brick2x4, colorId: RED, quantity: 5 };

  it('gives owned and missing quantities for each part and color', async () => {
    const coverage = await getMocCoverage(
      [redBricks],
      [
        [brick2x4, RED, 2],
        [brick2x4, BLUE, 4],
      ],
    );

    expect(coverage).toMatchObject({
      requiredQuantity: 6,
      ownedQuantity: 2,
      parts: [
        {
          item: { number: '3001' },
          colorId: RED,
          requiredQuantity: 2,
          ownedQuantity: 2,
          missingQuantity: 0,
        },
        {
          item: { number: '3001' },
          colorId: BLUE,
          requiredQuantity: 4,
          ownedQuantity: 0,
          missingQuantity: 4,
        },
      ],
    });
  });

  it('substitutes another color only with the pieces that exact matches leave', async () => {
    const coverage = await getMocCoverage(
      [redBricks],
      [
        [brick2x4, BLUE, 4],
        [brick2x4, RED, 2],
      ],
      'any',
    );

    expect(coverage.parts.map((row) => row.ownedQuantity)).toEqual([3, 2]);
  });

  it('uses a piece once when two mold variants are required', async () => {
    const coverage = await getMocCoverage(
      [redBricks],
      [
        [brick2x4, RED, 4],
        [brick2x4MoldVariant, RED, 4],
      ],
    );

    expect(coverage.ownedQuantity).toBe(5);
  });

  it.each([
    ['with its minifigs and without its spares', falcon, 22],
    ['of sets', completeSeries, 2],
    ['that has no contents', frenchCafe, 0],
  ])('counts the required parts of a set %s', async (_description, setId, requiredQuantity) => {
    const { body } = await (await server.signUp()).get(`/me/part-coverage?setId=${setId}`);

    expect(body.requiredQuantity).toBe(requiredQuantity);
  });
});

describe('the request', () => {
  it("refuses another user's private MOC", async () => {
    const { id } = await pushRecord(await server.signUp(), '/mocs', { title: 'Crane' });

    const { status } = await (await server.signUp()).get(`/me/part-coverage?mocId=${id}`);

    expect(status).toBe(403);
  });

  it.each([
    ['no id', '', 400],
    ['both ids', `setId=${falcon}&mocId=${randomUUID()}`, 400],
    ['an unknown set', `setId=${randomUUID()}`, 404],
    ['an unknown MOC', `mocId=${randomUUID()}`, 404],
  ])('refuses %s', async (_description, query, expectedStatus) => {
    const { status } = await (await server.signUp()).get(`/me/part-coverage?${query}`);

    expect(status).toBe(expectedStatus);
  });
});
