/** What the user and the system can do. `oneOf(list)` makes the step's random choices. */
import { nextToSend } from '../../../services/receiving/passing_on.js';
import { addFile, usedOn } from '../memory_device.js';
import {
    PASSWORD,
    addFiles,
    cardOf,
    importCard,
    openedOf,
    outboxOf,
    receivedOf,
    resultOf,
    selectionOf,
} from '../world.js';
import { LETTERS, PEOPLE, contentsOf, fingerprintOf, restart } from './world.js';

export function screenOf({ session, selection, result, opened }) {
    if (!session.store.getState().unlocked) return 'Lock';
    if (selection.isOpen()) return 'Recipients';
    if (result.isOpen()) return 'Result';
    return opened.isOpen() ? 'Decrypted' : 'Home';
}

const always = () => true;
const on =
    (...screens) =>
    ({ app }) =>
        screens.includes(screenOf(app));
const onResult = (world) => on('Result')(world) && resultOf(world.app);
const canSend = (way) => (world) =>
    on('Decrypted')(world) && nextToSend(openedOf(world.app), way).length;

function plainFiles({ app, log }, oneOf, owned) {
    const sizes = oneOf([[300], [300, 400], [4000, 4000, 4000], [12_000], [300, 12_000, 4000]]);
    const names = sizes.map((size, at) => `secret ${log.length}.${at}-${size}`);
    return addFiles(app, contentsOf(names), { owned, needsCopy: !owned && oneOf([true, false]) });
}

function encryptedFiles({ disk }, oneOf, owned) {
    const { parts } = oneOf([LETTERS[0], ...LETTERS]);
    const damaged = (bytes) => Buffer.from(bytes).fill(0, bytes.length - 600, bytes.length - 590);
    const chosen = oneOf([
        [oneOf(parts)],
        [oneOf(parts)],
        parts,
        parts.slice(1),
        [damaged(oneOf(parts)), parts[0]],
    ]);
    return chosen.map((bytes) => addFile(disk, `mail ${disk.nextKey}.dfx`, bytes, { owned }));
}

function pick({ app }, direction, items) {
    app.device.nextPick = items;
    return app.intake.pickFiles(direction);
}

const handOver = ({ app }, items) => app.device.send({ items, texts: [] });

function chooseOutcomes({ device }, oneOf) {
    device.shareOutcome = oneOf(['sent', 'unconfirmed', 'unsent']);
    device.saveOutcome = oneOf(['sent', 'sent', 'sent', 'unconfirmed']);
}

/** A tap on Result that may delete its entry if `isAllowed(marks)`, given each file's marks. */
const leavingResult = (tap, isAllowed) => ({
    when: onResult,
    act({ app, mayGo }) {
        const { id, files } = resultOf(app);
        if (files.every(({ marks }) => isAllowed(marks.join()))) mayGo.add(id);
        return app.result[tap]();
    },
});

const passingOn = (way) => ({
    weight: 2,
    when: canSend(way),
    async act({ app, disk, saved }, oneOf) {
        chooseOutcomes(app, oneOf);
        const isSave = app.device.saveOutcome === 'sent';
        disk.saved = { push: ({ name }) => isSave && saved.add(name) };
        await app.passingOn.send(way);
    },
});

