import { useLocalSearchParams } from 'expo-router';

import { MocDetailScreen } from '@/screens/mocDetail/MocDetailScreen';

export default function MocDetailRoute() {
  const { mocId } = useLocalSearchParams<{ mocId: string }>();
  return <MocDetailScreen mocId={mocId} />;
}
