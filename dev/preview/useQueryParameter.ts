import { useSyncExternalStore } from 'react';

function subscribeToHistory(onChange: () => void): () => void {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
}

/** Returns the query parameter `name`, and follows a change to it that does not reload the page. */
export function useQueryParameter(name: string): string | null {
  return useSyncExternalStore(subscribeToHistory, () =>
    new URLSearchParams(window.location.search).get(name),
  );
}
