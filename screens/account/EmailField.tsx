import { TextField, type TextFieldProps } from '@/components/forms/TextField';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a password with a `username` field when it fills or saves a login.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
