import { Asset } from 'expo-asset';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import viewerPage from '@/assets/generated/pdfViewer.html';
import { fileStorage } from '@/lib/services/fileStorage';
import type { PdfViewerMessage } from '@/types/pdfViewerMessage';
import type { PdfViewerProps } from '@/types/services';

const CHUNK_LENGTH = 512 * 1024;
const PAGE_URL = 'about:blank';

async function readViewerHtml(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  return readAsStringAsync(localUri ?? uri);
}

/**
 * Shows a PDF with the bundled PDF.js page, because Android's WebView cannot show one by itself.
 * The page receives the file as script arguments, so it needs no file or network access.
 */
export function WebViewPdfViewer({ fileUri, onPageChange, onError }: PdfViewerProps) {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);

  useEffect(() => {
    readViewerHtml().then(setHtml, onError);
  }, [onError]);

  async function sendPdf() {
    const base64 = await fileStorage.readFileAsBase64(fileUri);
    for (let start = 0; start < base64.length; start += CHUNK_LENGTH) {
      const chunk = base64.slice(start, start + CHUNK_LENGTH);
      webViewRef.current?.injectJavaScript(`window.appendPdfChunk(${JSON.stringify(chunk)});`);
    }
    webViewRef.current?.injectJavaScript('window.openPdf();');
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message: PdfViewerMessage = JSON.parse(nativeEvent.data);
    if (message.type === 'ready') {
      sendPdf().catch(onError);
    } else if (message.type === 'page') {
      onPageChange({ pageNumber: message.pageNumber, pageCount: message.pageCount });
    } else {
      onError();
    }
  }

  if (html === null) {
    return null;
  }
  return (
    <WebView
      key={fileUri}
      ref={webViewRef}
      source={{ html }}
      // An address outside `originWhitelist` would open in the browser rather than be refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={handleMessage}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
