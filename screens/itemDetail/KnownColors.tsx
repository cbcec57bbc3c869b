import { partition } from 'es-toolkit';
import { useState } from 'react';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { useColors } from '@/hooks/useColors';
import type { ColorVariant } from '@/redux/api/generated/studshelfApi';

import { DetailSection } from './DetailSection';

interface KnownColorsProps {
  variants: ColorVariant[];
  value: number | null;
  onChange: (colorId: number | null) => void;
}

/** The chosen color is used for the part's image and for a new copy. */
export function KnownColors({ variants, value, onChange }: KnownColorsProps) {
  const { colors, findColor } = useColors();
  // The color that the screen opened with goes first, so that it is visible without scrolling.
  const [initialValue] = useState(value);
  const sortedVariants = partition(variants, ({ colorId }) => colorId === initialValue).flat();
  if (variants.length === 0 || colors.length === 0) {
    return null;
  }
  return (
    <DetailSection title="Colours" count={variants.length}>
      <ChipRow>
        {sortedVariants.map((variant) => {
          const color = findColor(variant.colorId);
          const isSelected = variant.colorId === value;
          return (
            color && (
              <Chip
                key={color.id}
                label={color.name}
                leading={<ColorSwatch rgb={color.rgb} size={16} />}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? null : color.id)}
              />
            )
          );
        })}
      </ChipRow>
    </DetailSection>
  );
}
