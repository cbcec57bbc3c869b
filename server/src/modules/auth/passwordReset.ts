import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { hashPassword, replacePassword } from './passwords';
import { findUserByEmail } from './repository';
import type { passwordResetConfirmationSchema } from './schemas';
import { passwordResets, type UserRow } from './tables';

export const RESET_CODE_LIFETIME_MINUTES = 60;
// Leaves out characters that are easily confused, such as 0 and O.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;

function generateCodeGroup(): string {
  const getRandomCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_GROUP_LENGTH }, getRandomCharacter).join('');
}

function hashResetCode(code: string, secret: string): string {
  const normalizedCode = code.toUpperCase().replace(/[\s-]/g, '');
  return createHmac('sha256', secret).update(normalizedCode).digest('hex');
}

/** Returns a new code, which replaces the user's earlier one. */
export async function issueResetCode(
  { config, database, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const code = `${generateCodeGroup()}-${generateCodeGroup()}`;
  const reset = {
    codeHash: hashResetCode(code, config.SESSION_SECRET),
    expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(passwordResets)
    .values({ userId, ...reset })
    .onDuplicateKeyUpdate({ set: reset });
  return code;
}

/** Does nothing for an unknown email, and does not wait for SMTP, so the response reveals neither. */
export async function mailResetCode(dependencies: Dependencies, email: string): Promise<void> {
  const { database, mailer, logger } = dependencies;
  if (!mailer) {
    throw new ApiError('mail_unavailable', 'SMTP_URL is not set; the operator can issue a code');
  }
  const user = await findUserByEmail(database, email);
  if (!user) {
    return;
  }
  const code = await issueResetCode(dependencies, user.id);
  const text = [
    `Your Studshelf reset code is ${code}`,
    `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n');
  mailer
    .sendMail({ to: user.email, subject: 'Reset your Studshelf password', text })
    .catch((error: unknown) => logger.error({ err: error }, 'password reset mail failed'));
}

export async function confirmPasswordReset(
  { config, database, clock }: Dependencies,
  { email, code, newPassword }: z.infer<typeof passwordResetConfirmationSchema>,
): Promise<UserRow> {
  const invalidCodeError = new ApiError('invalid_reset_code', 'code is wrong, used or expired');
  const passwordHash = await hashPassword(newPassword);
  const user = await findUserByEmail(database, email);
  if (!user) {
    throw invalidCodeError;
  }
  await database.transaction(async (transaction) => {
    const [deletion] = await transaction
      .delete(passwordResets)
      .where(
        and(
          eq(passwordResets.userId, user.id),
          eq(passwordResets.codeHash, hashResetCode(code, config.SESSION_SECRET)),
          gt(passwordResets.expiresAt, clock.now()),
        ),
      );
    if (deletion.affectedRows === 0) {
      throw invalidCodeError;
    }
    await replacePassword(transaction, { userId: user.id, passwordHash });
  });
  return user;
}
