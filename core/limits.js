export const MAX_FILE_BYTES = 2 ** 32;
export const MAX_RECIPIENTS = 50;
/** The UTF-8 bytes of a text message. */
export const MAX_TEXT_BYTES = 128 * 1024;
/** The UTF-16 units of a text that is searched for a card or a message. */
export const MAX_ARMOR_LENGTH = 2 ** 20;
export const MAX_BACKUP_BYTES = 16 * 1024;
/** The code points of a person's name. */
export const MAX_NAME_LENGTH = 64;
