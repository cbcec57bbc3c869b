import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<(change: 1 | -1) => void>(() => {});

/** Hosts sheets, and hides the screen behind one from TalkBack, which has no modal views. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const changeOpenSheetCount = useCallback(
    (change: number) => setOpenSheetCount((count) => count + change),
    [],
  );

  return (
    <OpenSheetCountContext value={changeOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* Never flattened, so that changing the property does not remount the native screens. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screen}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const changeOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, [changeOpenSheetCount]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
