import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, deleteMoc, writeMoc } from '../../testing/testGallery';
import { uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';
import { listOpenAbuseReports } from './abuseReports';

const server = await startTestServer();

async function reportMoc(mocId: string, details = '') {
  const reporter = await server.signUp();
  await reporter.post(`/mocs/${mocId}/abuse-reports`, { reason: 'copyright', details });
}

async function listOpenReportIds(mocId: string) {
  const reports = await listOpenAbuseReports(server.dependencies.database);
  return reports.filter((report) => report.mocId === mocId).map((report) => String(report.id));
}

async function createReportedMoc(details?: string) {
  const builder = await server.signUp();
  const moc = await createMocWithPhoto(builder);
  await reportMoc(moc.id, details);
  const [reportId] = await listOpenReportIds(moc.id);
  return { ...moc, builder, reportId };
}

function takeDown(moc: { reportId: string }) {
  return server.runCommand('abuse-reports', 'resolve', moc.reportId, '--take-down');
}

describe('abuse-reports list', () => {
  it("prints a report with its page and the builder's email", async () => {
    const moc = await createReportedMoc();

    const { stdout } = await server.runCommand('abuse-reports', 'list');

    expect(stdout).toContain(`/m/${moc.id}`);
    expect(stdout).toContain(moc.builder.email);
  });

  it("escapes terminal control characters in a reporter's text", async () => {
    await createReportedMoc('Copied\u001b[2J');

    expect((await server.runCommand('abuse-reports', 'list')).stdout).toContain('Copied\\x1B[2J');
  });
});

describe('abuse-reports resolve', () => {
  it('closes all reports about the MOC and leaves it published', async () => {
    const moc = await createReportedMoc();
    await reportMoc(moc.id);

    await server.runCommand('abuse-reports', 'resolve', moc.reportId);

    expect(await listOpenReportIds(moc.id)).toEqual([]);
    expect((await server.guest.get(moc.path)).status).toBe(200);
  });

  it('fails for an unknown report', async () => {
    const result = await server.runCommand('abuse-reports', 'resolve', '999999');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('999999') });
  });
});

describe('abuse-reports resolve --take-down', () => {
  it('removes the MOC and its files from public reach', async () => {
    const moc = await createReportedMoc();

    await takeDown(moc);

    expect((await server.guest.get(moc.path)).status).toBe(403);
    expect((await server.guest.get(moc.photo.path)).status).toBe(403);
  });

  it('tells the builder in the next pull', async () => {
    const moc = await createReportedMoc();
    const { cursor } = (await moc.builder.get('/mocs')).body;

    await takeDown(moc);

    expect((await moc.builder.get(`/mocs?cursor=${cursor}`)).body.records).toMatchObject([
      { visibility: 'private', takenDownAt: expect.any(String) },
    ]);
  });

  it('holds when the builder deletes, restores and publishes the MOC', async () => {
    const moc = await createReportedMoc();
    await takeDown(moc);

    await deleteMoc(moc.builder, moc.id);
    await writeMoc(moc.builder, moc.id, { title: 'Restored' });
    await uploadTestFile(moc.builder, { ownerId: moc.id });
    await writeMoc(moc.builder, moc.id, { visibility: 'published' });

    expect((await server.guest.get(moc.path)).status).toBe(403);
  });
});

describe('users suspend', () => {
  it("returns the builder's MOCs to the gallery with --lift", async () => {
    const moc = await createReportedMoc();
    await server.runCommand('users', 'suspend', moc.builder.email);

    await server.runCommand('users', 'suspend', moc.builder.email, '--lift');

    expect((await server.guest.get(moc.path)).status).toBe(200);
  });

  it('fails for an unknown email', async () => {
    expect((await server.runCommand('users', 'suspend', 'nobody@example.com')).exitCode).toBe(1);
  });
});
