import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface WebFrameProps {
  url: string;
  title: string;
  /** Called only for messages from the origin of `url`. */
  onMessage: (text: string) => void;
}

export function WebFrame({ url, title, onMessage }: WebFrameProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      startInLoadingState
      onMessage={({ nativeEvent }) => {
        if (new URL(nativeEvent.url).origin === new URL(url).origin) onMessage(nativeEvent.data);
      }}
    />
  );
}
