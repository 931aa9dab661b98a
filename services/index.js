import { createCore, trustedEngine } from '../core/index.js';
import { connectSequences } from './sequences.js';
import { ADAPTER_MEMBERS, ALL, SERVICES } from './wiring.js';

const FACE = [
    ...Object.entries(SERVICES).map(([name, [, members]]) => [name, members]),
    ...Object.entries(ADAPTER_MEMBERS),
].filter(([, members]) => members);

function readOnly(member) {
    if (!member?.setState) return member;
    const { getState, getInitialState, subscribe } = member;
    return { getState, getInitialState, subscribe };
}

function narrowed(service, members) {
    const names =
        members === ALL ? Object.keys(service).filter((one) => !one.startsWith('after')) : members;
    return Object.fromEntries(names.map((name) => [name, readOnly(service[name])]));
}

/** What screens may call, and the stores that they may read. */
export const faceOf = (services) =>
    Object.fromEntries(FACE.map(([name, members]) => [name, narrowed(services[name], members)]));

/**
 * Starts the services on a device. `translate(language, key)` supplies the words of the system's
 * biometric prompt.
 */
export async function startServices(device, translate) {
    await device.singleInstance.claim();
    const core = createCore(await trustedEngine(device.engine.load));
    const services = { ...device, core, translate };
    for (const [name, [create]] of Object.entries(SERVICES)) {
        services[name] = create({ ...services });
    }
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
