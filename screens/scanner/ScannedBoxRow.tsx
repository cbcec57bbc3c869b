import { ItemImage } from '@/components/artwork/ItemImage';
import { Card } from '@/components/cards/Card';
import { CheckMark } from '@/components/forms/CheckMark';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import type { ScannedBoxWithOwnership } from '@/types/scanner';
import { joinDetails } from '@/utils/joinDetails';

import { BoxBadges } from './BoxBadges';

interface ScannedBoxRowProps {
  box: ScannedBoxWithOwnership;
  isChosen: boolean;
  onToggle: () => void;
}

export function ScannedBoxRow({ box, isChosen, onToggle }: ScannedBoxRowProps) {
  const { item, series } = box.entry;
  return (
    <ScalePressable role="checkbox" aria-checked={isChosen} onPress={onToggle}>
      <Card padding="compact" isSelected={isChosen}>
        <Row gap="lg">
          <ItemImage item={item} size={64} />
          <Column gap="xxs" flex={1}>
            <AppText variant="title3" numberOfLines={2}>
              {item.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails([`Box ${box.boxNumber}`, series.name])}
            </AppText>
            <BoxBadges box={box} />
          </Column>
          <CheckMark isChecked={isChosen} />
        </Row>
      </Card>
    </ScalePressable>
  );
}
