import { act, render, screen } from '@testing-library/react-native';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { WebViewPdfViewer } from './WebViewPdfViewer';

const mockInjectJavaScript = jest.fn();
const PDF_URI = 'file:///cache/instructions.pdf';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///viewer.html' }) }),
  },
}));
jest.mock('expo-file-system/legacy', () => ({ readAsStringAsync: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="webView" {...props} />;
    },
  };
});

async function renderViewer(base64 = 'JVBERg==') {
  mockInjectJavaScript.mockClear();
  jest
    .mocked(readAsStringAsync)
    .mockImplementation(async (uri) => (uri === PDF_URI ? base64 : '<html>'));
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<WebViewPdfViewer fileUri={PDF_URI} {...callbacks} />);
  const { props } = await screen.findByTestId('webView');
  const postMessage = (message: object) =>
    act(async () => props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  return { ...callbacks, props, postMessage };
}

it('sends a large file in chunks and then opens it', async () => {
  const base64 = 'ABCD'.repeat(300_000);
  const { postMessage } = await renderViewer(base64);

  await postMessage({ type: 'ready' });

  const scripts = mockInjectJavaScript.mock.calls.flat();
  expect(scripts.pop()).toBe('window.openPdf();');
  expect(scripts).toHaveLength(3);
  expect(scripts.map((script) => script.split('"')[1]).join('')).toBe(base64);
});

it('reports the visible page', async () => {
  const { postMessage, onPageChange } = await renderViewer();

  await postMessage({ type: 'page', pageNumber: 3, pageCount: 24 });

  expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 3, pageCount: 24 });
});

it('reports a file that the page cannot open', async () => {
  const { postMessage, onError } = await renderViewer();

  await postMessage({ type: 'error' });

  expect(onError).toHaveBeenCalled();
});

it('refuses navigation to a web address', async () => {
  const { props } = await renderViewer();

  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});
