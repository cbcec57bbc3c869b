import { openURL } from 'expo-linking';

import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { useServices } from '@/hooks/useServices';

import { Sheet } from './Sheet';

interface CommunityRulesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAccept: () => void;
}

const RULES = [
  {
    icon: 'construct-outline',
    title: 'Share your own work',
    subtitle: 'Only designs, photos and instructions that you made or may share',
  },
  {
    icon: 'happy-outline',
    title: 'Keep it suitable for all ages',
    subtitle: 'No sexual, hateful, graphic or illegal content',
  },
  {
    icon: 'heart-outline',
    title: 'Be kind',
    subtitle: 'No harassment, spam or personal details',
  },
] as const;

export function CommunityRulesSheet({ onAccept, ...sheetProps }: CommunityRulesSheetProps) {
  const { apiBaseUrl } = useServices();
  return (
    <Sheet
      {...sheetProps}
      title="Community rules"
      subtitle="Anyone can see what you publish"
      icon="people-outline"
      footer={<Button label="Accept the rules" onPress={onAccept} />}
    >
      <ListCard>
        {RULES.map((rule) => (
          <ListRow key={rule.title} {...rule} />
        ))}
      </ListCard>
      <AppText variant="bodySmall" color="textSecondary">
        A MOC that breaks the rules is taken down, and its builder may be suspended.
      </AppText>
      <TextButton
        label="Read the full rules"
        icon="open-outline"
        onPress={() => void openURL(`${apiBaseUrl}/rules`)}
      />
    </Sheet>
  );
}
