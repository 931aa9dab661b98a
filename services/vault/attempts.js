import { CodedError } from '../../core/index.js';
import { withConfig } from './document.js';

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

const msLeft = ({ config }) =>
    config.lockedUntil ? Math.max(0, Date.parse(config.lockedUntil) - Date.now()) : 0;

/** The count of wrong passwords and the delay that they earn, both kept in the vault. */
export function createAttempts({ vault }) {
    // A clock that was set back must not stretch the delay.
    const capDelay = () =>
        vault.update((document) => {
            const { failedAttempts } = document.config;
            return msLeft(document) > delayEarnedBy(failedAttempts)
                ? withConfig(document, penaltyFor(failedAttempts))
                : document;
        });

    return {
        async secondsToWait() {
            await capDelay();
            return Math.ceil(msLeft(vault.document()) / 1000);
        },

        /** Counts an attempt as failed before it is checked, so killing the app gains nothing. */
        async count() {
            await capDelay();
            await vault.update((document) => {
                if (msLeft(document) > 0) throw new CodedError('too_many_attempts');
                return withConfig(document, penaltyFor(document.config.failedAttempts + 1));
            });
        },

        /** A failed write leaves the count too high, which is no reason to keep the owner out. */
        forgive: () =>
            vault
                .update((document) =>
                    document.config.failedAttempts ? withConfig(document, penaltyFor(0)) : document,
                )
                .catch(() => {}),
    };
}
