/** What a tap on a decrypted output can do, whether it is drawn as a tile, a row or a card. */
import IconButton from '../../components/controls/icon_button';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import { visibleName } from '../../services/names.js';

/** Makes `children` the output's checkbox. */
export function TickButton({ output, ...props }) {
    const { job } = useApp();
    const { size } = useWords();
    const { id, name, ticked } = output;
    return (
        <Touchable
            accessibilityRole="checkbox"
            aria-label={`${visibleName(name)}, ${size(output.size)}`}
            aria-checked={ticked}
            onPress={() => job.tick([id], !ticked)}
            {...props}
        />
    );
}

/** Makes `children` a button that shows the output large. */
export function ShowButton({ output, onShow, ...props }) {
    const { t } = useWords();
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={t('decrypt.show', { name: visibleName(output.name) })}
            onPress={() => onShow(output.id)}
            {...props}
        />
    );
}

export function DecryptAgainButton({ output }) {
    const { job } = useApp();
    const { t } = useWords();
    return (
        <IconButton
            icon="restore"
            tone="accent"
            label={`${t('decrypt.again')}, ${visibleName(output.name)}`}
            onPress={() => job.decryptAgain([output.id])}
        />
    );
}
