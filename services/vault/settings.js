import * as v from 'valibot';

export const AUTO_LOCK_CHOICES = [0, 60, 300, 900];

export const DEFAULT_SETTINGS = {
    autoLockSeconds: 60,
    biometricEnabled: false,
    dark: true,
    language: null,
};

/** The safest settings, which apply while the user's own cannot be read. */
export const STRICT_SETTINGS = { ...DEFAULT_SETTINGS, autoLockSeconds: 0 };

export const AutoLockSeconds = v.picklist(AUTO_LOCK_CHOICES);

/** The settings that a screen may change. */
export const SettingChanges = v.partial(
    v.strictObject({
        autoLockSeconds: AutoLockSeconds,
        dark: v.boolean(),
        language: v.nullable(v.string()),
    }),
);

export const withSettings = (contents, changes) => ({
    ...contents,
    settings: { ...contents.settings, ...changes },
});
