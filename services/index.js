import { createCore, trustedEngine } from '../core/index.js';
import { createAttempts } from './vault/attempts.js';
import { createAudience } from './people/audience.js';
import { createAutoLock } from './vault/auto_lock.js';
import { createJob } from './jobs/job.js';
import { createBiometrics } from './vault/biometrics.js';
import { createContacts } from './people/contacts.js';
import { createExports } from './jobs/exports.js';
import { createIdentities } from './people/identities.js';
import { createInbox } from './jobs/inbox.js';
import { createLibrary } from './jobs/library.js';
import { createMessages } from './jobs/messages.js';
import { createPasswords } from './vault/passwords.js';
import { createPicking } from './jobs/picking.js';
import { createPreviews } from './jobs/previews.js';
import { createSession } from './vault/session.js';
import { createTempFiles } from './jobs/temp_files.js';
import { createVault } from './vault/vault.js';

/**
 * Launches the app's services on a device: each is handed the adapters and the services before it.
 * `translate(language, key)` supplies the words of the system's biometric prompt.
 */
export async function launch(device, translate) {
    await device.singleInstance.claim();
    const app = { ...device, lingerMs: device.share.lingerMs };
    app.core = createCore(await trustedEngine(device.engine.load));
    app.vault = createVault(app);
    app.session = createSession();
    app.promptWords = () => ({
        prompt: translate(app.vault.document().config.language, 'lock.biometricPrompt'),
    });
    app.autoLock = createAutoLock(app);
    app.attempts = createAttempts(app);
    app.biometrics = createBiometrics(app);
    app.passwords = createPasswords(app);
    app.identities = createIdentities(app);
    app.contacts = createContacts(app);
    app.audience = createAudience(app);
    app.messages = createMessages(app);
    app.tempFiles = createTempFiles(app);
    app.job = createJob(app);
    app.exports = createExports(app);
    app.previews = createPreviews(app);
    app.inbox = createInbox(app);
    app.picking = createPicking(app);
    app.library = createLibrary(app);

    await Promise.all([app.tempFiles.sweepAll(), app.vault.load(), device.screen.protect()]);
    await app.biometrics.dropUnusedKey();
    device.arrivals.subscribe(app.inbox.receive);
    return app;
}
