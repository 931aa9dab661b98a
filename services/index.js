import { createCore, trustedEngine } from '../core/index.js';
import { FILES_FACE, createFileServices } from './files/index.js';
import { FLOW_FACE, createFlowServices } from './flow/index.js';
import { MESSAGES_FACE, createMessageServices } from './messages/index.js';
import { PEOPLE_FACE, createPeopleServices } from './people/index.js';
import { RECEIVING_FACE, createReceivingServices } from './receiving/index.js';
import { SENDING_FACE, createSendingServices } from './sending/index.js';
import { connectSequences } from './sequences.js';
import { VAULT_FACE, createVaultServices } from './vault/index.js';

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
 * Starts the services on a device. Each folder is made from the adapters and the folders before it,
 * and its index.js shows what each service takes. `translate(language, key)` supplies the words of
 * the system's biometric prompt.
 */
export async function startServices(device, translate) {
    await device.singleInstance.claim();
    const core = createCore(await trustedEngine(device.engine.load));
    const folders = [
        createVaultServices,
        createFileServices,
        createPeopleServices,
        createMessageServices,
        createSendingServices,
        createReceivingServices,
        createFlowServices,
    ];
    const services = folders.reduce((earlier, create) => ({ ...earlier, ...create(earlier) }), {
        ...device,
        core,
        translate,
    });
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
