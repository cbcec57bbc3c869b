import { DEMO_LOGIN } from './demoLogin';
import { openAccount } from './seedAccount';
import { seedCatalog } from './seedCatalog';
import { seedCollection } from './seedCollection';
import type { SeedOptions } from './seedContext';
import { seedMoc, type MocSeed } from './seedMocs';
import { seedSales } from './seedSales';

const BUILDER_LOGINS = {
  maya: DEMO_LOGIN,
  tomas: { ...DEMO_LOGIN, email: 'tomas@studshelf.test', displayName: 'Tomas Reyl' },
  priya: { ...DEMO_LOGIN, email: 'priya@studshelf.test', displayName: 'Priya Nand' },
};

/** Oldest first. */
const MOCS: [builder: keyof typeof BUILDER_LOGINS, moc: MocSeed][] = [
  ['maya', { slug: 'branch-line-locomotive', visibility: 'private' }],
  ['tomas', { slug: 'harbour-tugboat', visibility: 'published', instructionPattern: /^step-/ }],
  ['priya', { slug: 'moat-gatehouse', visibility: 'published' }],
  ['tomas', { slug: 'tulip-field-windmill', visibility: 'published' }],
  ['maya', { slug: 'cherry-blossom-bonsai', visibility: 'published' }],
  ['priya', { slug: 'retro-rocket', visibility: 'published' }],
  ['maya', { slug: 'gull-rock-lighthouse', visibility: 'published', instructionPattern: /\.pdf$/ }],
  ['tomas', { slug: 'corner-bakery', visibility: 'published' }],
];

/** Fills a running server through its commands and API. Running it again changes no record. */
export async function seedDevelopmentData(options: SeedOptions): Promise<void> {
  const items = await seedCatalog(options);
  await seedSales(options, items);

  const accounts = {
    maya: await openAccount(options, BUILDER_LOGINS.maya),
    tomas: await openAccount(options, BUILDER_LOGINS.tomas),
    priya: await openAccount(options, BUILDER_LOGINS.priya),
  };
  if (accounts.maya) {
    await seedCollection(accounts.maya, items);
  }
  for (const [builder, moc] of MOCS) {
    const account = accounts[builder];
    if (account) {
      await seedMoc(account, items, moc);
    }
  }
}
