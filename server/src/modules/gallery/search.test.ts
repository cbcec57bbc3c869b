import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, listGalleryIds, writeMoc } from '../../testing/testGallery';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
const builder = await server.signUp();
const mocs = {
  cafe: await createMocWithPhoto(builder, {
    title: 'Corner Café',
    description: 'A striped awning and window boxes.',
  }),
  castle: await createMocWithPhoto(builder, { title: 'Corner Castle 城堡', description: '🏰' }),
  fighter: await createMocWithPhoto(builder, { title: 'Micro X-Wing', description: 'Go🚀!' }),
  markup: await createMocWithPhoto(builder, { title: "<script>'; --%_" }),
};

describe('GET /gallery?q=', () => {
  it.each([
    ['ignores case and accents', 'CAFE', ['cafe']],
    ['matches the start of a title word', 'corn', ['castle', 'cafe']],
    ['requires every word, in any order', 'castle corner', ['castle']],
    ['matches a word of the description', 'awning', ['cafe']],
    ['combines title and description', 'corner awning', ['cafe']],
    ['matches a hyphenated word as typed', 'x-wing', ['fighter']],
    ['matches a hyphenated word without its hyphen', 'xwing', ['fighter']],
    ['tells one emoji from another', '🚀', ['fighter']],
    ['matches text that has no spaces', '城', ['castle']],
    ['finds markup as typed', "<script>'; --%_", ['markup']],
    ['treats % as text', '%', ['markup']],
    ['treats _ as text', '_', ['markup']],
    ['returns nothing for an unknown word', 'corner submarine', []],
  ])('%s', async (_description, query, expectedNames) => {
    const expectedIds = expectedNames.map((name) => mocs[name].id);

    expect(await listGalleryIds(server.guest, query)).toEqual(expectedIds);
  });

  it('follows a change of title', async () => {
    const moc = await createMocWithPhoto(builder, { title: 'Harbour Tugboat' });

    await writeMoc(builder, moc.id, { title: 'Harbour Ferry' });

    expect(await listGalleryIds(server.guest, 'tugboat')).toEqual([]);
    expect(await listGalleryIds(server.guest, 'harbour ferry')).toEqual([moc.id]);
  });

  it('finds a word that is longer than an index term', async () => {
    const title = 'Ж'.repeat(80);
    const moc = await createMocWithPhoto(builder, { title });

    expect(await listGalleryIds(server.guest, title)).toEqual([moc.id]);
  });
});
