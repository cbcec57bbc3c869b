import { uniq } from 'es-toolkit';

import { OptionTile } from '@/components/forms/OptionTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TextButton } from '@/components/primitives/TextButton';
import { useIsLargeText } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ThemeFacet } from '@/redux/api/generated/studshelfApi';

import { ThemeListSheet } from './ThemeListSheet';
import { ThemeSwatch } from './ThemeSwatch';

interface ThemeFilterProps {
  themes: ThemeFacet[];
  value: string | null;
  onChange: (theme: string | null) => void;
}

// The themes with the most items are gear, books and Duplo, which few collectors look for.
const FEATURED_THEMES = [
  'Star Wars',
  'Icons',
  'Technic',
  'City',
  'Creator',
  'Botanicals',
  'Ninjago',
  'Friends',
];

function listShownThemes(themes: ThemeFacet[], selectedTheme: string | null): string[] {
  const names = themes.map(({ name }) => name);
  const shownNames = uniq([
    ...FEATURED_THEMES.filter((name) => names.includes(name)),
    ...names,
  ]).slice(0, FEATURED_THEMES.length);
  if (selectedTheme === null || shownNames.includes(selectedTheme)) {
    return shownNames;
  }
  return [selectedTheme, ...shownNames.slice(0, -1)];
}

export function ThemeFilter({ themes, value, onChange }: ThemeFilterProps) {
  const listSheet = useDisclosure();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="xs">
      <SectionHeader
        variant="overline"
        title="Theme"
        trailing={<TextButton label="All themes" onPress={listSheet.open} />}
      />
      <Row isWrapping align="stretch" role="radiogroup" aria-label="Theme">
        {listShownThemes(themes, value).map((theme) => (
          <OptionTile
            key={theme}
            label={theme}
            leading={<ThemeSwatch theme={theme} />}
            isSelected={theme === value}
            onPress={() => onChange(theme === value ? null : theme)}
            style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : '45%' }}
          />
        ))}
      </Row>
      {listSheet.isOpen && (
        <ThemeListSheet
          themes={themes}
          value={value}
          onSelect={onChange}
          onClose={listSheet.close}
        />
      )}
    </Column>
  );
}
