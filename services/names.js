import { CodedError, isValidName } from '../core/index.js';

// Controls, direction marks and blanks with no width. Joiners stay: emoji and Persian need them.
export const HIDDEN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2028\u2029\u2060-\u2064\ufeff]/gu;

/** A name as one line that cannot reorder or hide the text around it. */
export const visibleName = (name) => name.replace(/\s+/g, ' ').replace(HIDDEN, '').trim();

/** The name that the user typed for an identity or contact, or a refusal. */
export function checkedName(typed) {
    const name = visibleName(typed);
    if (!isValidName(name)) throw new CodedError('invalid_name');
    return name;
}
