import { useLocalSearchParams } from 'expo-router';

import { MocEditorScreen } from '@/screens/mocEditor/MocEditorScreen';

export default function EditMocRoute() {
  const { mocId } = useLocalSearchParams<{ mocId: string }>();
  return <MocEditorScreen key={mocId} mocId={mocId} />;
}
