import { z } from '@hono/zod-openapi';

import {
  DISPLAY_CURRENCIES,
  displayCurrencySchema,
  instantSchema,
  uuidSchema,
} from '../../http/schemas';
import type { UserRow } from './tables';

const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const displayNameSchema = z.string().trim().min(2).max(40);

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    displayName: z.string(),
    displayCurrency: z.enum(DISPLAY_CURRENCIES).nullable(),
    rulesAcceptedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('User');

export const authResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('AuthResponse');

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema })
  .openapi('SignUpRequest');

export const signInRequestSchema = z
  .object({ email: emailSchema, password: existingPasswordSchema })
  .openapi('SignInRequest');

export const updateUserRequestSchema = z
  .object({
    displayName: displayNameSchema.optional(),
    displayCurrency: displayCurrencySchema.optional(),
  })
  .openapi('UpdateUserRequest');

export const changePasswordRequestSchema = z
  .object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema })
  .openapi('ChangePasswordRequest');

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .openapi('PasswordResetRequest');

export const passwordResetConfirmationSchema = z
  .object({ email: emailSchema, code: z.string().min(1).max(32), newPassword: newPasswordSchema })
  .openapi('PasswordResetConfirmation');

export function serializeUser(user: UserRow): z.infer<typeof userSchema> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    displayCurrency: user.displayCurrency,
    rulesAcceptedAt: user.rulesAcceptedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
