import { createCore, trustedEngine } from '../core/index.js';
import { JOBS_FACE, addJobServices } from './jobs/index.js';
import { PEOPLE_FACE, addPeopleServices } from './people/index.js';
import { VAULT_FACE, addVaultServices, startVault } from './vault/index.js';

/** For each service or adapter, the members that screens may reach, or `true` for all. */
const FACE = {
    ...VAULT_FACE,
    ...PEOPLE_FACE,
    ...JOBS_FACE,
    about: ['platform', 'version'],
    clipboard: ['copy', 'paste'],
    core: ['engineName'],
    lifecycle: ['current', 'subscribe'],
    screen: ['vibrate'],
    share: ['asksForFolder'],
};

function readOnly(member) {
    if (!member?.setState) return member;
    const { getState, getInitialState, subscribe } = member;
    return { getState, getInitialState, subscribe };
}

/** What screens may call, and the stores that they may read. */
export function faceOf(app) {
    const narrowed = (service, members) =>
        Object.fromEntries(
            (members === true ? Object.keys(service) : members).map((member) => [
                member,
                readOnly(service[member]),
            ]),
        );
    return Object.fromEntries(
        Object.entries(FACE).map(([name, members]) => [name, narrowed(app[name], members)]),
    );
}

/**
 * Starts the services on a device: each is handed the adapters and the services before it.
 * `translate(language, key)` supplies the words of the system's biometric prompt.
 */
export async function startServices(device, translate) {
    await device.singleInstance.claim();
    const app = { ...device, translate, core: createCore(await trustedEngine(device.engine.load)) };
    addVaultServices(app);
    addPeopleServices(app);
    addJobServices(app);

    await Promise.all([app.tempFiles.sweepAll(), startVault(app), device.screen.protect()]);
    device.arrivals.subscribe(app.inbox.receive, app.inbox.setReceiving);
    return app;
}

export const launch = async (device, translate) => faceOf(await startServices(device, translate));
