import { useState } from 'react';
import IconButton from '../../components/controls/icon_button';
import ErrorText from '../../components/display/error_text';
import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import TickRing from '../../components/pictures/tick_ring';
import Viewer from '../../components/pictures/viewer';
import WhereItWent from '../../components/results/where_it_went';
import { visibleName } from '../../services/names.js';
import { TickButton, useDeparture } from './item_buttons';
import ShareChoices from './share_choices';

/** The viewer on `pictures[index]`, a decrypted item, with a tick and Share for that one. */
export default function OpenedViewer({ pictures, index, canTick, onShow, onClose }) {
    const { t } = useWords();
    const action = useAction();
    const item = pictures[index];
    const [isChoosing, setChoosing] = useState(false);

    function moveTo(next) {
        action.clear();
        setChoosing(false);
        onShow(pictures[next].id);
    }

    const actions = (
        <>
            {canTick && (
                <TickButton item={item} className="h-11 w-11 items-center justify-center">
                    <TickRing onPicture filled={item.ticked} />
                </TickButton>
            )}
            <IconButton
                icon="share-variant"
                label={t('result.shareOne', { name: visibleName(item.name) })}
                onPress={() => setChoosing(!isChoosing)}
            />
        </>
    );

    return (
        <Viewer
            items={pictures.map(({ file }) => file)}
            index={index}
            onIndex={moveTo}
            onClose={onClose}
            actions={actions}
        >
            <WhereItWent {...useDeparture(item)} />
            <ErrorText error={action.error} />
            {isChoosing && (
                <ShareChoices id={item.id} action={action} onClose={() => setChoosing(false)} />
            )}
        </Viewer>
    );
}
