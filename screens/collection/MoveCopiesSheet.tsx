import { useState } from 'react';

import { LocationField } from '@/components/copies/LocationField';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import { saveCopies } from '@/redux/sync/saveRecords';

import { useBulkAction, type BulkSheetProps } from './useBulkAction';

const { maxLength } = FIELD_LIMITS.CopyInput.location;

export function MoveCopiesSheet(props: BulkSheetProps) {
  const dispatch = useAppDispatch();
  const { countText, runAction, isRunning, errorMessage } = useBulkAction(props);
  const [text, setText] = useState('');
  const location = text.trim();
  const isTooLong = location.length > maxLength;

  function moveCopies() {
    const drafts = props.copies.map(({ id, item }) => ({ id, item, location }));
    runAction(() => dispatch(saveCopies(drafts)), `Moved ${countText}`);
  }

  return (
    <Sheet
      isOpen
      onClose={props.onClose}
      icon="location-outline"
      title={`Move ${countText}`}
      footer={
        <Button
          label="Move"
          isDisabled={location === '' || isTooLong}
          isLoading={isRunning}
          onPress={moveCopies}
        />
      }
    >
      <LocationField
        value={text}
        onChangeText={setText}
        error={isTooLong ? `Use at most ${maxLength} characters` : undefined}
      />
      {errorMessage && <Banner tone="danger" title={errorMessage} />}
    </Sheet>
  );
}
