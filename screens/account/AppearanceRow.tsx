import { ListRow } from '@/components/cards/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDisclosure } from '@/hooks/useDisclosure';
import { preferencesChanged, selectAppearance } from '@/redux/slices/preferencesSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: "Follows your phone's setting" },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const sheet = useDisclosure();
  const label = APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label;

  return (
    <>
      <ListRow icon="moon-outline" title="Appearance" value={label} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Appearance"
        icon="moon-outline"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
      />
    </>
  );
}
