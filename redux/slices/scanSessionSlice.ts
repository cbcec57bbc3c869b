import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sortBy, unionBy } from 'es-toolkit';

import type { ScannedBox, ScanResult } from '@/types/scanner';

interface ScanSessionState {
  boxes: ScannedBox[];
  currentResult: ScanResult | null;
}

const initialState: ScanSessionState = { boxes: [], currentResult: null };

function addMatchedBox({ boxes }: ScanSessionState, result: ScanResult): void {
  if (result.status === 'matched' && !boxes.some((box) => box.text === result.text)) {
    const boxNumber = (boxes.at(-1)?.boxNumber ?? 0) + 1;
    boxes.push({ text: result.text, boxNumber, entry: result.entry });
  }
}

export const scanSessionSlice = createSlice({
  name: 'scanSession',
  initialState,
  reducers: {
    codeScanned(state, { payload: result }: PayloadAction<ScanResult>) {
      state.currentResult = result;
      addMatchedBox(state, result);
    },
    /** A late response still adds its box, but never replaces the result of a later scan. */
    lookupFinished(state, { payload: result }: PayloadAction<ScanResult>) {
      if (state.currentResult?.text === result.text) {
        state.currentResult = result;
      }
      addMatchedBox(state, result);
    },
    resultDismissed(state) {
      state.currentResult = null;
    },
    boxesRemoved(state, { payload: boxes }: PayloadAction<ScannedBox[]>) {
      const texts = boxes.map((box) => box.text);
      state.boxes = state.boxes.filter((box) => !texts.includes(box.text));
      if (state.currentResult && texts.includes(state.currentResult.text)) {
        state.currentResult = null;
      }
    },
    boxesRestored(state, { payload: boxes }: PayloadAction<ScannedBox[]>) {
      const mergedBoxes = unionBy(boxes, state.boxes, (box) => box.text);
      state.boxes = sortBy(mergedBoxes, ['boxNumber']);
    },
  },
  selectors: {
    selectBoxes: (state) => state.boxes,
    selectScanResult: (state) => state.currentResult,
  },
});

export const { codeScanned, lookupFinished, resultDismissed, boxesRemoved, boxesRestored } =
  scanSessionSlice.actions;
export const { selectBoxes, selectScanResult } = scanSessionSlice.selectors;
