import Button from '../../components/controls/button';
import RemedyNote from '../../components/controls/remedy_note';
import Label from '../../components/display/label';
import { Warning } from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import Section from '../../components/layout/section';
import CardAdvice from '../../components/people/card_advice';
import { atHandIn } from '../../services/receiving/opened.js';
import IncompleteSet from './incomplete_set';
import nextStepOf from './next_step';

const CLEARED_WORDS = { lock: 'decrypt.removedByLock', sender: 'decrypt.senderChanged' };

/** The one button that brings back items which are away for a `reason`, or tries failed files again. */
function DecryptAgain({ reason, isNextStep, onPress }) {
    const label = useWords().t('decrypt.again');
    const button = { icon: 'lock-open-variant', label, onPress };
    if (!reason) return <Button kind="quiet" {...button} />;
    if (!isNextStep) return <RemedyNote message={reason} remedy={label} onPress={onPress} />;
    return (
        <Section>
            <Label>{reason}</Label>
            <Button {...button} />
        </Section>
    );
}

/** What stands above the items on Decrypted. */
export default function OpenedSummary({ state, sets, action }) {
    const { intake, decrypting } = useApp();
    const { t } = useWords();
    const { step, absent } = nextStepOf(state, sets);
    const incomplete = sets.filter(({ isWhole }) => !isWhole);
    const isAnyAway = sets.reduce((sum, { have }) => sum + have, 0) > atHandIn(state).length;
    const whyAbsent = CLEARED_WORDS[state.clearedBy] ?? 'decrypt.notShown';
    const reason = absent > 0 ? t(whyAbsent, { total: absent }) : t('decrypt.copyRemoved');

    return (
        <>
            {incomplete.length > 0 && (
                <Section>
                    {incomplete.map((set) => (
                        <IncompleteSet key={set.key} set={set} />
                    ))}
                    <Button
                        kind={step === 'add' ? 'main' : 'quiet'}
                        icon="file-plus-outline"
                        label={t('parts.add')}
                        onPress={() => action.run(() => intake.pickFiles('decrypt'))}
                    />
                </Section>
            )}
            {sets.some(({ isUnkept }) => isUnkept) && <Warning>{t('decrypt.notKept')}</Warning>}
            {(isAnyAway || state.failures.length > 0) && (
                <DecryptAgain
                    reason={isAnyAway && reason}
                    isNextStep={step === 'again'}
                    onPress={() => action.run(decrypting.again)}
                />
            )}
            <CardAdvice errors={state.failures.map(({ error }) => error)} />
        </>
    );
}
