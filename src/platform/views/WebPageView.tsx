import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageViewProps } from './NativeViews';

interface NavigationRequest {
  url: string;
  /** Android omits it. */
  isTopFrame?: boolean;
}

export function WebPageView({ url, onProgress, onLoad, onError }: WebPageViewProps): ReactElement {
  // The view has no address bar, so other sites open in the browser. `originWhitelist` cannot
  // enforce this, because it matches by prefix.
  function handleNavigationRequest(request: NavigationRequest): boolean {
    const isSubframe = request.isTopFrame === false;
    if (isSubframe || new URL(request.url).origin === new URL(url).origin) return true;
    void openURL(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
