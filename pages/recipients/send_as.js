import { useMemo } from 'react';
import ErrorText from '../../components/display/error_text';
import { Hint } from '../../components/display/label';
import ChoiceRow from '../../components/forms/choice_row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useShortWindow from '../../components/hooks/use_short_window';
import { estimateFileCount } from '../../services/sending/packing.js';
import useAudience from './use_audience';

const CHOICES = ['one', 'signal', 'mail', 'each'];

/** How the inputs are packed, and about how many files that comes to. The choice is remembered. */
export default function SendAs({ inputs }) {
    const { selection, vault } = useApp();
    const { t } = useWords();
    const action = useAction();
    const { sendAs } = useVault('preferences');
    const recipientCount = Math.max(1, useAudience(selection).recipients.length);
    const count = useMemo(
        () =>
            estimateFileCount(
                inputs.map(({ item }) => item),
                sendAs,
                recipientCount,
            ),
        [inputs, sendAs, recipientCount],
    );
    // On a small phone the row has half a line, and would cut the choice's full words short.
    const isShort = useShortWindow();

    return (
        <>
            <ChoiceRow
                compact
                label={t('sendAs.title')}
                options={CHOICES.map((value) => ({ value, label: t(`sendAs.${value}`) }))}
                value={sendAs}
                summary={isShort && t(`sendAs.${sendAs}Short`)}
                onChange={(chosen) => action.run(() => vault.prefer({ sendAs: chosen }))}
            />
            {count > 1 && (
                <Hint className="pointer-events-none -mt-2 pb-0.5">
                    {t('sendAs.comesTo', { count })}
                </Hint>
            )}
            <ErrorText error={action.error} />
        </>
    );
}
