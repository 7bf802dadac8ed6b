import { useRef, useState } from 'react';

interface Submission {
  /** Runs `action` unless an earlier one is pending, so that a double tap submits once. */
  submitAction: (action: () => Promise<void> | void) => Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

export function useSubmit(): Submission {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second tap can arrive before the render that carries the pending status.
  const isPendingRef = useRef(false);

  async function submitAction(action: () => Promise<void> | void): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isPendingRef.current = false;
  }

  return { submitAction, isPending: status === 'pending', hasFailed: status === 'failed' };
}
