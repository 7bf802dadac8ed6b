import { classifyError } from '../db/errors';
import type { FailureReason } from '../domain/failureReason';
import type { Services } from './services';

/**
 * JavaScript engines quote the values that they name in a message. The match runs from the first
 * quotation mark to the last, because a value can contain one.
 */
const QUOTED_TEXT = /['"`].*['"`]/s;
const STACK_FRAME = /^ +at .*:\d+:\d+\)?$/gm;

/** SQLite's messages never include bound values, and the app's own name only ids and dates. */
function describeError(error: unknown): string {
  const stackFrames = (error instanceof Error && error.stack?.match(STACK_FRAME)) || [];
  return [String(error).replace(QUOTED_TEXT, '[redacted]'), ...stackFrames].join('\n');
}

/** Logs the failure of `operation` to the local console, without user text, and returns its reason. */
export function reportError(services: Services, operation: string, error: unknown): FailureReason {
  services.logError(`${operation} failed: ${describeError(error)}`);
  return classifyError(error);
}
