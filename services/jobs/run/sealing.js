import { CodedError, containerLength } from '../../../core/index.js';
import { publicKeysOf, withFingerprint } from '../../vault/records.js';
import { groupedBy, withStatus } from '../rows.js';
import { copyBytes, sealWhole } from './filling.js';
import { createPartWriter } from './part_writer.js';
import { sealInPieces } from './splitting.js';

/** About the most space in use at any moment. Sizes that are not known yet are checked later. */
function spaceNeeded(inputs, sendAs, recipientCount) {
    const overhead = sendAs === 'each' ? containerLength(0, recipientCount) : 0;
    let used = 0;
    let peak = 0;
    for (const { item } of inputs) {
        const size = item.size ?? 0;
        used += size + overhead;
        peak = Math.max(peak, used + copyBytes(item, size));
    }
    return containerLength(peak, recipientCount);
}

/** The records of the very people that Encrypt was pressed for. Nobody stands in for one who is gone. */
function recordsOf(sealedFor, { identities, contacts }) {
    const everyone = [...identities, ...contacts];
    const sender = withFingerprint(identities, sealedFor.sender);
    const recipients = sealedFor.recipients.map((one) => withFingerprint(everyone, one));
    if (!sender) throw new CodedError('sender_gone');
    if (recipients.includes(undefined)) throw new CodedError('recipient_gone');
    return { sender, recipients };
}

/** Returns the planner that encrypts a job's waiting inputs. Plans are described in runner.js. */
export function createSealing({ core, files, vault, session, tempFiles }) {
    return ({ inputs: all, outputs, sets, sealedFor, sendAs }) => {
        const inputs = withStatus(all, 'waiting');

        async function sealEachSet(people, run) {
            for (const [id, members] of groupedBy(inputs, ({ place }) => place?.set)) {
                const set = sets.find((one) => one.id === id);
                const firstNumber = outputs.filter(({ part }) => part?.set === id).length + 1;
                const task = { set, firstNumber, sendAs, ...people };
                const writer = createPartWriter({ core, tempFiles }, task, run);
                for (const input of await sealWhole({ core, files }, writer, members, run)) {
                    if (!run.signal.aborted)
                        await sealInPieces({ files, tempFiles }, writer, input, run);
                }
            }
        }

        return {
            tasks: inputs,
            named: outputs,
            spaceNeeded: spaceNeeded(inputs, sendAs, sealedFor.recipients.length),
            async work(run) {
                const { sender, recipients } = recordsOf(sealedFor, vault.document());
                await session.withKeys([sender], ([keys]) =>
                    sealEachSet({ sender: keys, recipients: recipients.map(publicKeysOf) }, run),
                );
            },
        };
    };
}
