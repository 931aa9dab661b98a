import { CodedError } from '../../core/index.js';

const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 30_000;
const MOST_DOUBLINGS = 24; // Sixteen years; more would overflow a date.

function delayEarnedBy(failures) {
    const doublings = failures - FAILURES_BEFORE_DELAY;
    return doublings < 0 ? 0 : FIRST_DELAY_MS * 2 ** Math.min(doublings, MOST_DOUBLINGS);
}

function penaltyFor(failedAttempts) {
    const delay = delayEarnedBy(failedAttempts);
    return {
        failedAttempts,
        lockedUntil: delay ? new Date(Date.now() + delay).toISOString() : null,
    };
}

const msLeft = ({ lockedUntil }) =>
    lockedUntil ? Math.max(0, Date.parse(lockedUntil) - Date.now()) : 0;

/**
 * The count of wrong passwords and the delay that they earn. Both are kept in the vault, or only
 * in memory while it cannot be written.
 */
export function createAttempts({ vault }) {
    // A clock that was set back must not stretch the delay.
    const capDelay = () =>
        vault.amend(
            (config) =>
                msLeft(config) > delayEarnedBy(config.failedAttempts) &&
                penaltyFor(config.failedAttempts),
        );

    return {
        async secondsToWait() {
            await capDelay();
            return Math.ceil(msLeft(vault.document().config) / 1000);
        },

        /** Counts an attempt as failed before it is checked, so killing the app gains nothing. */
        async count() {
            await capDelay();
            await vault.amend((config) => {
                if (msLeft(config) > 0) throw new CodedError('too_many_attempts');
                return penaltyFor(config.failedAttempts + 1);
            });
        },

        /** Undoes `count` for a password that was never checked. `count` passed, so no delay was due. */
        takeBack: () =>
            vault.amend(({ failedAttempts }) => ({
                failedAttempts: Math.max(0, failedAttempts - 1),
                lockedUntil: null,
            })),

        forgive: () => vault.amend(({ failedAttempts }) => failedAttempts && penaltyFor(0)),
    };
}
