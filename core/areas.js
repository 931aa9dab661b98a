/**
 * The folders of the app's cache: copies that were handed over, the copy being read, decrypted
 * output, encrypted output, and the record of a job that outlives a restart.
 */
export const AREAS = ['incoming', 'staging', 'plain', 'sealed', 'record'];
