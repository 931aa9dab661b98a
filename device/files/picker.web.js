import { chooseFiles } from '../browser/choose_files';

export default {
    pick: ({ multiple, alreadyChosen }) => chooseFiles({ type: '*/*', multiple, alreadyChosen }),
};
