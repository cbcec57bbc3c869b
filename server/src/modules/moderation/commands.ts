import { InvalidArgumentError } from 'commander';

import type { CommandContext } from '../../commandContext';
import { findUserByEmail, updateUser } from '../auth/repository';
import { getMocPagePath } from '../pages/paths';
import { listOpenAbuseReports, resolveAbuseReports } from './abuseReports';

function parseReportId(text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new InvalidArgumentError('Expected a number from `abuse-reports list`.');
  }
  return Number(text);
}

export function registerModerationCommands({ getCommandGroup, getDependencies }: CommandContext) {
  getCommandGroup('abuse-reports')
    .command('list')
    .description('print the open reports, oldest first')
    .action(async () => {
      const { database, config } = getDependencies();
      const reports = await listOpenAbuseReports(database);
      for (const { mocId, ...report } of reports) {
        // Printing an object escapes any terminal control characters in the users' text.
        console.log({ ...report, page: `${config.PUBLIC_URL ?? ''}${getMocPagePath(mocId)}` });
      }
      console.log(`Open reports: ${reports.length}`);
    });

  getCommandGroup('abuse-reports')
    .command('resolve')
    .description('close a report, and all others about the same MOC')
    .argument('<id>', 'from `abuse-reports list`', parseReportId)
    .option('--take-down', 'also remove the MOC from the gallery for good', false)
    .action(async (reportId: number, { takeDown }: { takeDown: boolean }) => {
      const { database, clock } = getDependencies();
      const closedCount = await resolveAbuseReports(database, {
        reportId,
        isTakenDown: takeDown,
        resolvedAt: clock.now(),
      });
      console.log(`Reports closed: ${closedCount}.${takeDown ? ' The MOC is taken down.' : ''}`);
    });

  getCommandGroup('users')
    .command('suspend')
    .description("hide all of a user's MOCs from the public; the user keeps their own data")
    .argument('<email>')
    .option('--lift', 'end the suspension', false)
    .action(async (email: string, { lift }: { lift: boolean }) => {
      const { database, clock } = getDependencies();
      const user = await findUserByEmail(database, email.trim().toLowerCase());
      if (!user) {
        throw new Error(`No account has the email ${email}`);
      }
      await updateUser(database, user.id, { suspendedAt: lift ? null : clock.now() });
      console.log(`${user.email} is ${lift ? 'no longer suspended' : 'suspended'}.`);
    });
}
