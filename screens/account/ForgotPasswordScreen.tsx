import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NewPasswordStep } from './NewPasswordStep';
import { ResetEmailStep, type ResetRequest } from './ResetEmailStep';

export function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [resetRequest, setResetRequest] = useState<ResetRequest | null>(null);

  if (resetRequest) {
    return <NewPasswordStep {...resetRequest} onBack={() => setResetRequest(null)} />;
  }
  return (
    <ResetEmailStep
      initialEmail={email}
      onContinue={(request) => {
        setEmail(request.email);
        setResetRequest(request);
      }}
    />
  );
}
