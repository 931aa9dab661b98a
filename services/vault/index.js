import { createAttempts } from './attempts.js';
import { createAutoLock } from './auto_lock.js';
import { createBiometrics } from './biometrics.js';
import { createOutcomes } from './outcomes.js';
import { createPasswords } from './passwords.js';
import { createSession } from './session.js';
import { createVault } from './vault.js';

export const VAULT_SERVICES = {
    session: createSession,
    outcomes: createOutcomes,
    vault: createVault,
    autoLock: createAutoLock,
    attempts: createAttempts,
    biometrics: createBiometrics,
    passwords: createPasswords,
};

/** What screens may reach of each service. The vault key and key sets are not among it. */
export const VAULT_FACE = {
    vault: ['store', 'document', 'load', 'erase', 'configure', 'prefer', 'dismissRepair'],
    session: ['store', 'lock'],
    outcomes: ['store', 'dismiss'],
    attempts: ['secondsToWait'],
    biometrics: ['isAvailable', 'enable', 'optIn', 'disable', 'unlock'],
    passwords: ['setUp', 'unlock', 'change'],
};
