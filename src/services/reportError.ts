import { isCorruptionError, isTransientError } from '../db/errors';
import type { FailureReason } from '../domain/failureReason';
import type { Services } from './services';

/** Logs the failure of `operation` to the local console and returns its reason. */
export function reportError(services: Services, operation: string, error: unknown): FailureReason {
  services.logError(`${operation} failed: ${String(error)}`);
  if (isCorruptionError(error)) return 'damage';
  return isTransientError(error) ? 'storage' : 'unknown';
}
