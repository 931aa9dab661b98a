import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import { nextStep, nextToSend, partAfter, toConfirmIn } from '../../services/jobs/job_facts.js';
import { useConfirming } from './delivery_question';

/** The one numbered part that the user is asked about after its share, if that is what is asked. */
export function partToConfirmIn(state) {
    const { way, outputs } = toConfirmIn(state) ?? {};
    return way === 'share' && outputs.length === 1 && outputs[0].numbering ? outputs[0] : null;
}

/** Under a cap, parts go one a message. This sends the next, at one tap a part. */
export default function SharePart({ state, action }) {
    const { sending } = useApp();
    const { t } = useWords();
    const confirm = useConfirming(state);
    const asked = partToConfirmIn(state);
    const share = ({ id }) => sending.send('share', { id, title: t('common.share') });

    const button = (kind, label, task) => (
        <Button
            kind={kind}
            icon={kind !== 'link' && 'share-variant'}
            label={label}
            disabled={Boolean(state.sending || action.busy)}
            onPress={() => action.run(task, 'share')}
        />
    );

    if (!asked) {
        const [next] = nextToSend(state, 'share');
        const { numbering } = next;
        const words = numbering?.total ? 'parts.shareOf' : 'parts.share';
        const label = numbering ? t(words, numbering) : t('result.shareOne', { name: next.name });
        return button(nextStep(state) === 'share' ? 'main' : 'quiet', label, () => share(next));
    }

    const next = partAfter(state, asked);
    const goesOn = Boolean(next?.numbering);
    const kind = nextStep(state) === 'resume' ? 'quiet' : 'main';
    return (
        <>
            {goesOn ? (
                button(kind, t('parts.wentShareNext', next.numbering), () =>
                    confirm().then(() => share(next)),
                )
            ) : (
                <Button
                    kind={kind}
                    icon="check"
                    label={t('parts.went', asked.numbering)}
                    onPress={confirm}
                />
            )}
            {button('link', t('parts.shareAgain', asked.numbering), () => share(asked))}
        </>
    );
}
