import {render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {emitNativeEvent, getNativeView, listNativeViews} from '../../../jest/nativeViews';
import {webViewModule} from '../../../jest/phoneModules';
import {WebView} from './WebView';

const HTTPS_URL = 'https://webcam.example/stelvio';
const HTTP_URL = 'http://webcam.example/stelvio';
const LOCK_IDENTIFIER = 1;

function renderWebView(url = HTTPS_URL) {
  const callbacks = {onProgress: jest.fn(), onLoad: jest.fn(), onError: jest.fn()};
  render(<WebView url={url} {...callbacks} />);
  return callbacks;
}

function requestNavigation(request) {
  emitNativeEvent('RNCWebView', 'onShouldStartLoadWithRequest', {
    lockIdentifier: LOCK_IDENTIFIER,
    ...request,
  });
}

test('a loading page reports its progress', () => {
  const {onProgress} = renderWebView();

  emitNativeEvent('RNCWebView', 'onLoadingProgress', {progress: 0.4});

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('a finished page calls onLoad', () => {
  const {onLoad} = renderWebView();

  emitNativeEvent('RNCWebView', 'onLoadingFinish');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(['onLoadingError', 'onHttpError', 'onContentProcessDidTerminate'])(
  'the native event %s calls onError',
  propName => {
    const {onError} = renderWebView();

    emitNativeEvent('RNCWebView', propName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('the body of an HTTP error response does not call onLoad', () => {
  const {onLoad} = renderWebView();

  emitNativeEvent('RNCWebView', 'onHttpError', {statusCode: 404});
  emitNativeEvent('RNCWebView', 'onLoadingFinish');

  expect(onLoad).not.toHaveBeenCalled();
});

test('a network error after the finish event, as Android orders them, calls onError', () => {
  const {onError} = renderWebView();

  emitNativeEvent('RNCWebView', 'onLoadingFinish');
  emitNativeEvent('RNCWebView', 'onLoadingError');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('an initial http URL fails without loading', () => {
  const {onError} = renderWebView(HTTP_URL);

  expect(listNativeViews('RNCWebView')).toHaveLength(0);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a redirect of the initial URL to http calls onError', () => {
  const {onError} = renderWebView();

  requestNavigation({url: HTTP_URL});

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a blocked inline frame does not call onError', () => {
  const {onError} = renderWebView();

  requestNavigation({url: HTTP_URL, isTopFrame: false});

  expect(onError).not.toHaveBeenCalled();
});

test('a blocked link on a loaded page does not call onError', () => {
  const {onError} = renderWebView();
  emitNativeEvent('RNCWebView', 'onLoadingFinish');

  requestNavigation({url: HTTP_URL});

  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [HTTPS_URL, true],
  ['about:blank', true],
  [HTTP_URL, false],
  ['file:///webcam.html', false],
  ['market://details?id=example', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  renderWebView();

  requestNavigation({url});

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    isAllowed,
    LOCK_IDENTIFIER,
  );
});

test('a URL with another scheme is not passed to other apps', () => {
  renderWebView();

  requestNavigation({url: 'market://details?id=example'});

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a page gets no file, location, camera, window or app access', () => {
  renderWebView();

  expect(getNativeView('RNCWebView').props).toMatchObject({
    allowFileAccess: false,
    geolocationEnabled: false,
    hasOnOpenWindowEvent: true,
    mediaCapturePermissionGrantType: 'deny',
    messagingEnabled: false,
  });
});
