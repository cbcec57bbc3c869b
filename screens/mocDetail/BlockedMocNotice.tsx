import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useBuilderBlocking } from '@/hooks/useBuilderBlocking';
import { useGoBack } from '@/hooks/useGoBack';
import type { Builder } from '@/redux/api/generated/studshelfApi';

export function BlockedMocNotice({ builder }: { builder: Builder }) {
  const goBack = useGoBack();
  const { unblockBuilder, isSaving } = useBuilderBlocking();
  return (
    <ScreenLayout header={<ScreenHeader title="MOC" />}>
      <EmptyState
        icon="ban-outline"
        title={`You blocked ${builder.displayName}`}
        message="Their MOCs are hidden from you."
      >
        <Button label="Go back" onPress={goBack} />
        <Button
          label="Unblock"
          variant="secondary"
          isLoading={isSaving}
          onPress={() => unblockBuilder(builder)}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
