import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';

interface SignInInvitationProps {
  title: string;
  message: string;
  icon?: IconName;
}

export function SignInInvitation({ title, message, icon = 'person' }: SignInInvitationProps) {
  return (
    <EmptyState title={title} message={message} icon={icon}>
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => router.navigate('/sign-in?mode=sign-up')}
      />
    </EmptyState>
  );
}
