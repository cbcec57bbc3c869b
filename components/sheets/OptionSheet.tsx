import { OptionTile } from '@/components/forms/OptionTile';
import { Column } from '@/components/layout/Column';

import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'icon'
> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that closes the sheet when made. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionTile
            key={option.label}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
