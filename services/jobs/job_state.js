/**
 * The shape of a job. Only the events in job_events.js change it.
 *
 * An **item** is a file that the app can read: see files/item.js.
 *
 * An **input** is an item that the job works on: `{ id, name, size, item, status, error }`.
 * - `status` is 'waiting' or 'done'; or, with an `error`, 'failed' for a reason that may pass,
 *   'stale' if it must be picked again, or 'refused' for good.
 * - `place`, when encrypting, is `{ set, index }`: the id of its set, and its index there.
 * - `container`, when decrypting, is what the input proved to be when it last opened:
 *   `{ id, sender, part, piece, unopened }`. `part` is `{ set, number, count }`, where `set` also
 *   names the sender and the count. `piece` is `{ index, offset, length, meta }`, with the whole
 *   item's meta. A text file has only `id` and `unopened`, an error for each of its messages or
 *   cards that did not open; each message has its own sender.
 *
 * An **output** is a file that the job made: `{ id, name, size, file, status, deliveries }`.
 * - `status` is 'ready', with the item in `file`; 'freed' once it has gone elsewhere and was
 *   deleted; 'cleared' if a lock deleted it; or 'lost' if the system emptied the cache.
 * - `deliveries` has a delivery (see delivery.js) for each way that was tried. A **way** is
 *   'files', 'photos' or 'share'.
 * - `isLeaving` holds while it is being saved or shared, and `isHandedOut` once another app may be
 *   reading its file. `awaitsAnswer` is the way about which the user is asked "Did it go?".
 *
 * An encrypted output also has `inputIds`, its `itemCount`, the `hiddenName` under which it is shared and, in a
 * set, `part: { set, number }`.
 *
 * A decrypted output also has `mime`, `isMessage`, `ticked`, its `sender` as
 * `{ senderFingerprint, senderKnown }`, the `containerIds` that it came from, and its `position`
 * in that container. In a set it has `place: { set, index }`. `isWanted` holds from "Decrypt again"
 * until it is back.
 */
import { NOBODY } from '../people/audience.js';

export const NO_JOB = {
    /** 'encrypt' or 'decrypt'. */
    direction: null,
    /** 'choosing' (when encrypting), 'running' or 'stopped'. */
    phase: null,
    inputs: [],
    outputs: [],

    /** Who is ticked on Recipients. */
    audience: NOBODY,
    /** What Encrypt fixed: the fingerprints `{ sender, recipients }`, and how to pack the items. */
    sealedFor: null,
    sendAs: null,
    /** Each set that is being written: `{ id, count, name, hiddenName }`. */
    sets: [],
    /** 'lock' or 'cancel', if that stopped the last run before it had finished a file. */
    stoppedBy: null,
    /** For a job that outlived a restart, the counts of its items: `{ encrypted, unencrypted }`. */
    beforeRestart: null,

    /** Whether the run under way only brings back decrypted files that were deleted. */
    repeating: false,
    /** Why the last run could not write an item whose pieces are all there. */
    joinError: null,
    /** Whether any decrypted file has been ticked. Until then, a save takes all of them. */
    hasTicked: false,

    /** Whether the last run met a full disk. */
    ranOutOfSpace: false,
    /** What must be answered before a run: `{ about: 'space', needed, free }` or `{ about: 'shared' }`. */
    question: null,
    /** The way that outputs are leaving now, if they are. */
    sending: null,
    /** Whether any output has been saved or offered to a share sheet. */
    hasOffered: false,
};
