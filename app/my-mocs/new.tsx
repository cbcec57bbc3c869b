import { MocEditorScreen } from '@/screens/mocEditor/MocEditorScreen';

export default function NewMocRoute() {
  return <MocEditorScreen />;
}
