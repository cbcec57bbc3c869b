import { useMemo } from 'react';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Column';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectUnsoldCopies } from '@/redux/selectors/records';
import { listLocations, suggestLocations } from '@/utils/locations';

interface LocationFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  error?: string;
}

/** Suggests the locations that the user's copies already have. */
export function LocationField(fieldProps: LocationFieldProps) {
  const copies = useAppSelector(selectUnsoldCopies);
  const locations = useMemo(() => listLocations(copies), [copies]);
  const suggestions = suggestLocations(locations, fieldProps.value);

  return (
    <Column gap="xs">
      <TextField
        label="Storage location"
        icon="location-outline"
        placeholder="Shelf, box or room"
        autoComplete="off"
        returnKeyType="done"
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((location) => (
            <Chip
              key={location}
              label={location}
              onPress={() => fieldProps.onChangeText(location)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
