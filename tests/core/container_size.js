import { containerLength, itemLength } from '../../core/index.js';

/** The length that the app foresees for a container of these items, each `{ size, meta }`. */
export const containerSize = (items, recipientCount) =>
    containerLength(
        items.reduce((sum, item) => sum + itemLength(item), 0),
        recipientCount,
    );
