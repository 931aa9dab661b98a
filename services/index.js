import { createCore, trustedEngine } from '../core/index.js';
import { FILES_FACE, FILES_SERVICES } from './files/index.js';
import { FLOW_FACE, FLOW_SERVICES } from './flow/index.js';
import { MESSAGES_FACE, MESSAGES_SERVICES } from './messages/index.js';
import { PEOPLE_FACE, PEOPLE_SERVICES } from './people/index.js';
import { RECEIVING_FACE, RECEIVING_SERVICES } from './receiving/index.js';
import { SENDING_FACE, SENDING_SERVICES } from './sending/index.js';
import { connectSequences } from './sequences.js';
import { VAULT_FACE, VAULT_SERVICES } from './vault/index.js';

/** What makes each service, in order. It takes the adapters and earlier services that it names. */
const SERVICES = {
    ...VAULT_SERVICES,
    ...FILES_SERVICES,
    ...PEOPLE_SERVICES,
    ...MESSAGES_SERVICES,
    ...SENDING_SERVICES,
    ...RECEIVING_SERVICES,
    ...FLOW_SERVICES,
};

/**
 * For each service or adapter, the members that screens may reach. `true` means all but its steps
 * in sequences.js, whose names start with "after".
 */
const FACE = {
    ...VAULT_FACE,
    ...FILES_FACE,
    ...PEOPLE_FACE,
    ...MESSAGES_FACE,
    ...SENDING_FACE,
    ...RECEIVING_FACE,
    ...FLOW_FACE,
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

function narrowed(service, members) {
    const names =
        members === true ? Object.keys(service).filter((one) => !one.startsWith('after')) : members;
    return Object.fromEntries(names.map((name) => [name, readOnly(service[name])]));
}

/** What screens may call, and the stores that they may read. */
export const faceOf = (services) =>
    Object.fromEntries(
        Object.entries(FACE).map(([name, members]) => [name, narrowed(services[name], members)]),
    );

/**
 * Starts the services on a device. `translate(language, key)` supplies the words of the system's
 * biometric prompt.
 */
export async function startServices(device, translate) {
    await device.singleInstance.claim();
    const core = createCore(await trustedEngine(device.engine.load));
    const services = { ...device, core, translate };
    for (const [name, create] of Object.entries(SERVICES)) services[name] = create({ ...services });
    connectSequences(services);

    const { launchSweep, vault, biometrics, inbox } = services;
    await Promise.all([
        launchSweep.sweep(),
        vault.load().then(biometrics.dropUnusedKey),
        device.screen.protect(),
    ]);
    device.arrivals.subscribe(inbox.receive, inbox.setReceiving);
    return services;
}

export const launch = async (device, translate) => faceOf(await startServices(device, translate));
