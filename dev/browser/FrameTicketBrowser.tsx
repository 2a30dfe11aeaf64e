import { useEffect, type ReactElement } from 'react';
import type { TicketBrowserProps } from '../../src/platform/ticketBrowser';

/** The browser preview's stand-in for the web view. A frame reports no load error, so a request probes the URL. */
export function FrameTicketBrowser({ url, onProgress, onLoadError }: TicketBrowserProps): ReactElement {
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).catch(onLoadError);
  }, [url, onLoadError]);
  return (
    <iframe
      title={url}
      src={url}
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
