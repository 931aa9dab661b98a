/** What a tap on a decrypted item can do, whether it is drawn as a tile, a row or a card. */
import { useStore } from 'zustand';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import { visibleName } from '../../services/names.js';

/** Makes `children` the item's checkbox. */
export function TickButton({ item, ...props }) {
    const { opened } = useApp();
    const { size } = useWords();
    const { id, name, ticked } = item;
    return (
        <Touchable
            accessibilityRole="checkbox"
            aria-label={`${visibleName(name)}, ${size(item.size)}`}
            aria-checked={ticked}
            onPress={() => opened.tick([id], !ticked)}
            {...props}
        />
    );
}

/** Makes `children` a button that shows the item large. */
export function ShowButton({ item, onShow, ...props }) {
    const { t } = useWords();
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={t('decrypt.show', { name: visibleName(item.name) })}
            onPress={() => onShow(item.id)}
            {...props}
        />
    );
}

/** How an item has left, for `WhereItWent`. */
export function useDeparture({ key, index, isUnconfirmed }) {
    const marks = useStore(useApp().opened.store, (state) => state.marks[key]?.[index]);
    return { marks, isUnconfirmed };
}
