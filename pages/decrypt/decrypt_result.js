import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Section from '../../components/layout/section';
import Sender from '../../components/people/sender';
import Viewer from '../../components/pictures/viewer';
import { idsOf, nextStep, totalSize, withStatus } from '../../services/jobs/job_facts.js';
import { previewKindOf } from '../../services/files/previews.js';
import Outcome from '../job/outcome';
import { OpenedCard, OpenedRow } from './opened_row';
import Preview from './preview';

/** A group for each container or message, under its sender. */
function groupsOf(outputs, onShow) {
    const groups = new Map();
    const alone = outputs.length === 1;
    for (const output of outputs) {
        const { group: key, sender, isMessage } = output;
        if (!groups.has(key)) {
            const isWide = alone || isMessage;
            const Row = isWide ? OpenedCard : OpenedRow;
            groups.set(key, {
                key,
                isWide,
                rows: [],
                heading: (
                    <View className="pt-1">
                        <Sender {...sender} />
                    </View>
                ),
                renderRow: (row) => <Row output={row} alone={alone} onShow={onShow} />,
            });
        }
        groups.get(key).rows.push(output);
    }
    return [...groups.values()];
}

function TickAll({ ready }) {
    const { job } = useApp();
    const { t, size } = useWords();
    const ticked = ready.filter((output) => output.ticked);
    const isAll = ticked.length === ready.length;
    const some = ticked.length ? 'minus-box' : 'checkbox-blank-outline';
    const count = t('decrypt.ticked', { count: ticked.length, total: ready.length });

    return (
        <Touchable
            accessibilityRole="checkbox"
            aria-label={`${t('decrypt.tickAll')}, ${count}`}
            aria-checked={isAll || (ticked.length > 0 && 'mixed')}
            onPress={() => job.tick(idsOf(ready), !isAll)}
            className="min-h-[44px] flex-row items-center gap-3 pr-3"
        >
            <Label kind="heading" className="flex-1">
                {ticked.length ? `${count} · ${size(totalSize(ticked))}` : count}
            </Label>
            <Icon
                name={isAll ? 'checkbox-marked' : some}
                tone={ticked.length ? 'accent' : 'hint'}
            />
        </Touchable>
    );
}

function Summary({ state }) {
    const { inputs, outputs } = state;
    const { job } = useApp();
    const { t, error } = useWords();
    const ready = withStatus(outputs, 'ready');
    const unopened = inputs.flatMap((input) => input.unopened ?? []);
    const count = unopened.filter(({ code }) => code !== 'card_changed').length;
    const reasons = [...new Set(unopened.map((one) => error(one).message))];

    return (
        <>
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
            {outputs.length > 1 && ready.length > 0 && <TickAll ready={ready} />}
        </>
    );
}

function Shown({ file, onClose }) {
    const { t } = useWords();
    if (previewKindOf(file) === 'image') return <Viewer item={file} onClose={onClose} />;
    return (
        <Dialog title={t('decrypt.preview')} closeLabel={t('viewer.close')} onClose={onClose}>
            <Preview item={file} />
        </Dialog>
    );
}

export default function DecryptResult() {
    const { t } = useWords();
    const action = useAction();
    const state = useStore(useApp().job.store);
    const { outputs } = state;
    const [shownId, show] = useState(null);
    const groups = useMemo(() => groupsOf(outputs, show), [outputs]);
    const shown = shownId && outputs.find(({ id }) => id === shownId)?.file;

    return (
        <>
            <Outcome
                title={t(outputs.length ? 'result.decrypted' : 'result.notDecrypted')}
                state={state}
                action={action}
                summary={<Summary state={state} />}
                groups={groups}
            />
            {shown && <Shown file={shown} onClose={() => show(null)} />}
        </>
    );
}
