/** What must hold after every step. */
import assert from 'node:assert/strict';
import { memorySource } from '../../../core/streams.js';
import { summaryOfEntry } from '../../../services/receiving/received.js';
import { bytesOf, cached } from '../memory_device.js';
import { MARKER, identityOf, openedOf, outboxOf, receivedOf, selectionOf } from '../world.js';
import { screenOf } from './actions.js';
import { LETTERS, PEOPLE, contentOf, contentsOf, fingerprintOf } from './world.js';

const WEEK = 7;

const bytesAt = (disk, uri) => disk.cache.has(uri) && bytesOf(disk.cache.get(uri));
const slotsIn = (disk, area) =>
    [...disk.cache.keys()].flatMap((uri) => (uri.startsWith(area) ? uri.split('/')[1] : []));

/** What the core alone makes of `containers` with one person's keys, as `{ name: content }`. */
async function readBy(reader, containers) {
    const { core, session } = PEOPLE[reader];
    const contents = {};
    const sinkFor = (meta) => {
        const { name } = meta.piece ?? meta;
        return {
            append: (bytes) => (contents[name] = (contents[name] ?? '') + Buffer.from(bytes)),
        };
    };
    await session.withKeys([identityOf(PEOPLE[reader])], async (identities) => {
        for (const bytes of containers) {
            await core
                .decrypt({ source: memorySource(bytes), identities, sinkFor })
                .catch(({ code }) => assert.equal(code, 'not_for_you'));
        }
    });
    return contents;
}

/** A new entry holds the whole selection, for those who were ticked and nobody else. */
async function checkNewEntry({ disk, made, pressed, daysLater }, id) {
    const slots = slotsIn(disk, 'outbox').filter((slot) => slot.startsWith(id));
    const files = new Map(slots.map((slot) => [slot, bytesAt(disk, `outbox/${slot}`)]));
    for (const reader of Object.keys(PEOPLE)) {
        const expected = pressed.readers.includes(reader) ? contentsOf(pressed.names) : {};
        assert.deepEqual(await readBy(reader, files.values()), expected, reader);
    }
    made.set(id, { files, day: daysLater, sent: new Set() });
}

