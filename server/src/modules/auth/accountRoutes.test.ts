import { describe, expect, it } from 'vitest';

import { encodeUuid } from '../../db/columns';
import { TEST_PASSWORD } from '../../testing/apiClient';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import { createUserData } from '../../testing/userData';

const server = await startTestServer();
await importTestCatalog(server);

async function listTablesContainingId(id: string) {
  const pool = server.dependencies.database.$client;
  const [columns] = await pool.query(
    `SELECT table_name AS tableName, column_name AS columnName FROM information_schema.columns
     WHERE table_schema = DATABASE() AND column_type = 'binary(16)'`,
  );
  const tableNames = [];
  for (const { tableName, columnName } of columns) {
    const [rows] = await pool.query('SELECT 1 FROM ?? WHERE ?? = ?', [
      tableName,
      columnName,
      encodeUuid(id),
    ]);
    if (rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

describe('PATCH /me', () => {
  it('stores the display name and currency', async () => {
    const user = await server.signUp();

    await user.patch('/me', { displayName: 'Grace', displayCurrency: 'DKK' });

    expect((await user.get('/me')).body).toMatchObject({
      displayName: 'Grace',
      displayCurrency: 'DKK',
    });
  });

  it('keeps a field that is omitted', async () => {
    const user = await server.signUp({ displayName: 'Ada' });

    const response = await user.patch('/me', { displayCurrency: 'EUR' });

    expect(response.body.displayName).toBe('Ada');
  });

  it('refuses an objectionable display name', async () => {
    const user = await server.signUp();

    const response = await user.patch('/me', { displayName: 'fuck' });

    expect(response.body.error.code).toBe('objectionable_text');
  });
});

describe('DELETE /me', () => {
  it("keeps nothing in the database but the user's id", async () => {
    const user = await server.signUp();
    const recordIds = Object.values(await createUserData(user));

    await user.delete('/me');

    const tableNames = await Promise.all([user.id, ...recordIds].map(listTablesContainingId));
    expect(tableNames.flat()).toEqual(['deleted_users']);
  });

  it('frees the email for a new account with a new id', async () => {
    const user = await server.signUp();
    await user.delete('/me');

    const response = await server.guest.post('/auth/signup', {
      email: user.email,
      password: TEST_PASSWORD,
      displayName: 'Ada',
    });

    expect(response.status).toBe(201);
    expect(response.body.user.id).not.toBe(user.id);
  });
});
