import { createAttempts } from './attempts.js';
import { createAutoLock } from './auto_lock.js';
import { createBiometrics } from './biometrics.js';
import { createOutcomes } from './outcomes.js';
import { createPasswords } from './passwords.js';
import { createSession } from './session.js';
import { createVault } from './vault.js';

export function createVaultServices({ core, storage, vaultFlag, keystore, lifecycle, translate }) {
    const session = createSession({ core });
    const outcomes = createOutcomes({ session, lifecycle });
    const vault = createVault({ core, storage, vaultFlag, session });
    const autoLock = createAutoLock({ vault, session });
    const attempts = createAttempts({ vault });
    const biometrics = createBiometrics({
        keystore,
        translate,
        vault,
        session,
        attempts,
        autoLock,
        outcomes,
    });
    const passwords = createPasswords({ core, vault, session, attempts, biometrics, outcomes });
    return { session, outcomes, vault, autoLock, attempts, biometrics, passwords };
}

/** What screens may reach of each service. The vault key and key sets are not among it. */
export const VAULT_FACE = {
    vault: ['store', 'document', 'load', 'erase', 'configure', 'prefer', 'dismissRepair'],
    session: ['store', 'lock'],
    outcomes: ['store', 'dismiss'],
    attempts: ['secondsToWait'],
    biometrics: ['isAvailable', 'enable', 'optIn', 'disable', 'unlock'],
    passwords: ['setUp', 'unlock', 'change'],
};
