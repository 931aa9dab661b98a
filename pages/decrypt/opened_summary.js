import Button from '../../components/controls/button';
import Label from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import Section from '../../components/layout/section';
import CardAdvice from '../../components/people/card_advice';
import { Warning } from '../../components/results/entry_card';
import { absentCountIn, atHandIn } from '../../services/receiving/opened.js';
import IncompleteSets from './incomplete_sets';

const CLEARED_WORDS = { lock: 'decrypt.removedByLock', sender: 'decrypt.senderChanged' };

/** Why items are not on screen, and the one button that brings them back or tries failed files again. */
function DecryptAgain({ state, sets, action }) {
    const { decrypting } = useApp();
    const { t } = useWords();
    const atHand = atHandIn(state).length;
    const absent = absentCountIn(state, sets);
    const isAnyAway = sets.reduce((sum, { have }) => sum + have, 0) > atHand;
    if (!isAnyAway && !state.failures.length) return null;

    const words = absent
        ? (CLEARED_WORDS[state.clearedBy] ?? 'decrypt.notShown')
        : 'decrypt.copyRemoved';
    return (
        <Section>
            {isAnyAway && <Label>{t(words, { total: absent })}</Label>}
            <Button
                kind={absent && !atHand ? 'main' : 'link'}
                icon="lock-open-variant"
                label={t('decrypt.again')}
                onPress={() => action.run(decrypting.again)}
            />
        </Section>
    );
}

/** What stands above the items on Decrypted. */
export default function OpenedSummary({ state, sets, action }) {
    const { t } = useWords();
    const isNextStep = !atHandIn(state).length && !absentCountIn(state, sets);
    return (
        <>
            <IncompleteSets
                sets={sets.filter(({ isWhole }) => !isWhole)}
                isNextStep={isNextStep}
                action={action}
            />
            {sets.some(({ isUnkept }) => isUnkept) && <Warning>{t('decrypt.notKept')}</Warning>}
            <DecryptAgain state={state} sets={sets} action={action} />
            <CardAdvice errors={state.failures.map(({ error }) => error)} />
        </>
    );
}
