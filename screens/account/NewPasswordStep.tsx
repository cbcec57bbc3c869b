import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { TextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { Introduction } from '@/components/layout/Introduction';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/primitives/Button';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useGoBack } from '@/hooks/useGoBack';
import { useConfirmPasswordResetMutation } from '@/redux/api/generated/studshelfApi';
import { startSession } from '@/redux/session/sessionThunks';
import { getTextFieldProps } from '@/utils/formValidation';

import { newPasswordSchema, resetCodeSchema } from './accountSchemas';
import { NewPasswordField } from './NewPasswordField';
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
      <Introduction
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
      <NewPasswordField
        {...getTextFieldProps(form, 'newPassword')}
        ref={passwordRef}
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
    </FormLayout>
  );
}
