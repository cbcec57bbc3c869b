import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { RADIUS } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectScannedBoxes } from '@/redux/selectors/bagCodes';
import { selectScanResult } from '@/redux/slices/scanSessionSlice';

import { MatchedBoxDetails } from './MatchedBoxDetails';
import { ScanHint } from './ScanHint';
import { UnmatchedCodeDetails } from './UnmatchedCodeDetails';

export function ScanResultPanel() {
  const result = useAppSelector(selectScanResult);
  const box = useAppSelector(selectScannedBoxes).find(({ text }) => text === result?.text);
  return (
    <View testID="scan-result">
      <Card style={styles.card}>
        {result === null && <ScanHint />}
        {result?.status === 'matched' && box && <MatchedBoxDetails box={box} />}
        {result && result.status !== 'matched' && (
          <UnmatchedCodeDetails status={result.status} text={result.text} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.heroArtwork } });
