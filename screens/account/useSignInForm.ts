import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSignInMutation, useSignUpMutation } from '@/redux/api/generated/studshelfApi';
import { startSession } from '@/redux/session/sessionThunks';
import { selectRejectedSession } from '@/redux/slices/sessionSlice';

import {
  displayNameSchema,
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
} from './accountSchemas';
import { useRequestForm } from './useRequestForm';

export type SignInMode = 'sign-in' | 'sign-up';
export type SignInFormState = ReturnType<typeof useSignInForm>;

const SCHEMAS = {
  'sign-in': z.object({ email: emailSchema, password: existingPasswordSchema }),
  'sign-up': z.object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
  }),
};

/** One form serves both modes, so that the email and password carry over between them. */
export function useSignInForm() {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState<SignInMode>(params.mode === 'sign-up' ? 'sign-up' : 'sign-in');
  const rejectedSession = useAppSelector(selectRejectedSession);
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();

  const requestForm = useRequestForm({
    initialValues: { email: rejectedSession?.email ?? '', password: '', displayName: '' },
    schema: SCHEMAS[mode],
    async sendRequest({ email, password, displayName }) {
      const request =
        mode === 'sign-in'
          ? signIn({ signInRequest: { email, password } })
          : signUp({ signUpRequest: { email, password, displayName } });
      await dispatch(startSession(await request.unwrap()));
    },
  });

  function changeMode(nextMode: SignInMode) {
    setMode(nextMode);
    requestForm.clearError();
    requestForm.form.resetForm({ values: requestForm.form.values });
  }

  return { ...requestForm, mode, changeMode, rejectionReason: rejectedSession?.reason };
}
