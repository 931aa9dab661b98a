import { createAttempts } from './attempts.js';
import { createAutoLock } from './auto_lock.js';
import { createBiometrics } from './biometrics.js';
import { createOutcomes } from './outcomes.js';
import { createPasswords } from './passwords.js';
import { createSession } from './session.js';
import { createVault } from './vault.js';

export function addVaultServices(app) {
    app.session = createSession(app);
    app.vault = createVault(app);
    app.autoLock = createAutoLock(app);
    app.outcomes = createOutcomes(app);
    app.attempts = createAttempts(app);
    app.biometrics = createBiometrics(app);
    app.passwords = createPasswords(app);
}

export async function startVault({ vault, biometrics }) {
    await vault.load();
    await biometrics.dropUnusedKey();
}

/** What screens may reach of each service. The vault key and key sets are not among it. */
export const VAULT_FACE = {
    vault: ['store', 'document', 'load', 'erase', 'configure', 'prefer'],
    session: ['store', 'lock'],
    outcomes: ['store', 'dismiss'],
    attempts: ['secondsToWait'],
    biometrics: ['isAvailable', 'enable', 'optIn', 'disable', 'unlock'],
    passwords: ['setUp', 'unlock', 'change'],
};
