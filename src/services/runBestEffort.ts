/**
 * Starts `effect` synchronously and ignores its failure. For sound, haptics and keep-awake, which
 * must never block an entry or its animation.
 */
export async function runBestEffort(effect: () => Promise<void> | void): Promise<void> {
  try {
    await effect();
  } catch {
    // The user cannot act on the failure, and the visual feedback still shows.
  }
}
