import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount, formatNumber } from '@/utils/numbers';

import type { CheckProgress } from './partsCheck';

interface PartsCheckHeaderProps {
  item: ItemSummary;
  progress: CheckProgress;
  onRestart: () => void;
}

export function PartsCheckHeader({ item, progress, onRestart }: PartsCheckHeaderProps) {
  const { totalCount, checkedCount, missingCount } = progress;
  const confirmation = useDisclosure();

  function restartCheck() {
    confirmation.close();
    onRestart();
  }

  return (
    <ScreenHeader
      title="Check parts"
      subtitle={joinDetails([formatItemNumber(item), item.name])}
      trailing={
        checkedCount > 0 && (
          <IconButton
            variant="header"
            icon="refresh"
            label="Start again"
            onPress={confirmation.open}
          />
        )
      }
    >
      <Column>
        <Row justify="space-between" isWrapping>
          <AppText variant="bodySmall" weight="semibold" color="onHeader">
            {formatNumber(checkedCount)} of {formatCount(totalCount, 'piece')} checked
          </AppText>
          {missingCount > 0 && (
            <AppText variant="bodySmall" weight="bold" color="accent">
              {formatNumber(missingCount)} missing
            </AppText>
          )}
        </Row>
        <ProgressBar isOnHeader label="Pieces checked" fraction={checkedCount / totalCount} />
      </Column>
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={restartCheck}
        icon="refresh"
        title="Start again?"
        message="Every part becomes unchecked. The copy changes only when you finish the check."
        confirmLabel="Start again"
      />
    </ScreenHeader>
  );
}
