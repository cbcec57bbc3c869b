import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { createStyleHook, RADIUS } from '@/components/theme';

interface CheckMarkProps {
  isChecked: boolean;
  tone?: 'primary' | 'success';
}

/** The drawing only; the pressable around it carries the role and the state. */
export function CheckMark({ isChecked, tone = 'primary' }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles[tone]]}>
      {isChecked && (
        <Icon name="checkmark" size={16} color={tone === 'primary' ? 'onPrimary' : 'onSolid'} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  success: { borderColor: colors.successSolid, backgroundColor: colors.successSolid },
}));
