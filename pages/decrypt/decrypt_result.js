import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import Label from '../../components/display/label';
import LaunchNotices from '../../components/layout/launch_notices';
import Note from '../../components/display/note';
import Section from '../../components/layout/section';
import Sender from '../../components/people/sender';
import BehindViewer from '../../components/pictures/behind_viewer';
import { nextStep, withStatus } from '../../services/jobs/job_facts.js';
import { incompleteSetsIn } from '../../services/jobs/sets/received.js';
import IncompleteSets from '../job/incomplete_sets';
import Outcome from '../job/outcome';
import { OpenedCard, OpenedRow } from './opened_row';
import OpenedTile from './opened_tile';
import OpenedViewer from './opened_viewer';
import Preview from './preview';
import { picturesAround, rankNames, sectionsOf } from './sections';
import TickedCount from './ticked_count';

/** The list's groups: under each sender, their messages, their grid, and their other files. */
function groupsOf(sections, alone, onShow) {
    const card = (output) => <OpenedCard output={output} alone={alone} onShow={onShow} />;
    const tile = (output, size) => <OpenedTile output={output} size={size} onShow={onShow} />;
    const row = (output) => <OpenedRow output={output} onShow={onShow} />;

    return sections.flatMap(({ key, sender, messages, media, others }) => {
        const heading = (
            <View className="pt-1">
                <Sender {...sender} />
            </View>
        );
        const cards = { key, heading, rows: messages, renderRow: card, isWide: true };
        if (alone) return { ...cards, rows: [...messages, ...media, ...others] };
        return [
            cards,
            { key: `${key} media`, rows: media, renderRow: tile, isGrid: true },
            { key: `${key} others`, rows: others, renderRow: row },
        ];
    });
}

function Summary({ state }) {
    const { inputs, outputs } = state;
    const { job } = useApp();
    const { t, error } = useWords();
    const unopened = inputs.flatMap((input) => input.container?.unopened ?? []);
    const count = unopened.filter(({ code }) => code !== 'card_changed').length;
    const reasons = [...new Set(unopened.map((one) => error(one).message))];

    return (
        <>
            <IncompleteSets state={state} />
            <LaunchNotices />
            {outputs.some(({ status }) => status === 'cleared') && (
                <Section>
                    <Label>{t('decrypt.removedByLock')}</Label>
                    <Button
                        kind={nextStep(state) === 'again' ? 'main' : 'quiet'}
                        icon="lock-open-variant"
                        label={t('decrypt.again')}
                        onPress={() => job.decryptAgain()}
                    />
                </Section>
            )}
            {unopened.length > 0 && (
                <Note icon="alert-outline" tone="error">
                    {[count && t('decrypt.unopened', { count }), ...reasons]
                        .filter(Boolean)
                        .join(' ')}
                </Note>
            )}
        </>
    );
}

function TextDialog({ file, onClose }) {
    const { t } = useWords();
    return (
        <Dialog title={t('decrypt.preview')} closeLabel={t('viewer.close')} onClose={onClose}>
            <Preview item={file} />
        </Dialog>
    );
}

function titleOf(state) {
    if (state.outputs.length) return 'result.decrypted';
    return incompleteSetsIn(state).length ? 'parts.title' : 'result.notDecrypted';
}

function useSections(outputs) {
    const { language } = useWords();
    // Comparing names is slow on a phone, so it is not done again for a tick.
    const namesOf = useShallow((state) => state.outputs.map(({ name }) => name));
    const names = useStore(useApp().job.store, namesOf);
    const ranks = useMemo(() => rankNames(names, language), [names, language]);
    return useMemo(() => sectionsOf(outputs, ranks), [outputs, ranks]);
}

export default function DecryptResult() {
    const { t } = useWords();
    const action = useAction();
    const state = useStore(useApp().job.store);
    const { outputs } = state;
    const [shownId, show] = useState(null);
    const sections = useSections(outputs);
    const alone = outputs.length === 1;
    const groups = useMemo(() => groupsOf(sections, alone, show), [sections, alone]);
    const ready = withStatus(outputs, 'ready');
    const viewed = picturesAround(sections, shownId);
    const text = !viewed && outputs.find(({ id }) => id === shownId)?.file;
    // Once nothing is left to show, "Decrypt again" must not bring the viewer back.
    if (shownId !== null && !viewed && !text) show(null);

    return (
        <>
            <BehindViewer isCovered={Boolean(viewed)}>
                <Outcome
                    title={t(titleOf(state))}
                    state={state}
                    action={action}
                    pinned={!alone && ready.length > 0 && <TickedCount ready={ready} />}
                    summary={<Summary state={state} />}
                    groups={groups}
                />
            </BehindViewer>
            {viewed && <OpenedViewer {...viewed} canTick={!alone} onShow={show} />}
            {text && <TextDialog file={text} onClose={() => show(null)} />}
        </>
    );
}
