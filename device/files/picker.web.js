import { chooseFiles } from '../browser/choose_files';
import { itemOf } from '../browser/items';

export default {
    pick: async ({ multiple }) => (await chooseFiles({ type: '*/*', multiple })).map(itemOf),
};
