import { createContext, type ReactNode } from 'react';

/** The full-width row that every `Overlay` shows at its top, because a modal covers the screen's. */
export const OverlayBannerContext = createContext<ReactNode>(null);
