import { chooseFiles } from '../browser/choose_files';
import { libraryItems } from '../photos/index.web';

/** A photo that is in the library keeps its key, so that the grid shows it as ticked. */
export default {
    pick: ({ multiple, alreadyChosen = [] }) =>
        chooseFiles({
            type: '*/*',
            multiple,
            alreadyChosen: [...alreadyChosen, ...libraryItems()],
        }),
};
