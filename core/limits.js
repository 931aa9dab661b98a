/** The plaintext bytes of one item, and of all the items in a container. */
export const MAX_FILE_BYTES = 2 ** 32;
export const MAX_ITEMS = 10_000;
/** The items in a set, and its parts. */
export const MAX_SET_COUNT = 1_000_000;
export const MAX_RECIPIENTS = 50;
/** The UTF-8 bytes of a text message. */
export const MAX_TEXT_BYTES = 128 * 1024;
/** The UTF-16 units of a text that is searched for cards and messages. */
export const MAX_ARMOR_LENGTH = 2 ** 20;
/** The cards and messages in one text. */
export const MAX_BLOCKS = 100;
export const MAX_BACKUP_BYTES = 2 * 1024 * 1024;
/** The contacts in a backup. */
export const MAX_CONTACTS = 800;
/** The code points of a person's name. */
export const MAX_NAME_LENGTH = 64;
