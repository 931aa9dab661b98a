import IconButton from '../../components/controls/icon_button';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import ErrorText from '../../components/display/error_text';
import TickRing from '../../components/pictures/tick_ring';
import Viewer from '../../components/pictures/viewer';
import { visibleName } from '../../services/names.js';
import WhereItWent from '../job/where_it_went';
import { TickButton } from './output_buttons';

/** The viewer on `pictures[index]`, a decrypted output, with a tick and Share for that one. */
export default function OpenedViewer({ pictures, index, canTick, onShow }) {
    const { sending } = useApp();
    const { t } = useWords();
    const action = useAction();
    const output = pictures[index];
    const share = () => sending.send('share', { id: output.id, title: t('common.share') });

    function moveTo(next) {
        action.clear();
        onShow(pictures[next].id);
    }

    const actions = (
        <>
            {canTick && (
                <TickButton output={output} className="h-11 w-11 items-center justify-center">
                    <TickRing onPicture filled={output.ticked} />
                </TickButton>
            )}
            <IconButton
                icon="share-variant"
                label={t('result.shareOne', { name: visibleName(output.name) })}
                onPress={() => action.run(share)}
            />
        </>
    );

    return (
        <Viewer
            items={pictures.map(({ file }) => file)}
            index={index}
            onIndex={moveTo}
            onClose={() => onShow(null)}
            actions={actions}
            notice={
                <>
                    <WhereItWent output={output} />
                    <ErrorText error={action.error} />
                </>
            }
        />
    );
}
