const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/**
 * Makes every network API throw for the rest of the test file. Returns an array that receives the
 * API's name on each call.
 */
export function recordNetworkCalls() {
  const calls: string[] = [];
  for (const apiName of NETWORK_APIS) {
    Object.defineProperty(globalThis, apiName, {
      configurable: true,
      value: function rejectCall() {
        calls.push(apiName);
        throw new TypeError(`${apiName} is unavailable offline`);
      },
    });
  }
  return calls;
}
