import { useLocalSearchParams } from 'expo-router';

import { MocPartsScreen } from '@/screens/mocDetail/MocPartsScreen';

export default function MocPartsRoute() {
  const { mocId } = useLocalSearchParams<{ mocId: string }>();
  return <MocPartsScreen mocId={mocId} />;
}
