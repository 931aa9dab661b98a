import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import Note from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import FolderNote from '../../components/layout/folder_note';
import LeaveDialog from '../../components/layout/leave_dialog';
import { EXIT_ROW, WayButton } from '../../components/results/exits';
import { atHandIn } from '../../services/receiving/opened.js';
import { nextToSend, suitsPhotos } from '../../services/receiving/passing_on.js';
import nextStepOf from './next_step';
import ShareChoices from './share_choices';

/** Discard, or Done once every set is whole and all of its items have left. */
function LeaveButton({ isDone, sets, action }) {
    const { opened } = useApp();
    const { t } = useWords();
    const [loss, setLoss] = useState(null);
    const isWorthAsking = sets.some(
        ({ entry, isWhole }) => entry && (!isWhole || entry.files.length > 1),
    );
    const discard = () => action.run(opened.discard);

    function onPress() {
        if (isDone) action.run(opened.leave);
        else if (isWorthAsking) setLoss('parts');
        else discard();
    }

    return (
        <>
            <Button
                compact
                kind={isDone ? 'main' : 'quiet'}
                icon={isDone ? 'check' : 'trash-can-outline'}
                label={t(isDone ? 'common.done' : 'common.discard')}
                disabled={Boolean(action.busy)}
                onPress={onPress}
            />
            <LeaveDialog loss={loss} onStay={() => setLoss(null)} onLeave={discard} />
        </>
    );
}

/** The buttons under Decrypted. */
export default function OpenedExits({ state, sets, action }) {
    const { passingOn, library } = useApp();
    const { t } = useWords();
    const [isChoosing, setChoosing] = useState(false);
    const atHand = atHandIn(state);
    const isDone = nextStepOf(state, sets).step === 'done';
    const toSave = nextToSend(state, 'files');
    const canShare = nextToSend(state, 'share').length > 0;
    const mainWay = (toSave.length ? toSave : atHand).every(suitsPhotos) ? 'photos' : 'files';
    const ways = atHand.length ? ['files', atHand.some(suitsPhotos) && 'photos', 'share'] : [];

    if (isChoosing && !canShare) setChoosing(false);
    if (isChoosing) return <ShareChoices action={action} onClose={() => setChoosing(false)} />;

    function exit(way) {
        const count = nextToSend(state, way).length;
        const save = () => action.run(() => passingOn.send(way), way);
        return (
            <WayButton
                key={way}
                way={way}
                action={action}
                kind={way === mainWay && !isDone ? 'main' : 'quiet'}
                count={state.items.length > 1 ? count : undefined}
                disabled={!count}
                onPress={way === 'share' ? () => setChoosing(true) : save}
            />
        );
    }

    return (
        <>
            {action.errorIn(['photos_denied']) && (
                <Button
                    kind="link"
                    label={t('common.openSettings')}
                    onPress={library.openSettings}
                />
            )}
            {atHand.length > 0 && !canShare && (
                <Note icon="check-circle-outline">
                    {t(toSave.length ? 'decrypt.tickToShare' : 'decrypt.tickNeeded')}
                </Note>
            )}
            <View className={EXIT_ROW}>
                {ways.filter(Boolean).map(exit)}
                <LeaveButton isDone={isDone} sets={sets} action={action} />
            </View>
            {toSave.length > 0 && <FolderNote />}
        </>
    );
}
