import { WebView as NativeWebView } from 'react-native-webview';

/** Keeps no cookies or storage, so the site cannot link one visit to the next with them. */
export function WebView({ url, onLoad, onError, style }) {
  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      containerStyle={style}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
