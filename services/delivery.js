/**
 * A delivery is what is known about something that was to leave the app: 'unsent', 'unconfirmed'
 * when the system did not say how a share or a save ended, or 'sent'. Files, messages and backups
 * all follow these rules, and the share adapter reports each attempt in the same words.
 */
const RISING_CERTAINTY = ['unsent', 'unconfirmed', 'sent'];

/** The delivery after one more attempt. A cancelled attempt does not undo an earlier one. */
export const afterAttempt = (delivery, outcome) =>
    RISING_CERTAINTY.indexOf(outcome) > RISING_CERTAINTY.indexOf(delivery) ? outcome : delivery;

/** The delivery after the user has answered "Did it go through?". */
export function afterAnswer(delivery, wentThrough) {
    if (delivery !== 'unconfirmed') return delivery;
    return wentThrough ? 'sent' : 'unsent';
}