export const ACTIONS = {
    unlock: { weight: 30, when: on('Lock'), act: ({ app }) => app.passwords.unlock(PASSWORD) },
    lock: { when: always, act: ({ app }) => app.session.lock() },
    kill: { when: always, act: restart },
    'fill the disk': {
        when: ({ disk }) => disk.capacity === Infinity,
        act({ disk }, oneOf) {
            disk.capacity = usedOn(disk) + oneOf([0, 3000, 12_000]);
            disk.claimedSpace = oneOf([undefined, 1e9]);
        },
    },
    'free the disk': {
        weight: 5,
        when: ({ disk }) => disk.capacity < Infinity,
        act: ({ disk }) => (disk.capacity = Infinity),
    },
    'lose files': {
        when: ({ app, disk }) => disk.cache.size && !selectionOf(app).inputs.length,
        act({ app, disk, mayGo, kept }, oneOf) {
            const uri = oneOf([...disk.cache.keys()]);
            const cut = () =>
                disk.cache.get(uri).chunks.push(disk.cache.get(uri).chunks.pop().subarray(0, -1));
            app.device.setAppState('inactive');
            oneOf([
                () => disk.cache.clear(),
                () => disk.cache.delete(uri),
                ...(/^(outbox|received)/.test(uri) ? [cut] : []),
            ])();
            const left = [...disk.cache].flatMap(([at, { chunks }]) =>
                at.startsWith('received') ? Buffer.concat(chunks) : [],
            );
            for (const part of kept) if (!left.some((bytes) => bytes.equals(part))) mayGo.add(part);
            app.device.setAppState('active');
        },
    },
    'wait four days': {
        when: always,
        act(world) {
            world.app.session.lock();
            world.daysLater += 4;
        },
    },

    'pick to encrypt': {
        weight: 5,
        when: on('Home', 'Recipients'),
        act: (world, oneOf) =>
            pick(world, 'encrypt', plainFiles(world, oneOf, oneOf([true, false]))),
    },
    'get a plain file': {
        when: always,
        act: (world, oneOf) => handOver(world, plainFiles(world, oneOf, true)),
    },
    'discard the selection': {
        weight: 2,
        when: on('Recipients'),
        act: ({ app }) => app.selection.discard(),
    },
    encrypt: {
        weight: 25,
        when: on('Recipients'),
        async act(world, oneOf) {
            const { app } = world;
            const readers = oneOf([['Bo'], ['Chie'], ['Bo', 'Chie']]);
            const { inputs, audience } = selectionOf(app);
            audience.chosen.forEach(app.selection.audience.toggle);
            readers.map(fingerprintOf).forEach(app.selection.audience.toggle);
            world.pressed = {
                readers,
                names: inputs.flatMap(({ name, error }) => (error ? [] : name)),
            };
            await app.vault.prefer({ sendAs: oneOf(['one', 'mail', 'mail', 'each']) });
            await app.encrypting.start();
        },
    },
    'open an outbox entry': {
        weight: 3,
        when: (world) => on('Home')(world) && outboxOf(world.app).length,
        act: ({ app }, oneOf) => app.result.open(oneOf(outboxOf(app)).id),
    },
    send: {
        weight: 14,
        when: onResult,
        act({ app, disk }, oneOf) {
            chooseOutcomes(app, oneOf);
            disk.saved = [];
            return app.result.send(
                oneOf(['share', 'share', 'files']),
                oneOf([{}, {}, oneOf(resultOf(app).files)]),
            );
        },
    },
    'go back from Result': { weight: 3, when: on('Result'), act: ({ app }) => app.result.leave() },
    change: {
        ...leavingResult('change', (marks) => marks === ''),
        when: (world) => onResult(world) && selectionOf(world.app).isEncrypted,
    },
    done: { weight: 3, ...leavingResult('done', (marks) => marks === 'files') },
    delete: leavingResult('remove', always),

    'get containers': {
        weight: 3,
        when: always,
        act: (world, oneOf) => handOver(world, encryptedFiles(world, oneOf, true)),
    },
    'pick containers': {
        weight: 3,
        when: on('Home', 'Decrypted'),
        act: (world, oneOf) =>
            pick(world, 'decrypt', encryptedFiles(world, oneOf, oneOf([true, false]))),
    },
    'open a received entry': {
        weight: 3,
        when: (world) => on('Home')(world) && receivedOf(world.app).entries.length,
        act: ({ app }, oneOf) => app.decrypting.openEntry(oneOf(receivedOf(app).entries).id),
    },
    'open the unopened': {
        weight: 3,
        when: (world) => on('Home')(world) && receivedOf(world.app).strays.length,
        act: ({ app }) => app.decrypting.openStrays(),
    },
    tick: {
        weight: 2,
        when: (world) => on('Decrypted')(world) && openedOf(world.app).items.length,
        act: ({ app }, oneOf) => app.opened.tick([oneOf(openedOf(app).items).id], true),
    },
    'save decrypted': { ...passingOn('files'), weight: 6 },
    'share decrypted': passingOn('share'),
    forward: { weight: 3, when: canSend('share'), act: ({ app }) => app.forwarding.start() },
    'decrypt again': { weight: 2, when: on('Decrypted'), act: ({ app }) => app.decrypting.again() },
    'add the stranger': {
        when: (world) => on('Decrypted')(world) && world.app.vault.document().contacts.length < 3,
        act: ({ app }) => importCard(app, cardOf(PEOPLE.Dee)),
    },
    'go back from Decrypted': {
        weight: 5,
        when: on('Decrypted'),
        act: ({ app }) => app.opened.leave(),
    },
    discard: {
        weight: 2,
        when: on('Decrypted'),
        act({ app, disk, mayGo }) {
            const { keys, failures } = openedOf(app);
            const failed = failures.flatMap(
                ({ item }) => disk.cache.get(`received/${item?.slot}`)?.chunks ?? [],
            );
            for (const { from, names, parts } of LETTERS) {
                const isShown = keys.some((key) =>
                    key.startsWith(`${fingerprintOf(from)}:${names.length}:`),
                );
                for (const part of parts)
                    if (isShown || failed.some((one) => one.equals(part))) mayGo.add(part);
            }
            return app.opened.discard();
        },
    },
};
