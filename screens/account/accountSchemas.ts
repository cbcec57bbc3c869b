import { z } from 'zod';

import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';

const { email, password, displayName } = FIELD_LIMITS.SignUpRequest;

export const NEW_PASSWORD_HINT = `At least ${password.minLength} characters`;

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .max(email.maxLength, 'This email is too long')
  .check(z.email('Enter an email like name@example.com'));

export const existingPasswordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(password.maxLength, `A password has at most ${password.maxLength} characters`);

export const newPasswordSchema = z
  .string()
  .min(password.minLength, `Use at least ${password.minLength} characters`)
  .max(password.maxLength, `Use at most ${password.maxLength} characters`);

export const displayNameSchema = z
  .string()
  .trim()
  .min(displayName.minLength, `Use at least ${displayName.minLength} characters`)
  .max(displayName.maxLength, `Use at most ${displayName.maxLength} characters`);

export const resetCodeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the code')
  .max(FIELD_LIMITS.PasswordResetConfirmation.code.maxLength, 'This code is too long');
