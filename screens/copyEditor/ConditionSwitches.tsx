import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { SPACING } from '@/components/theme';
import type { ItemType } from '@/redux/api/generated/studshelfApi';
import { NOT_RECORDED_LABEL } from '@/utils/copyCondition';

import type { CopyForm } from './copyForm';

interface ConditionSwitchesProps {
  form: CopyForm;
  itemType: ItemType;
}

interface ConditionSwitch {
  name: 'instructionsPresent' | 'stickersApplied' | 'yellowing' | 'isKeptBuilt';
  label: string;
  description?: string;
  itemTypes: ItemType[];
}

const CONDITION_SWITCHES: ConditionSwitch[] = [
  { name: 'instructionsPresent', label: 'Instructions included', itemTypes: ['set'] },
  { name: 'stickersApplied', label: 'Stickers applied', itemTypes: ['set'] },
  { name: 'yellowing', label: 'Yellowing', itemTypes: ['set', 'minifig', 'part'] },
  {
    name: 'isKeptBuilt',
    label: 'Keep built',
    description: 'Leave its parts out of “Can I build it?”',
    itemTypes: ['set', 'minifig'],
  },
];

/** What only an opened copy can tell. */
export function ConditionSwitches({ form, itemType }: ConditionSwitchesProps) {
  return (
    <ListCard>
      {CONDITION_SWITCHES.filter(({ itemTypes }) => itemTypes.includes(itemType)).map(
        ({ name, label, description }) => (
          <View key={name} style={styles.row}>
            <SwitchRow
              label={label}
              description={form.values[name] === null ? NOT_RECORDED_LABEL : description}
              value={form.values[name] ?? false}
              onChange={(value) => form.setFieldValue(name, value)}
            />
          </View>
        ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.xs },
});
