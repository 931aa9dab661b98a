import { createBackups } from './backups.js';
import { createCamera } from './camera.js';
import { createCards } from './cards.js';
import { createContacts } from './contacts.js';
import { createIdentities } from './identities.js';
import { createRestoring } from './restoring.js';

export function createPeopleServices(earlier) {
    const { core, scanner, vault, session, autoLock, outcomes, passwords, exports, picking } =
        earlier;
    return {
        identities: createIdentities({ core, vault, passwords, outcomes }),
        contacts: createContacts({ vault }),
        backups: createBackups({ core, vault, session, passwords, outcomes, exports }),
        restoring: createRestoring({ core, vault, session, outcomes, picking }),
        cards: createCards({ core, vault }),
        camera: createCamera({ scanner, autoLock }),
    };
}

/** These services are written for the screens, and reachable whole. */
export const PEOPLE_FACE = {
    identities: true,
    contacts: true,
    backups: true,
    restoring: true,
    camera: true,
};
