import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import type { ZodType } from 'zod';

import { toApiError, type ApiErrorCode } from '@/lib/apiError';
import { createFormValidator } from '@/utils/formValidation';

interface RequestFormOptions<Values> {
  initialValues: Values;
  schema: ZodType<Partial<Values>>;
  sendRequest(values: Values): Promise<void>;
}

/** A form that is submitted to the server. `errorCode` lasts until a value changes. */
export function useRequestForm<Values extends FormikValues>({
  initialValues,
  schema,
  sendRequest,
}: RequestFormOptions<Values>) {
  const [failure, setFailure] = useState<{ code: ApiErrorCode; values: Values } | null>(null);
  const form = useFormik<Values>({
    initialValues,
    validate: createFormValidator(schema),
    async onSubmit(values) {
      setFailure(null);
      try {
        await sendRequest({ ...values, ...schema.parse(values) });
      } catch (error) {
        setFailure({ code: toApiError(error).code, values });
      }
    },
  });

  return {
    form,
    errorCode: failure?.values === form.values ? failure.code : null,
    clearError: () => setFailure(null),
    submitForm() {
      // The keyboard's return key stays enabled while a request runs.
      if (!form.isSubmitting) {
        void form.submitForm();
      }
    },
  };
}
