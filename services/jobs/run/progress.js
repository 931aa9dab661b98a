import { createStore } from 'zustand/vanilla';

const REDRAW_MS = 100;
const WARM_UP_MS = 1000;
const LARGE_BYTES = 20_000_000;
const MB = 1_000_000;

/**
 * Learns what a file and a megabyte each cost, by least squares. It starts from typical costs, so
 * that a run of small files says nothing wild about the large one after them.
 */
function createEstimate() {
    const sums = { ff: 1, mm: 1, fm: 0, ft: 2, mt: 5 };
    const seen = { files: 0, megabytes: 0, ms: 0 };

    return {
        learn(files, megabytes, ms) {
            sums.ff += files * files;
            sums.mm += megabytes * megabytes;
            sums.fm += files * megabytes;
            sums.ft += files * ms;
            sums.mt += megabytes * ms;
            seen.files += files;
            seen.megabytes += megabytes;
            seen.ms += ms;
        },

        secondsFor(files, megabytes) {
            const { ff, mm, fm, ft, mt } = sums;
            const perFile = Math.max(0, ft * mm - mt * fm);
            const perMegabyte = Math.max(0, mt * ff - ft * fm);
            const workDone = perFile * seen.files + perMegabyte * seen.megabytes;
            if (seen.ms < WARM_UP_MS || !workDone) return null;
            const workLeft = perFile * files + perMegabyte * megabytes;
            return Math.ceil(((workLeft / workDone) * seen.ms) / 1000);
        },
    };
}

/** A run's progress, published no faster than a screen needs it. */
export function createProgress() {
    const store = createStore(() => ({}));

    /** Starts over for these inputs. A size may be a guess until its input is opened. */
    function track(inputs) {
        const estimate = createEstimate();
        const total = { inputs: 0, files: 0, size: 0 };
        const finished = { ...total };
        const shares = new Map();
        let input = inputs[0];
        let within = { files: 0, size: 0 };
        let last = { at: Date.now(), files: 0, size: 0 };

        function add(sum, share, sign) {
            sum.inputs += sign;
            sum.files += sign * share.files;
            sum.size += sign * share.size;
        }

        function publish(atOnce) {
            const at = Date.now();
            if (!atOnce && Math.abs(at - last.at) < REDRAW_MS) return;
            const now = {
                at,
                files: finished.files + within.files,
                size: finished.size + within.size,
            };
            const step = [now.files - last.files, (now.size - last.size) / MB, at - last.at];
            if (step.every((amount) => amount >= 0)) estimate.learn(...step);
            last = now;
            store.setState({
                name: input.name,
                position: Math.min(finished.inputs + 1, total.inputs),
                count: total.inputs,
                doneBytes: now.size,
                totalBytes: total.size,
                secondsLeft: estimate.secondsFor(
                    total.files - now.files,
                    (total.size - now.size) / MB,
                ),
            });
        }

        function rewind({ id }) {
            const share = shares.get(id);
            if (share.isFinished) add(finished, share, -1);
            share.isFinished = false;
            within = { files: 0, size: 0 };
        }

        for (const { id, item } of inputs) {
            shares.set(id, { files: 1, size: item.size ?? item.guessedSize ?? 0 });
            add(total, shares.get(id), 1);
        }
        publish(true);

        return {
            /** An input is to be done again. */
            rewind,

            /** Copying a large input reports nothing for a while, so its name must be up first. */
            begin(next) {
                input = next;
                publish(shares.get(input.id).size > LARGE_BYTES);
            },

            /** What the input under way turns out to hold: `{ size, files }`. */
            resize(found) {
                const share = shares.get(input.id);
                add(total, share, -1);
                add(total, Object.assign(share, found), 1);
            },

            advance(size, files = 0) {
                within = { files, size };
                publish();
            },

            finish() {
                add(finished, Object.assign(shares.get(input.id), { isFinished: true }), 1);
                within = { files: 0, size: 0 };
            },

            /** A failed input leaves the total, so that it does not count as speed. */
            drop(failed) {
                rewind(failed);
                add(total, shares.get(failed.id), -1);
            },
        };
    }

    return { store, track };
}
