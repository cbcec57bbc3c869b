import type { CommandContext } from '../../commandContext';
import { issueResetCode, RESET_CODE_LIFETIME_MINUTES } from './passwordReset';
import { findUserByEmail } from './repository';

export function registerAuthCommands({ getCommandGroup, getDependencies }: CommandContext): void {
  getCommandGroup('users')
    .command('reset-password')
    .description('print a single-use code that the user enters under "Forgot password?"')
    .argument('<email>')
    .action(async (email: string) => {
      const dependencies = getDependencies();
      const user = await findUserByEmail(dependencies.database, email.trim().toLowerCase());
      if (!user) {
        throw new Error(`No account has the email ${email}`);
      }
      const code = await issueResetCode(dependencies, user.id);
      console.log(`Reset code, valid for ${RESET_CODE_LIFETIME_MINUTES} minutes: ${code}`);
    });
}
