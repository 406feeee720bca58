import { basicText } from '@butcher/core/locales/common/basics';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useText } from '../device/language';
import { Button } from './Button';
import { Stack } from './layout';
import { Notice } from './Notice';
import { space } from './theme';
import type { WebFrameProps } from './WebFrame';

const PATIENCE_MS = { loading: 10_000, loaded: 1000 };

/** A browser calls its own error page "loaded", so a page has loaded only once it has posted something. */
function Attempt({ url, title, onMessage, onRetry }: WebFrameProps & { onRetry: () => void }): ReactNode {
  const say = useText(basicText);
  const frame = useRef<HTMLIFrameElement>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'silent' | 'heard'>('loading');

  useLayoutEffect(() => {
    function listen({ source, origin, data }: MessageEvent<unknown>): void {
      const isFromFrame = source === frame.current?.contentWindow && origin === new URL(url).origin;
      if (!isFromFrame || typeof data !== 'string') return;
      setStatus('heard');
      onMessage(data);
    }
    addEventListener('message', listen);
    return () => removeEventListener('message', listen);
  }, [url, onMessage]);

  useEffect(() => {
    if (status === 'silent' || status === 'heard') return;
    const waiting = setTimeout(() => setStatus('silent'), PATIENCE_MS[status]);
    return () => clearTimeout(waiting);
  }, [status]);

  return (
    <>
      {status === 'silent' && (
        <Stack style={{ padding: space.l, paddingTop: 0 }}>
          <Notice tone="warn" text={say.pageNotLoaded}>
            <Button label={say.retry} onPress={onRetry} />
          </Notice>
        </Stack>
      )}
      <iframe
        ref={frame}
        src={url}
        title={title}
        allow="payment"
        // An empty frame is white, in the dark theme too.
        style={{ flex: 1, border: 0, opacity: status === 'loading' ? 0 : 1 }}
        onLoad={() => setStatus((known) => (known === 'loading' ? 'loaded' : known))}
      />
    </>
  );
}

export function WebFrame(props: WebFrameProps): ReactNode {
  const [tries, setTries] = useState(0);
  // A new frame for each page, or the browser's Back would step through them.
  return <Attempt key={`${tries} ${props.url}`} {...props} onRetry={() => setTries(tries + 1)} />;
}
