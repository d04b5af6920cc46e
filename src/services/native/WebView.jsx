import {useEffect, useRef} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';
import {FIT_IMAGE_SCRIPT, RESTRICT_PAGE_SCRIPT} from './webViewScripts';

const HTTPS_URL_PATTERN = /^https:\/\//i;
const HTTP_URL_PATTERN = /^http:\/\//i;
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];
// The library opens URLs outside `originWhitelist` in other apps. With every origin listed,
// `shouldStartLoad` decides instead.
const ALL_ORIGINS = ['*'];
// Android's view manager casts this prop to an array, and would crash on the documented string.
const NO_DATA_DETECTORS = ['none'];

// Without an `onOpenWindow` handler, Android passes the URL of a new window to other apps.
function ignoreNewWindow() {}

/**
 * Shows an untrusted https page. `onError` can follow `onLoad`, and is final: remount to retry.
 * The library reports network and HTTP errors for the main frame only.
 */
export function WebView({url, onProgress, onLoad, onError, style}) {
  const statusRef = useRef('loading');
  const isHttps = HTTPS_URL_PATTERN.test(url);

  // Android does not call `shouldStartLoad` for the initial URL.
  useEffect(() => {
    if (!isHttps) {
      onError();
    }
  }, [isHttps, onError]);

  function handleLoad() {
    // The body of an HTTP error response also fires the load event.
    if (statusRef.current === 'loading') {
      statusRef.current = 'loaded';
      onLoad();
    }
  }

  function handleError() {
    statusRef.current = 'failed';
    onError();
  }

  // Android omits `isTopFrame`, and asks about http URLs for the main frame only.
  function shouldStartLoad({url: requestUrl, isTopFrame = true}) {
    // Blocking a redirect of the initial URL leaves a blank page and fires no error event.
    if (statusRef.current === 'loading' && isTopFrame && HTTP_URL_PATTERN.test(requestUrl)) {
      handleError();
    }
    return HTTPS_URL_PATTERN.test(requestUrl) || INLINE_FRAME_URLS.includes(requestUrl);
  }

  if (!isHttps) {
    return null;
  }

  return (
    <NativeWebView
      source={{uri: url}}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess={false}
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      mixedContentMode="never"
      thirdPartyCookiesEnabled={false}
      injectedJavaScript={FIT_IMAGE_SCRIPT}
      injectedJavaScriptBeforeContentLoaded={RESTRICT_PAGE_SCRIPT}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={ignoreNewWindow}
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
    />
  );
}
