import { PasswordField } from '@/components/forms/PasswordField';
import type { TextFieldProps } from '@/components/forms/TextField';

import { NEW_PASSWORD_HINT } from './accountSchemas';

export function NewPasswordField(fieldProps: Omit<TextFieldProps, 'label'>) {
  return (
    <PasswordField
      {...fieldProps}
      label="New password"
      hint={NEW_PASSWORD_HINT}
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
