/**
 * The folders of the app's cache: copies that were handed over, the copy being read, decrypted
 * output and encrypted output.
 */
export const AREAS = ['incoming', 'staging', 'plain', 'sealed'];
