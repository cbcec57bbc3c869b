import { TextField, type TextFieldProps } from '@/components/forms/TextField';

export function DisplayNameField(fieldProps: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Display name"
      icon="person-outline"
      hint="Shown with the MOCs that you publish"
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