/** An entry is whole, deleted by the user, expired, or named as lost. Only what has left is marked. */
async function checkOutbox(world) {
    const { app, disk, made, mayGo, daysLater } = world;
    const recorded = new Set(
        [...disk.records.keys()].flatMap((uri) => /outbox_(\w+)_/.exec(uri)?.[1] ?? []),
    );
    for (const id of recorded) if (!made.has(id)) await checkNewEntry(world, id);

    const left = [...disk.shared.splice(0).flat(), ...Array.from(disk.saved)];
    disk.saved = [];
    for (const [id, { files, day, sent }] of made) {
        const entry = app.outbox.withId(id);
        for (const [slot, bytes] of files) {
            // A share is marked before its sheet opens, so a fault can leave the mark.
            if (left.some((one) => one.bytes.equals(bytes)) || /^send \(/.test(world.log.at(-1)))
                sent.add(slot);
        }
        if (!recorded.has(id)) {
            assert.ok(
                mayGo.has(id) || (sent.size === files.size && daysLater - day >= WEEK),
                'an entry has gone',
            );
            made.delete(id);
        } else if (
            app.outbox.store.getState().isLoaded &&
            !world.hasFailed &&
            !entry.isUnreadable
        ) {
            assert.deepEqual(
                entry.files.map(({ slot }) => slot),
                [...files.keys()],
            );
            for (const { slot, isLost = false, marks } of entry.files) {
                const bytes = bytesAt(disk, `outbox/${slot}`);
                assert.equal(
                    isLost,
                    !(bytes && bytes.equals(files.get(slot))),
                    'lost files are named',
                );
                assert.ok(!marks.length || sent.has(slot), 'a file that never left has a mark');
            }
        }
    }
    for (const { name, bytes } of left) {
        const isWhole = [...made.values()].some(({ files }) =>
            [...files.values()].some((one) => one.equals(bytes)),
        );
        assert.ok(
            name.endsWith('.dfx') ? isWhole : /^share decrypted/.test(world.log.at(-1)),
            `${name} has left`,
        );
    }
}

/** A kept part goes only with Discard, with the cache, once all is saved, or a week after its set was whole. */
function checkReceived(world) {
    const { app, disk, mayGo, saved, daysLater } = world;
    const onDisk = cached(disk, 'received').map(bytesOf);
    const isOnDisk = (part) => onDisk.some((bytes) => bytes.equals(part));
    for (const { names, parts } of LETTERS) {
        const wasWhole = parts.every((part) => world.kept.has(part));
        const isOver = names.every((name) => saved.has(name)) || (wasWhole && daysLater >= WEEK);
        for (const part of parts.filter((one) => world.kept.has(one))) {
            assert.ok(isOnDisk(part) || mayGo.has(part) || isOver, 'a kept part has gone');
        }
    }
    world.kept = new Set(LETTERS.flatMap(({ parts }) => parts).filter(isOnDisk));

    for (const entry of receivedOf(app).entries.filter(
        (one) => !one.isUnreadable && !world.hasFailed,
    )) {
        const { parts } = LETTERS.find(({ names }) => names.includes(entry.files[0].facts.title));
        const held = entry.files
            .map(({ slot }) => bytesAt(disk, `received/${slot}`))
            .filter(Boolean);
        const isWhole = parts.every((part) => held.some((bytes) => bytes.equals(part)));
        assert.equal(summaryOfEntry(entry).isWhole, isWhole, 'the list is true');
        assert.ok(entry.files.length <= parts.length, 'a part is kept once');
        assert.equal(app.received.withKey(entry.key), entry, 'a set has one entry');
    }
}

/** What is shown is what its sender sent, in order, and names the sender only if that is a contact. */
function checkOpened({ app, disk }) {
    const { items } = openedOf(app);
    const contacts = app.vault.document().contacts.map(({ name }) => name);
    for (const [at, { name, index, key, file, sender }] of items.entries()) {
        const { from } = LETTERS.find(({ names }) => names[index] === name);
        const expected = {
            senderFingerprint: fingerprintOf(from),
            senderKnown: contacts.includes(from),
        };
        assert.deepEqual(sender, expected);
        assert.ok(items[at - 1]?.key !== key || items[at - 1].index < index);
        if (bytesAt(disk, file?.uri)) assert.equal(`${bytesAt(disk, file.uri)}`, contentOf(name));
    }
}

/** Behind the lock there is no plaintext but copies that have yet to be encrypted, and no real name. */
function checkPlaintext({ app, disk, hasFailed }) {
    for (const file of [...disk.cache.values(), ...disk.records.values()]) {
        if (['plain', 'staging', 'incoming'].includes(file.area)) continue;
        const bytes = bytesOf(file);
        assert.ok(
            !bytes.includes(MARKER) && !bytes.includes('secret ') && !file.name.includes('secret'),
        );
    }
    if (screenOf(app) !== 'Lock') return;
    assert.deepEqual([openedOf(app).items, outboxOf(app), receivedOf(app).entries], [[], [], []]);
    assert.ok(!JSON.stringify(openedOf(app)).includes('secret'), 'a name outlives the lock');
    assert.ok(!selectionOf(app).isEncrypted && !app.selection.isBorrowing());
    if (!hasFailed) assert.deepEqual(cached(disk, 'plain'), []);
}

/** Every file has an owner. */
function checkOwners({ app, disk, made, hasFailed }) {
    if (hasFailed) return;
    const { items, looseParts, failures } = openedOf(app);
    const { entries, strays, isLoaded } = receivedOf(app);
    const owned = [
        ...items.map(({ file }) => file),
        ...[...selectionOf(app).inputs, ...looseParts, ...failures].map(({ item }) => item),
        ...app.inbox.store.getState().waiting.flatMap((arrival) => arrival.items),
        ...entries.flatMap(({ files }) => files),
        ...strays,
    ].map((item) => item?.slot);
    const isOwned = (slot) => owned.includes(slot) || made.has(slot.split('_')[0]);
    for (const area of [
        'plain',
        'staging',
        'incoming',
        'sealed',
        'outbox',
        ...(isLoaded ? ['received'] : []),
    ]) {
        assert.deepEqual(
            slotsIn(disk, area).filter((slot) => !isOwned(slot)),
            [],
            `unowned in ${area}`,
        );
    }
}

export async function checkAll(world) {
    for (const check of [checkOutbox, checkReceived, checkOpened, checkPlaintext, checkOwners]) {
        await check(world);
    }
    world.mayGo.clear();
}
