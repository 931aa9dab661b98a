import { BACKUP_MAGIC } from './keys/backup.js';
import { startsWith } from './bytes.js';
import { hasCard } from './text/card.js';
import { CONTAINER_MAGIC } from './container/header.js';
import { MAX_ARMOR_LENGTH } from './limits.js';
import { hasMessage } from './text/message.js';

/** 'container', 'backup' or null, by the magic in a file's first 8 bytes. */
export function identifyBytes(firstBytes) {
    if (startsWith(firstBytes, CONTAINER_MAGIC)) return 'container';
    return startsWith(firstBytes, BACKUP_MAGIC) ? 'backup' : null;
}

/**
 * 'message', 'card' or null. One that is cut short counts; a prefix that is only mentioned does
 * not. A text with both is a message. Never throws: of a text that is too long, it reads the start.
 */
export function identifyText(text) {
    const start = text.slice(0, MAX_ARMOR_LENGTH);
    if (hasMessage(start)) return 'message';
    return hasCard(start) ? 'card' : null;
}
