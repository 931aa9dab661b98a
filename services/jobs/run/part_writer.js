import { hexToBytes } from '@noble/hashes/utils.js';
import { BINARY_TYPE } from '../../../core/file_types.js';
import { containerLength } from '../../../core/index.js';
import { containerName, randomContainerName } from '../../files/file_names.js';
import { capacityOf, metaOf } from './packing.js';

/**
 * Writes the containers of one `set`, or those of no set, and numbers them without gaps from
 * `firstNumber`. A container that is thrown away leaves its number to the next.
 */
export function createPartWriter({ core, tempFiles }, task, run) {
    const { set, firstNumber, sendAs, sender, recipients } = task;
    const setBytes = set && hexToBytes(set.id);
    let number = firstNumber;

    const partOf = ({ place }) => ({ set: setBytes, number, index: place.index, count: set.count });

    return {
        sendAs,
        capacity: capacityOf(sendAs, recipients.length),
        fileLength: (itemsLength) => containerLength(itemsLength, recipients.length),

        /** The meta of `input` in the next container. `facts` is its item, or its opened source. */
        wholeMeta: (input, facts) => ({
            ...metaOf(facts),
            ...(set?.count > 1 && { part: partOf(input) }),
        }),

        /** As `wholeMeta`, for an item that goes in pieces. Even a lone one then has `part`. */
        splitMeta: (input, facts) => ({ ...metaOf(facts), part: partOf(input) }),

        /** Resolves to a container of `items`, as an item with a random name. */
        write: (items, { onProgress, onAppend }) =>
            tempFiles.write('sealed', async (file) => {
                function append(bytes) {
                    onAppend?.(bytes.length);
                    return file.append(bytes);
                }
                const { signal } = run;
                await core.encrypt({
                    items,
                    sink: { append },
                    sender,
                    recipients,
                    signal,
                    onProgress,
                });
                // A lone first part may be shared before Retry adds a second, and has their stem.
                const name = set && number === 1 ? set.hiddenName : randomContainerName();
                return { name, mime: BINARY_TYPE };
            }),

        /** Gives the job the finished `files` that hold `inputs`. Only now can they leave the app. */
        async keep(files, inputs, firstName) {
            const made = files.map((file) => ({
                id: file.slot,
                name: run.numbered(containerName(firstName, inputs.length), file.slot),
                hiddenName: file.name,
                size: file.size,
                itemCount: inputs.length,
                part: set && { set: set.id, number: number++ },
                file,
            }));
            await run.keep('containersSealed', { inputIds: inputs.map(({ id }) => id), made });
        },
    };
}
