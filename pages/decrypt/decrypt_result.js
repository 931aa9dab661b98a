import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import Sender from '../../components/people/sender';
import BehindViewer from '../../components/pictures/behind_viewer';
import FailedFile from '../../components/results/failed_file';
import ResultPage, { PendingResult } from '../../components/results/result_page';
import { groupedBy } from '../../services/lists.js';
import { atHandIn, setsIn } from '../../services/receiving/opened.js';
import { senderKeyOf, shelfOf } from '../../services/receiving/ordering.js';
import OpenedExits from './opened_exits';
import { OpenedCard, OpenedRow } from './opened_row';
import OpenedSummary from './opened_summary';
import OpenedTile from './opened_tile';
import OpenedViewer from './opened_viewer';
import Preview from './preview';
import TickedCount from './ticked_count';

const failureRow = ({ name, error }) => <FailedFile name={name} error={error} />;

/** The list's groups: what failed, and then under each sender their shelves, which are in order already. */
function groupsOf(failures, items, onShow) {
    const alone = items.length === 1;
    const looks = {
        messages: {
            isWide: true,
            renderRow: (item) => <OpenedCard item={item} alone={alone} onShow={onShow} />,
        },
        media: {
            isGrid: true,
            renderRow: (item, size) => <OpenedTile item={item} size={size} onShow={onShow} />,
        },
        others: { renderRow: (item) => <OpenedRow item={item} onShow={onShow} /> },
    };
    const shelves = [...groupedBy(items, senderKeyOf)].flatMap(([key, ofSender]) =>
        [...groupedBy(ofSender, shelfOf)].map(([shelf, rows], at) => ({
            ...looks[alone ? 'messages' : shelf],
            key: `${key} ${shelf}`,
            heading: at === 0 && (
                <View className="pt-1">
                    <Sender {...rows[0].sender} />
                </View>
            ),
            rows,
        })),
    );
    const failed = failures.map((failure, id) => ({ ...failure, id }));
    return [{ key: 'failed', rows: failed, renderRow: failureRow }, ...shelves];
}

function titleOf(sets) {
    if (sets.some(({ have }) => have > 0)) return 'result.decrypted';
    return sets.length ? 'parts.title' : 'result.notDecrypted';
}

/** The viewer keeps to one sender, since it does not say whom a picture is from. */
const picturesBeside = (shown, atHand) =>
    atHand.filter((item) => item.isPicture && senderKeyOf(item) === senderKeyOf(shown));

function Opened({ entries }) {
    const { opened } = useApp();
    const { t } = useWords();
    const action = useAction();
    const state = useStore(opened.store);
    const { items, failures, keys, looseParts, marks } = state;
    const [shownId, show] = useState(null);
    const [scrollTarget, scrollTo] = useState(null);
    const sets = useMemo(
        () => setsIn({ keys, looseParts, marks }, entries),
        [keys, looseParts, marks, entries],
    );
    const groups = useMemo(() => groupsOf(failures, items, show), [failures, items]);
    const atHand = atHandIn(state);
    const shown = atHand.find(({ id }) => id === shownId);
    const pictures = shown?.isPicture && picturesBeside(shown, atHand);

    function close() {
        scrollTo({ id: shownId });
        show(null);
    }
    // What was in view has been shared. No other picture may take its place under the same button.
    if (shownId !== null && !shown) close();

    return (
        <>
            <BehindViewer isCovered={Boolean(pictures)}>
                <ResultPage
                    title={t(titleOf(sets))}
                    pinned={items.length > 1 && atHand.length > 0 && <TickedCount items={atHand} />}
                    summary={<OpenedSummary state={state} sets={sets} action={action} />}
                    groups={groups}
                    error={action.error}
                    exits={<OpenedExits state={state} sets={sets} action={action} />}
                    scrollTarget={scrollTarget}
                    onBack={opened.leave}
                />
            </BehindViewer>
            {pictures && (
                <OpenedViewer
                    pictures={pictures}
                    index={pictures.indexOf(shown)}
                    canTick={items.length > 1}
                    onShow={show}
                    onClose={close}
                />
            )}
            {shown && !pictures && (
                <Dialog title={t('decrypt.preview')} closeLabel={t('viewer.close')} onClose={close}>
                    <Preview item={shown.file} />
                </Dialog>
            )}
        </>
    );
}

export default function DecryptResult() {
    const { opened, received } = useApp();
    const title = useWords().t('result.decrypted');
    const { isLoaded, entries, error } = useStore(received.store);
    if (isLoaded) return <Opened entries={entries} />;
    return <PendingResult title={title} error={error} onBack={opened.leave} />;
}
