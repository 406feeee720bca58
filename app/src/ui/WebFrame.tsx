import { ApiError } from '@butcher/core/contract/errors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { openInOtherApp } from '../device/other-apps';
import { Loading, Pending } from './states';
import { useTheme } from './theme';

export interface WebFrameProps {
  url: string;
  title: string;
  /** Called only for messages from the origin of `url`. */
  onMessage: (text: string) => void;
}

const PAGE_OR_FRAME = /^(https?|about|blob|data):/i;

/**
 * The WebView's own rule stops a bank's inline frames, and opens only the apps that the build has named.
 * A challenge may lead to any bank's app.
 */
function loadOrHandOver({ url }: { url: string }): boolean {
  if (PAGE_OR_FRAME.test(url)) return true;
  // Without that app, the bank's page stays and offers its other ways.
  void openInOtherApp(url);
  return false;
}

/** Android names the sender by its origin, which is "null" for a sandboxed frame. */
const isSameOrigin = (sender: string, url: string): boolean =>
  URL.canParse(sender) && new URL(sender).origin === new URL(url).origin;

export function WebFrame({ url, title, onMessage }: WebFrameProps): ReactNode {
  const [error, setError] = useState<ApiError | null>(null);
  // A WebView is white until its page has drawn itself.
  const ground = { backgroundColor: useTheme().colors.card };
  const [life, setLife] = useState(0);
  // The system may end the page's process while the person is in the bank's app.
  const revive = (): void => setLife(life + 1);

  if (error)
    return <Pending reading={{ data: undefined, error, isFetching: false, refetch: () => setError(null) }} />;
  return (
    <WebView
      key={life}
      source={{ uri: url }}
      aria-label={title}
      style={ground}
      startInLoadingState
      renderLoading={() => (
        <View style={[StyleSheet.absoluteFill, ground]}>
          <Loading />
        </View>
      )}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={loadOrHandOver}
      // A new window would replace the challenge on iOS, and be lost on Android.
      onOpenWindow={({ nativeEvent }) => void openInOtherApp(nativeEvent.targetUrl)}
      onError={() => setError(new ApiError('unreachable'))}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= 500) setError(new ApiError('gateway_unavailable'));
      }}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      onMessage={({ nativeEvent }) => {
        if (isSameOrigin(nativeEvent.url, url)) onMessage(nativeEvent.data);
      }}
    />
  );
}
