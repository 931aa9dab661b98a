import { createBackups } from './backups.js';
import { createCamera } from './camera.js';
import { createCards } from './cards.js';
import { createContacts } from './contacts.js';
import { createIdentities } from './identities.js';
import { createRestoring } from './restoring.js';

export const PEOPLE_SERVICES = {
    identities: createIdentities,
    contacts: createContacts,
    backups: createBackups,
    restoring: createRestoring,
    cards: createCards,
    camera: createCamera,
};

/** These services are written for the screens, and reachable whole. */
export const PEOPLE_FACE = {
    identities: true,
    contacts: true,
    backups: true,
    restoring: true,
    camera: true,
};
