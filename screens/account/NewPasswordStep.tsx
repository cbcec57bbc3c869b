import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { PasswordField } from '@/components/forms/PasswordField';
import { TextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/primitives/Button';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useGoBack } from '@/hooks/useGoBack';
import { useConfirmPasswordResetMutation } from '@/redux/api/generated/studshelfApi';
import { startSession } from '@/redux/session/sessionThunks';
import { getTextFieldProps } from '@/utils/formValidation';

import { NEW_PASSWORD_HINT, newPasswordSchema, resetCodeSchema } from './accountSchemas';
import { FormIntroduction } from './FormIntroduction';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { ResetRequest } from './ResetEmailStep';
import { useRequestForm } from './useRequestForm';

const FORM_SCHEMA = z.object({ code: resetCodeSchema, newPassword: newPasswordSchema });

export function NewPasswordStep({ email, isCodeSent, onBack }: ResetRequest & { onBack(): void }) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  const passwordRef = useRef<TextInput>(null);
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const { form, errorCode, submitForm } = useRequestForm({
    initialValues: { code: '', newPassword: '' },
    schema: FORM_SCHEMA,
    async sendRequest(values) {
      const request = confirmPasswordReset({ passwordResetConfirmation: { email, ...values } });
      await dispatch(startSession(await request.unwrap()));
      showToast({ message: 'Password changed' });
      goBack();
    },
  });

  return (
    <FormLayout
      header={<ScreenHeader title="Reset password" onBack={onBack} />}
      footer={
        <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntroduction
        icon="mail-open-outline"
        title={isCodeSent ? 'Check your email' : 'Enter your code'}
        message={
          isCodeSent
            ? `If ${email} has an account, a code is on its way there.`
            : `Use the latest code that you received for ${email}.`
        }
      />
      <TextField
        {...getTextFieldProps(form, 'code')}
        label="Code"
        icon="key-outline"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...getTextFieldProps(form, 'newPassword')}
        ref={passwordRef}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
    </FormLayout>
  );
}
