import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingReaderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera downloads a decoder unless `globalThis.BarcodeDetector` exists. */
export function installBarcodeDetector(): void {
  // The decoder is loaded now, so that a first scan also works offline.
  void prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(zxingReaderAsset).uri },
    fireImmediately: true,
  });
  Object.assign(globalThis, { BarcodeDetector });
}
