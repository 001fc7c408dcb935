import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import { signaturePad } from '@adapters/signaturePad';

jest.mock('react-native-webview', () => {
  const { Component } = require('react');
  return {
    WebView: class WebViewStub extends Component {
      injectJavaScript() {}
      render() {
        return null;
      }
    },
  };
});

// What the library's page posts in response to each injected call.
const PAGE_REPLIES = {
  'getData();true;': JSON.stringify([
    {
      points: [
        { x: 1, y: 2, time: 5 },
        { x: 30, y: 40, time: 9 },
      ],
    },
  ]),
  'readSignature();true;': 'data:image/png;base64,aW5r',
  'clearSignature();true;': 'CLEAR',
};

const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;
const postFromPage = (data) => getWebViewProps().onMessage({ nativeEvent: { data } });

function renderPad(props) {
  jest
    .spyOn(WebView.prototype, 'injectJavaScript')
    .mockImplementation((script) => postFromPage(PAGE_REPLIES[script]));
  const ref = createRef();
  render(<signaturePad.SignaturePad ref={ref} penColor="#111827" {...props} />);
  return ref;
}

test('reads the image and the strokes', async () => {
  const ref = renderPad();
  postFromPage('END');

  expect(await ref.current.readSignature()).toEqual({
    base64Png: 'aW5r',
    strokes: [
      [
        { x: 1, y: 2 },
        { x: 30, y: 40 },
      ],
    ],
  });
});

test('reads null before the first stroke', async () => {
  const ref = renderPad();

  expect(await ref.current.readSignature()).toBeNull();
});

test('reads null after clear', async () => {
  const ref = renderPad();
  postFromPage('END');

  ref.current.clear();

  expect(await ref.current.readSignature()).toBeNull();
});

test('resolves a pending read with null when the WebView reloads', async () => {
  const ref = renderPad();
  postFromPage('END');
  WebView.prototype.injectJavaScript.mockImplementation(() => {});
  const pendingRead = ref.current.readSignature();

  act(() => getWebViewProps().onLoadEnd());

  expect(await pendingRead).toBeNull();
});

test('rejects a read that the WebView never responds to', async () => {
  jest.useFakeTimers();
  const ref = renderPad();
  postFromPage('END');
  WebView.prototype.injectJavaScript.mockImplementation(() => {});
  const pendingRead = ref.current.readSignature();

  act(() => jest.advanceTimersByTime(5000));

  await expect(pendingRead).rejects.toMatchObject({ code: 'signature_pad_failed' });
  jest.useRealTimers();
});

test('rejects a pending read when the render process is gone', async () => {
  const ref = renderPad();
  postFromPage('END');
  WebView.prototype.injectJavaScript.mockImplementation(() => {});
  const pendingRead = ref.current.readSignature();

  act(() => getWebViewProps().onRenderProcessGone());

  await expect(pendingRead).rejects.toMatchObject({ code: 'signature_pad_failed' });
});

test('replaces the WebView when its render process is gone', () => {
  renderPad();
  const deadWebView = screen.UNSAFE_getByType(WebView).instance;

  act(() => getWebViewProps().onRenderProcessGone());

  expect(screen.UNSAFE_getByType(WebView).instance).not.toBe(deadWebView);
});

test('reports the end of each stroke', () => {
  const onStrokeEnd = jest.fn();
  renderPad({ onStrokeEnd });

  postFromPage('END');

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

test('does not let a vertical stroke scroll the page', () => {
  renderPad();

  expect(getWebViewProps()).toMatchObject({ scrollEnabled: false, bounces: false });
});
