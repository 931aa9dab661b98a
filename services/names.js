import { CodedError, isValidName } from '../core/index.js';

// Controls, direction marks and blanks with no width. Joiners stay: emoji and Persian need them.
export const HIDDEN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2028\u2029\u2060-\u2064\ufeff]/gu;

// White space, and the Hangul fillers and the empty Braille cell, which look the same.
export const BLANKS = /[\s\u115f\u1160\u2800\u3164\uffa0]+/g;

/** What draws nothing by itself: joiners, variation selectors, tags and accents. */
export const INKLESS = /[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

/** Whether there is nothing to see in `text`. */
export const isBlank = (text) => !text.replace(BLANKS, '').replace(INKLESS, '');

/** A name as one line that cannot reorder or hide the text around it. Empty if nothing would show. */
export function visibleName(name) {
    const line = name.replace(BLANKS, ' ').replace(HIDDEN, '').replace(BLANKS, ' ').trim();
    return isBlank(line) ? '' : line;
}

/** The name that the user typed for an identity or contact, cleaned. Throws if it is not valid. */
export function checkedName(typed) {
    const name = visibleName(typed);
    if (!isValidName(name)) throw new CodedError('invalid_name');
    return name;
}
