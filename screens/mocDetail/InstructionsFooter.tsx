import { router } from 'expo-router';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { useIsLargeText } from '@/components/theme';
import type { MediaFile, MocDetail } from '@/redux/api/generated/studshelfApi';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount } from '@/utils/numbers';

function describeInstructions(files: MediaFile[]): string {
  const pdfCount = files.filter((file) => file.kind === 'pdf').length;
  const imageCount = files.length - pdfCount;
  return joinDetails([
    pdfCount > 0 ? formatCount(pdfCount, 'PDF') : null,
    imageCount > 0 ? formatCount(imageCount, 'picture') : null,
  ]);
}

export function InstructionsFooter({ moc }: { moc: MocDetail }) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="lg">
      {!isLargeText && (
        <Column gap="xxs" flex={3}>
          <AppText variant="bodySmall" weight="bold">
            Instructions
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeInstructions(moc.instructions)}
          </AppText>
        </Column>
      )}
      <Button
        label="View instructions"
        icon="document-text-outline"
        flex={5}
        onPress={() => router.push(`/mocs/${moc.id}/instructions`)}
      />
    </Row>
  );
}
