import type { Ref } from 'react';

export interface TicketBrowserHandle {
  goBack(): void;
}

export interface TicketBrowserProps {
  url: string;
  ref: Ref<TicketBrowserHandle>;
  onNavigate(page: { url: string; canGoBack: boolean }): void;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  onLoadError(): void;
  /** The page links to another app, such as a bank's. The page stays loaded. */
  onOpenAppLink(url: string): void;
}
