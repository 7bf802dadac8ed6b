import { useRef, useState } from 'react';

import type { FailureReason } from '../domain/failureReason';
import { reportError } from '../services/reportError';
import { useServices } from './useServices';

interface Submission {
  /** Runs `action` unless an earlier one is pending, so that a double tap submits once. */
  submitAction: (action: () => Promise<unknown> | void) => Promise<void>;
  isPending: boolean;
  /** Null unless the latest action rejected. */
  failureReason: FailureReason | null;
}

/** `operation` names the action in the error log. */
export function useSubmit(operation: string): Submission {
  const services = useServices();
  const [isPending, setIsPending] = useState(false);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  // A second tap can arrive before the render that carries `isPending`.
  const isPendingRef = useRef(false);

  async function submitAction(action: () => Promise<unknown> | void): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setFailureReason(null);
    try {
      await action();
    } catch (error) {
      setFailureReason(reportError(services, operation, error));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { submitAction, isPending, failureReason };
}
