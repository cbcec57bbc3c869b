import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { create } from 'axios';
import { createConnection } from 'mysql2/promise';

import { runServerCommand } from '@/dev/processes/apiServer';
import { startTestApiServer } from '@/dev/processes/startTestApiServer';
import type { AuthResponse, ItemSummary } from '@/redux/api/generated/studshelfApi';

import { startSyncDevice } from './startSyncDevice';

const CATALOG_DIRECTORY = path.resolve(__dirname, '../../sample-data/catalog');
const START_TIMEOUT_MS = 180_000;

/** Runs the real server, with the sample catalog, for the tests of the calling file. */
export function setUpRealServer() {
  let server: Awaited<ReturnType<typeof startTestApiServer>>;
  let item: ItemSummary;

  const createHttpClient = (token?: string) =>
    create({
      baseURL: server.url,
      headers: { Authorization: token && `Bearer ${token}` },
      validateStatus: null,
    });

  beforeAll(async () => {
    server = await startTestApiServer();
    await runServerCommand(server.environment, 'catalog', 'import', CATALOG_DIRECTORY);
    item = await findFirstSet();
  }, START_TIMEOUT_MS);
  afterAll(() => server.stop());

  // The server picks an import up when it next polls the database.
  async function findFirstSet(): Promise<ItemSummary> {
    const response = await createHttpClient().get('/catalog', { params: { type: 'set' } });
    return response.data.items?.[0] ?? findFirstSet();
  }

  async function signUp() {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const guestHttp = createHttpClient();
    const signIn = async () => (await guestHttp.post<AuthResponse>('/auth/signin', login)).data;
    const signUpRequest = { ...login, displayName: 'Maya Holt' };
    const { data: session } = await guestHttp.post<AuthResponse>('/auth/signup', signUpRequest);
    return { session, signIn, http: createHttpClient(session.token) };
  }

  return {
    signUp,

    /** Has the effect of restoring a backup that has the accounts, and no record or file. */
    async restoreEmptyBackup() {
      const connection = await createConnection(server.environment.DATABASE_URL);
      for (const tableName of ['media_files', 'copies', 'mocs', 'sync_records']) {
        await connection.query('DELETE FROM ??', [tableName]);
      }
      await connection.end();
      await runServerCommand(server.environment, 'db', 'reset-sync-epoch');
    },

    /** A new user, signed in on two devices. */
    async startDevices() {
      const account = await signUp();
      return {
        ...account,
        item,
        guestHttp: createHttpClient(),
        phone: await startSyncDevice(server.url, account.session),
        tablet: await startSyncDevice(server.url, account.session),
      };
    },
  };
}
