import { CodedError } from '../../../core/index.js';
import { withFingerprint } from '../../vault/records.js';
import { idsOf } from '../rows.js';
import { partsIn } from '../sets/received.js';
import { NOWHERE } from './input_reader.js';

/**
 * Checks the sender's proof of each part that was opened before its sender became known, so that no
 * set is half proven. A part that fails no longer counts, and what came out of it is deleted.
 */
export async function recheckParts({ tempFiles }, reader, keys, run) {
    const job = run.job();
    const known = [...keys.identities, ...keys.contacts];
    const unproven = partsIn(job).filter(
        ({ container: { sender } }) =>
            !sender.senderKnown && withFingerprint(known, sender.senderFingerprint),
    );
    const proven = [];

    for (const input of unproven) {
        try {
            const { id } = await reader.readPart(input, { sinkFor: () => NOWHERE });
            if (id !== input.container.id) throw new CodedError('source_changed');
            proven.push(input);
        } catch (error) {
            if (run.signal.aborted) return;
            const cameFromIt = ({ containerIds }) => containerIds.includes(input.container.id);
            const outputs = job.outputs.filter(cameFromIt);
            run.failed([input], error);
            run.report('outputsWithdrawn', { ids: idsOf(outputs) });
            await tempFiles.removeAll(outputs.flatMap(({ file }) => file ?? []));
        }
    }
    if (proven.length) run.report('senderProven', { ids: idsOf(proven) });
}
