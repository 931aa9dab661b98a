import ChoiceRow from '../../components/controls/choice_row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import ErrorText from '../../components/layout/error_text';

const WAYS = ['one', 'signal', 'mail', 'each'];

/** How several items are packed. The choice is remembered. */
export default function SendAs() {
    const { vault } = useApp();
    const { t } = useWords();
    const action = useAction();
    return (
        <>
            <ChoiceRow
                compact
                label={t('sendAs.title')}
                options={WAYS.map((value) => ({ value, label: t(`sendAs.${value}`) }))}
                value={useVault('preferences').sendAs}
                onChange={(sendAs) => action.run(() => vault.prefer({ sendAs }))}
            />
            <ErrorText error={action.error} />
        </>
    );
}
