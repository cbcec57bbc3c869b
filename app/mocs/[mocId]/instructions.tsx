import { useLocalSearchParams } from 'expo-router';

import { InstructionsScreen } from '@/screens/instructions/InstructionsScreen';

export default function InstructionsRoute() {
  const { mocId } = useLocalSearchParams<{ mocId: string }>();
  return <InstructionsScreen mocId={mocId} />;
}
