import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { useColors } from '@/hooks/useColors';
import type { ColorVariant } from '@/redux/api/generated/studshelfApi';

import { DetailSection } from './DetailSection';

interface KnownColorsProps {
  variants: ColorVariant[];
  value: ColorVariant | null;
  onChange: (variant: ColorVariant | null) => void;
}

/** The chosen color is used for the part's image and for a new copy. */
export function KnownColors({ variants, value, onChange }: KnownColorsProps) {
  const { colors, findColor } = useColors();
  if (variants.length === 0 || colors.length === 0) {
    return null;
  }
  return (
    <DetailSection title="Colours" count={variants.length}>
      <ChipRow>
        {variants.map((variant) => {
          const color = findColor(variant.colorId);
          const isSelected = variant.colorId === value?.colorId;
          return (
            color && (
              <Chip
                key={color.id}
                label={color.name}
                leading={<ColorSwatch rgb={color.rgb} size={16} />}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? null : variant)}
              />
            )
          );
        })}
      </ChipRow>
    </DetailSection>
  );
}
