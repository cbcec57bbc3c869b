import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ListGap } from '@/components/layout/ListGap';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { selectScannedBoxes } from '@/redux/selectors/bagCodes';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount } from '@/utils/numbers';

import { ScannedBoxRow } from './ScannedBoxRow';
import { useScannedBoxActions } from './useScannedBoxActions';

/** Opens with the needed boxes chosen. */
export function ScannedBoxesSheet({ onClose }: { onClose: () => void }) {
  const boxes = useAppSelector(selectScannedBoxes);
  const { addSealedCopies, clearBoxes } = useScannedBoxActions();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const neededTexts = boxes.filter((box) => box.isNeeded).map((box) => box.text);
  const [chosenTexts, setChosenTexts] = useState(neededTexts);
  const chosenBoxes = boxes.filter((box) => chosenTexts.includes(box.text));
  const duplicateCount = boxes.filter((box) => box.isDuplicate).length;
  const areAllChosen = chosenBoxes.length === boxes.length;

  function addChosenBoxes() {
    onClose();
    addSealedCopies(chosenBoxes);
  }

  function clearTray() {
    onClose();
    clearBoxes(boxes);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isScrollable={false}
      title="Scanned boxes"
      subtitle={joinDetails([
        `${boxes.length} scanned`,
        `${neededTexts.length} you need`,
        duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
      ])}
      footer={
        <>
          {!isSignedIn && !isOnline && <OfflineBanner message="Connect and sign in to add these" />}
          <Button
            label={
              chosenBoxes.length === 0
                ? 'Choose boxes to add'
                : `Add ${formatCount(chosenBoxes.length, 'sealed copy', 'sealed copies')}`
            }
            isDisabled={chosenBoxes.length === 0}
            onPress={addChosenBoxes}
          />
        </>
      }
    >
      <Row justify="space-between" isWrapping>
        <TextButton
          label={areAllChosen ? 'Select none' : 'Select all'}
          onPress={() => setChosenTexts(areAllChosen ? [] : boxes.map((box) => box.text))}
        />
        <TextButton
          label="Clear the list"
          icon="trash-outline"
          color="dangerText"
          onPress={clearTray}
        />
      </Row>
      <FlashList
        data={boxes}
        extraData={chosenTexts}
        keyExtractor={(box) => box.text}
        ItemSeparatorComponent={ListGap}
        renderItem={({ item: box }) => (
          <ScannedBoxRow
            box={box}
            isChosen={chosenTexts.includes(box.text)}
            onToggle={() => setChosenTexts((texts) => xor(texts, [box.text]))}
          />
        )}
      />
    </Sheet>
  );
}
