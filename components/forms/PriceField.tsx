import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { SIZE, SPACING } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPriceInput } from '@/utils/price';

import { TextField, type TextFieldProps } from './TextField';

interface PriceFieldProps extends Omit<TextFieldProps, 'trailing'> {
  currency: string;
  currencies: readonly string[];
  onCurrencyChange: (currency: string) => void;
}

/** `value` is the text as typed; convert it with `parsePrice`. */
export function PriceField({
  currency,
  currencies,
  onCurrencyChange,
  ...fieldProps
}: PriceFieldProps) {
  const currencySheet = useDisclosure();
  return (
    <>
      <TextField
        inputMode="decimal"
        placeholder={formatPriceInput('0')}
        {...fieldProps}
        trailing={
          <ScalePressable
            aria-label={`Currency: ${currency}`}
            onPress={currencySheet.open}
            style={styles.currencyButton}
          >
            <AppText variant="caption" weight="bold" color="textMuted">
              {currency}
            </AppText>
            <Icon name="chevron-down" size={14} color="textMuted" />
          </ScalePressable>
        }
      />
      <OptionSheet
        title="Currency"
        icon="cash-outline"
        options={currencies.map((code) => ({ value: code, label: code }))}
        value={currency}
        onChange={onCurrencyChange}
        isOpen={currencySheet.isOpen}
        onClose={currencySheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: SIZE.touchTarget,
    paddingRight: SPACING.md,
  },
});
