import { createExports } from './files/exports.js';
import { createInbox } from './files/inbox.js';
import { createPicking } from './files/picking.js';
import { createPreviews } from './files/previews.js';
import { createRun } from './files/run.js';
import { createTempFiles } from './files/temp_files.js';
import { createWaysOut } from './files/ways_out.js';
import { createForwarding } from './flow/forwarding.js';
import { createIntake } from './flow/intake.js';
import { createLaunchSweep } from './flow/launch_sweep.js';
import { createUpgrade } from './flow/upgrade.js';
import { createMessages } from './messages/messages.js';
import { createReading } from './messages/reading.js';
import { createBackups } from './people/backups.js';
import { createCamera } from './people/camera.js';
import { createCards } from './people/cards.js';
import { createContacts } from './people/contacts.js';
import { createIdentities } from './people/identities.js';
import { createRestoring } from './people/restoring.js';
import { createDecrypting } from './receiving/decrypting.js';
import { createOpened } from './receiving/opened.js';
import { createPassingOn } from './receiving/passing_on.js';
import { createReceived } from './receiving/received.js';
import { createEncrypting } from './sending/encrypting.js';
import { createLibrary } from './sending/library/library.js';
import { createOutbox } from './sending/outbox.js';
import { createResult } from './sending/result.js';
import { createSelection } from './sending/selection.js';
import { createAttempts } from './vault/attempts.js';
import { createAutoLock } from './vault/auto_lock.js';
import { createBiometrics } from './vault/biometrics.js';
import { createOutcomes } from './vault/outcomes.js';
import { createPasswords } from './vault/passwords.js';
import { createSession } from './vault/session.js';
import { createVault } from './vault/vault.js';

/** All of a service's members but its steps in sequences.js, whose names start with "after". */
export const ALL = 'all';

/**
 * The services in the order that they are made, each as `[create, members]`. `create` takes the
 * adapters and the earlier services that it names. `members` are what screens may reach, if anything:
 * the vault key and key sets are not among them.
 */
export const SERVICES = {
    session: [createSession, ['store', 'lock']],
    outcomes: [createOutcomes, ['store', 'dismiss']],
    vault: [
        createVault,
        ['store', 'document', 'load', 'erase', 'configure', 'prefer', 'dismissRepair'],
    ],
    autoLock: [createAutoLock],
    attempts: [createAttempts, ['secondsToWait']],
    biometrics: [createBiometrics, ['isAvailable', 'enable', 'optIn', 'disable', 'unlock']],
    passwords: [createPasswords, ['setUp', 'unlock', 'change']],

    tempFiles: [createTempFiles],
    exports: [createExports, ['shareText', 'shareFile', 'saveFile']],
    waysOut: [createWaysOut],
    run: [createRun, ['store', 'progress', 'isIdle', 'cancel']],
    inbox: [createInbox, ['store', 'discard', 'retry']],
    picking: [createPicking, ['cardText']],
    previews: [createPreviews, ALL],

    identities: [createIdentities, ALL],
    contacts: [createContacts, ALL],
    backups: [createBackups, ALL],
    restoring: [createRestoring, ALL],
    cards: [createCards],
    camera: [createCamera, ALL],

    messages: [createMessages, ALL],
    reading: [createReading, ALL],

    selection: [createSelection, ['store', 'audience', 'isOpen', 'remove', 'discard']],
    outbox: [createOutbox, ['store']],
    result: [
        createResult,
        ['store', 'isOpen', 'open', 'send', 'acceptGone', 'change', 'done', 'leave', 'remove'],
    ],
    encrypting: [createEncrypting, ALL],
    library: [createLibrary, ALL],

    received: [createReceived, ['store']],
    opened: [createOpened, ['store', 'isOpen', 'tick', 'leave', 'discard']],
    decrypting: [createDecrypting, ['openEntry', 'openStrays', 'again']],
    passingOn: [createPassingOn, ALL],

    upgrade: [createUpgrade],
    launchSweep: [createLaunchSweep, ['store', 'dismiss']],
    forwarding: [createForwarding, ALL],
    intake: [createIntake, ALL],
};

/** What screens may reach of the adapters and the core. */
export const ADAPTER_MEMBERS = {
    about: ['platform', 'version'],
    clipboard: ['copy', 'paste'],
    core: ['engineName'],
    lifecycle: ['current', 'subscribe'],
    screen: ['vibrate'],
    share: ['asksForFolder'],
};
