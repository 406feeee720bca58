import { useEffect, useRef, type ReactNode } from 'react';
import type { WebFrameProps } from './WebFrame';

export function WebFrame({ url, title, onMessage }: WebFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function listen({ source, origin, data }: MessageEvent<unknown>): void {
      const isFromFrame = source === frame.current?.contentWindow && origin === new URL(url).origin;
      if (isFromFrame && typeof data === 'string') onMessage(data);
    }
    addEventListener('message', listen);
    return () => removeEventListener('message', listen);
  }, [url, onMessage]);

  // A new frame for each page, or the browser's Back would step through them.
  return (
    <iframe key={url} ref={frame} src={url} title={title} allow="payment" style={{ flex: 1, border: 0 }} />
  );
}
