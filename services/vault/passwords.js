import { CodedError, SALT_BYTES, randomBytes } from '../../core/index.js';

const MIN_PASSWORD_LENGTH = 10;

/** What keyboards type unseen in Persian and emoji: joiners, variation selectors and a flag's tags. */
const TYPED_UNSEEN = /\u200c|\u200d|\ufe0e|\ufe0f|\u{1f3f4}[\u{e0020}-\u{e007e}]+\u{e007f}/gu;

/** What pasting can bring along unseen, and the user could not type again. */
const INVISIBLE = {
    password_control: /\p{Cc}/u,
    password_invisible: /\p{Default_Ignorable_Code_Point}/u,
    password_edge_space: /^\s|\s$/,
};

/** The codes with which a new password is refused for what it is, its confirmation aside. */
export const PASSWORD_FLAWS = ['password_too_short', ...Object.keys(INVISIBLE)];

const areSame = (one, other) => one.normalize('NFC') === other.normalize('NFC');

/** The rule for any new password, the app's or a backup's. */
export function checkNewPassword({ password, confirmation }) {
    for (const [code, pattern] of Object.entries(INVISIBLE)) {
        if (pattern.test(password.replace(TYPED_UNSEEN, '_'))) throw new CodedError(code);
    }
    const { length } = [...password.normalize('NFC')];
    if (length < MIN_PASSWORD_LENGTH) throw new CodedError('password_too_short');
    if (!areSame(password, confirmation)) throw new CodedError('passwords_differ');
}

/** Everything that asks for the app's password. */
export function createPasswords({ core, vault, session, attempts, biometrics, outcomes }) {
    async function withKey(password, salt, task) {
        const key = await core.deriveKey(password, salt).catch((cause) => {
            throw new CodedError('engine_failed', { cause });
        });
        try {
            return await task(key, salt);
        } finally {
            key.fill(0);
        }
    }

    const withNewKey = ({ password }, task) => withKey(password, randomBytes(SALT_BYTES), task);

    /** Runs `task` with the vault key if `password` is right. */
    async function withPassword(password, task) {
        if (!password) throw new CodedError('password_required');
        await attempts.count();
        let judged = false;
        try {
            return await withKey(password, vault.salt(), async (key) => {
                const isRight = await vault.accepts(key);
                judged = true;
                if (!isRight) throw new CodedError('wrong_app_password');
                await attempts.forgive();
                return task(key);
            });
        } finally {
            if (!judged) await attempts.takeBack();
        }
    }

    return {
        confirm: (password) => withPassword(password, () => {}),

        unlock(password) {
            const wasLocked = session.watchForLock();
            return withPassword(password, (key) =>
                vault.open(key, () => {
                    if (wasLocked()) throw new CodedError('cancelled');
                }),
            );
        },

        async setUp(entry) {
            checkNewPassword(entry);
            await withNewKey(entry, vault.create);
        },

        /** Resolves to `{ biometricsOff }`: whether the change had to turn them off. */
        async change(current, entry) {
            checkNewPassword(entry);
            if (areSame(current, entry.password)) throw new CodedError('password_unchanged');
            return outcomes.watch('password', () =>
                withPassword(current, (oldKey) =>
                    withNewKey(entry, (newKey, salt) =>
                        biometrics.aroundKeyChange(() => vault.changeKey(oldKey, newKey, salt)),
                    ),
                ),
            );
        },
    };
}
