import { chooseFiles } from '../browser/choose_files';
import { itemOf } from '../browser/items';

/** One choice holds no file twice, so files in it that agree in name, size and date still differ. */
function keptApart(items) {
    const counts = new Map();
    return items.map((item) => {
        const earlier = counts.get(item.key) ?? 0;
        counts.set(item.key, earlier + 1);
        return earlier ? { ...item, key: `${item.key}/${earlier}` } : item;
    });
}

export default {
    pick: async ({ multiple }) =>
        keptApart((await chooseFiles({ type: '*/*', multiple })).map(itemOf)),
};
