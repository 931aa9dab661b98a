import { createBackups } from './backups.js';
import { createCamera } from './camera.js';
import { createCards } from './cards.js';
import { createContacts } from './contacts.js';
import { createIdentities } from './identities.js';
import { createRestoring } from './restoring.js';

export function addPeopleServices(app) {
    app.identities = createIdentities(app);
    app.contacts = createContacts(app);
    app.backups = createBackups(app);
    app.restoring = createRestoring(app);
    app.cards = createCards(app);
    app.camera = createCamera(app);
}

/** These services are written for the screens, and reachable whole. */
export const PEOPLE_FACE = {
    identities: true,
    contacts: true,
    backups: true,
    restoring: true,
    cards: true,
    camera: true,
};
