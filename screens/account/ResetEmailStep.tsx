import { z } from 'zod';

import { FormLayout } from '@/components/layout/FormLayout';
import { Introduction } from '@/components/layout/Introduction';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { useRequestPasswordResetMutation } from '@/redux/api/generated/studshelfApi';
import { getTextFieldProps } from '@/utils/formValidation';

import { emailSchema } from './accountSchemas';
import { EmailField } from './EmailField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useOpenServerPage } from './useOpenServerPage';
import { useRequestForm } from './useRequestForm';

export interface ResetRequest {
  email: string;
  isCodeSent: boolean;
}

interface ResetEmailStepProps {
  initialEmail: string;
  onContinue(request: ResetRequest): void;
}

const FORM_SCHEMA = z.object({ email: emailSchema });

export function ResetEmailStep({ initialEmail, onContinue }: ResetEmailStepProps) {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const openServerPage = useOpenServerPage();
  const { form, errorCode, submitForm } = useRequestForm({
    initialValues: { email: initialEmail },
    schema: FORM_SCHEMA,
    async sendRequest({ email }) {
      await requestPasswordReset({ passwordResetRequest: { email } }).unwrap();
      onContinue({ email, isCodeSent: true });
    },
  });

  function continueWithOwnCode() {
    const { data: email } = emailSchema.safeParse(form.values.email);
    if (email) {
      onContinue({ email, isCodeSent: false });
    } else {
      void form.setFieldTouched('email');
    }
  }

  return (
    <FormLayout
      header={<ScreenHeader title="Reset password" />}
      footer={<Button label="Send code" isLoading={form.isSubmitting} onPress={submitForm} />}
    >
      <Introduction
        icon="key-outline"
        title="Forgotten your password?"
        message="Enter your account's email and we'll send you a code to choose a new one."
      />
      <EmailField
        {...getTextFieldProps(form, 'email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
      <Row justify="center" gap="xxl" isWrapping>
        <TextButton label="I already have a code" onPress={continueWithOwnCode} />
        {errorCode === 'mail_unavailable' && (
          <TextButton label="Contact support" onPress={() => openServerPage('/rules')} />
        )}
      </Row>
    </FormLayout>
  );
}
