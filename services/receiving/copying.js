import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { randomContainerName } from '../files/file_names.js';
import { withSource } from '../files/item.js';
import { stopIfAsked } from '../files/run.js';
import { itemsOf } from '../lists.js';
import { NOWHERE } from './reader.js';

const COPIED_AT_ONCE = 1024 * 1024;

/** A launch empties this area, so a kill leaves no half of a copy. */
function copyOf({ core, files, tempFiles }, item, task) {
    const copyInto = (sink) => async (source) => {
        if (source.size !== (item.size || source.size)) throw new CodedError('source_changed');
        for (let offset = 0; offset < source.size;) {
            await core.pause();
            stopIfAsked(task);
            const bytes = await source.read(offset, COPIED_AT_ONCE);
            if (!bytes.length) throw new CodedError('source_changed');
            await sink.append(bytes);
            task.meter.advance((offset += bytes.length));
        }
        return { name: randomContainerName(), mime: BINARY_TYPE };
    };
    const fill = (sink) => withSource(files, item, copyInto(sink), task.signal);
    return tempFiles.write('sealed', fill);
}

/** Within a run, puts a copy in the place of each of a set's `parts` that is the user's own file, if it can. */
export async function copyPicked(services, parts, read, task) {
    /** A copy is a second reading of its file, so one that would replace another must pass by itself. */
    async function replaceByCopy(part) {
        const isSame = (facts) => facts?.containerId === part.facts.containerId;
        const isOnlyOne = parts.filter(({ facts }) => isSame(facts)).length === 1;
        const copy = await copyOf(services, part.item, task);
        const check = () => read(copy, { sinkFor: () => NOWHERE }).catch(() => null);
        task.written.push(copy);
        if (isOnlyOne || isSame(await check())) part.item = { ...copy, name: part.item.name };
        else await services.tempFiles.remove(copy);
    }

    const picked = parts.filter(({ item, facts }) => facts && !item.owned && !item.isKept);
    task.meter.expect(itemsOf(picked));
    for (const part of picked) {
        task.meter.begin(part.item);
        await replaceByCopy(part).catch(() => stopIfAsked(task));
        task.meter.finish();
    }
}
