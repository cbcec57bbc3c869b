import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { PasswordField } from '@/components/forms/PasswordField';
import { FormLayout } from '@/components/layout/FormLayout';
import { Introduction } from '@/components/layout/Introduction';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/primitives/Button';
import { DiscardChangesSheet } from '@/components/sheets/DiscardChangesSheet';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useChangePasswordMutation } from '@/redux/api/generated/studshelfApi';
import { getTextFieldProps } from '@/utils/formValidation';

import { existingPasswordSchema, newPasswordSchema } from './accountSchemas';
import { NewPasswordField } from './NewPasswordField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useRequestForm } from './useRequestForm';

const FORM_SCHEMA = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const goBack = useGoBack();
  const showToast = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const [changePassword] = useChangePasswordMutation();
  const { form, errorCode, submitForm } = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: FORM_SCHEMA,
    async sendRequest(changePasswordRequest): Promise<void> {
      await changePassword({ changePasswordRequest }).unwrap();
      showToast({ message: 'Password changed' });
      allowLeaving();
      goBack();
    },
  });
  const { allowLeaving, discardSheetProps } = useUnsavedChangesGuard(form.dirty);

  return (
    <FormLayout
      header={<ScreenHeader title="Password" />}
      footer={<Button label="Change password" isLoading={form.isSubmitting} onPress={submitForm} />}
    >
      <Introduction
        icon="lock-closed-outline"
        title="Choose a new password"
        message="You stay signed in here. Your other phones will ask you to sign in again."
      />
      <PasswordField
        {...getTextFieldProps(form, 'currentPassword')}
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <NewPasswordField
        {...getTextFieldProps(form, 'newPassword')}
        ref={newPasswordRef}
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
      <DiscardChangesSheet {...discardSheetProps} />
    </FormLayout>
  );
}
