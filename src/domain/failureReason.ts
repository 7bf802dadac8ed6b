/** `storage` is a full or failing disk, `damage` a corrupt database, and `unknown` anything else. */
export type FailureReason = 'storage' | 'damage' | 'unknown';
