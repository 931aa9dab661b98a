import { View } from 'react-native';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import Label from '../../components/display/label';
import { endsOnConfirming, toConfirmIn } from '../../services/jobs/job_facts.js';

/** Returns the function that says yes to "Did it go?". With nothing left to do, that ends the job. */
export function useConfirming(state) {
    const { job, sending } = useApp();
    return async () => {
        await sending.answer(true);
        if (endsOnConfirming(state)) await job.close();
    };
}

/** Where the system does not say how a share or a save ended, the user does. */
export default function DeliveryQuestion({ state }) {
    const { sending } = useApp();
    const { t } = useWords();
    const confirm = useConfirming(state);
    const way = toConfirmIn(state)?.way;
    if (!way) return null;

    const yes = way === 'share' ? 'result.itWent' : 'result.itSaved';
    return (
        <View className="flex-row flex-wrap items-center justify-end">
            <Label className="grow basis-32">
                {t(way === 'share' ? 'result.didItGo' : 'result.didItSave')}
            </Label>
            <Button kind="link" label={t('common.no')} onPress={() => sending.answer(false)} />
            <Button
                kind="link"
                label={t(endsOnConfirming(state) ? 'result.sentAndDone' : yes)}
                onPress={confirm}
            />
        </View>
    );
}
