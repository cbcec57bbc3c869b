import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/primitives/Button';
import { useUpdateCurrentUserMutation } from '@/redux/api/generated/studshelfApi';
import { getTextFieldProps } from '@/utils/formValidation';

import { displayNameSchema } from './accountSchemas';
import { DisplayNameField } from './DisplayNameField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useRequestForm } from './useRequestForm';

interface DisplayNameFormProps {
  displayName: string;
  onSaved(): void;
}

const FORM_SCHEMA = z.object({ displayName: displayNameSchema });

export function DisplayNameForm({ displayName, onSaved }: DisplayNameFormProps) {
  const showToast = useToast();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const { form, errorCode, submitForm } = useRequestForm({
    initialValues: { displayName },
    schema: FORM_SCHEMA,
    async sendRequest(updateUserRequest) {
      await updateCurrentUser({ updateUserRequest }).unwrap();
      showToast({ message: 'Display name saved' });
      onSaved();
    },
  });

  return (
    <>
      <DisplayNameField
        {...getTextFieldProps(form, 'displayName')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
      <Button label="Save" isLoading={form.isSubmitting} onPress={submitForm} />
    </>
  );
}
