import React from 'react';
import { WebView } from 'react-native-webview';
import { getHttpsHost } from '@/lib/web-address';
import type { WebPageProps } from '@/services/views';

// The library hands an address outside this list to other apps, so the filter is the callback below.
const ALL_ORIGINS = ['*'];

export default function WebPage({
  url,
  onNavigate,
  onOpenWindow,
  onProgress,
  onError,
}: WebPageProps): React.JSX.Element {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        getHttpsHost(request.url) !== null ||
        (request.isTopFrame === false && request.url.startsWith('about:'))
      }
      onNavigationStateChange={state => onNavigate(state.url)}
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      mixedContentMode="never"
      allowsBackForwardNavigationGestures
    />
  );
}
