import { router } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { PasswordField } from '@/components/forms/PasswordField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getTextFieldProps } from '@/utils/formValidation';

import { NEW_PASSWORD_HINT } from './accountSchemas';
import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useOpenServerPage } from './useOpenServerPage';
import type { SignInFormState } from './useSignInForm';

const MODE_OPTIONS = [
  { value: 'sign-in', label: 'Sign in' },
  { value: 'sign-up', label: 'Sign up' },
] as const;

export function SignInForm(formState: SignInFormState) {
  const { form, mode, changeMode, errorCode, submitForm, rejectionReason } = formState;
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const openServerPage = useOpenServerPage();
  const isOnline = useIsOnline();
  const isSigningUp = mode === 'sign-up';

  function openPasswordReset() {
    router.push({ pathname: '/forgot-password', params: { email: form.values.email } });
  }

  return (
    <Column gap="lg">
      {rejectionReason === 'expired' && (
        <Banner title="You were signed out" message="Your changes are kept until you sign in." />
      )}
      {rejectionReason === 'account_deleted' && (
        <Banner title="Your account was deleted" message="Its data was removed from this phone." />
      )}
      {!isOnline && <OfflineBanner message="Signing in needs a connection" />}
      <SegmentedControl
        label="Sign in or sign up"
        variant="outline"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      {isSigningUp && (
        <DisplayNameField
          {...getTextFieldProps(form, 'displayName')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
      )}
      <EmailField
        {...getTextFieldProps(form, 'email')}
        ref={emailRef}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...getTextFieldProps(form, 'password')}
        ref={passwordRef}
        label="Password"
        hint={isSigningUp ? NEW_PASSWORD_HINT : undefined}
        autoComplete={isSigningUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner errorCode={errorCode} />
      <Column>
        <Button
          label={isSigningUp ? 'Create account' : 'Sign in'}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
        {errorCode === 'invalid_credentials' && (
          <Button
            label="Create an account with this email"
            variant="secondary"
            onPress={() => changeMode('sign-up')}
          />
        )}
        {errorCode === 'email_taken' && (
          <Button
            label="Sign in instead"
            variant="secondary"
            onPress={() => changeMode('sign-in')}
          />
        )}
        <Row justify="center">
          {isSigningUp ? (
            <TextButton label="Privacy policy" onPress={() => openServerPage('/privacy')} />
          ) : (
            <TextButton label="Forgot password?" onPress={openPasswordReset} />
          )}
        </Row>
      </Column>
    </Column>
  );
}
