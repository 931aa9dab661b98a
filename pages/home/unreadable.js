import { useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import { useApp, useWords } from '../../components/hooks/app_context';
import useClose from '../../components/hooks/use_close';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import LeaveDialog from '../../components/layout/leave_dialog';
import Page from '../../components/layout/page';
import FailedFile from '../../components/results/failed_file';
import { PADDED_COLUMN } from '../../theme/layout';

/** Files from another app that could not be read, so that nobody knows yet what they are. */
export default function Unreadable({ route: { params } }) {
    const { inbox } = useApp();
    const { t } = useWords();
    const close = useClose();
    const { arrivalId } = params;
    const arrival = () => inbox.store.getState().waiting.find(({ id }) => id === arrivalId);
    // Kept here, so that the list stays while the screen slides away.
    const [{ items }] = useState(arrival);

    // Retry and Remove take the arrival out of the inbox before they close, so only Back asks.
    const { question, stay, leave } = useLeaveGuard({
        questionFor: () => arrival()?.items.some(({ owned }) => owned),
        onLeave: () => inbox.discard(arrivalId),
    });

    const closeAfter = (action) => () => {
        action(arrivalId);
        close();
    };

    const footer = (
        <ButtonRow>
            <Button kind="quiet" label={t('arrival.remove')} onPress={closeAfter(inbox.discard)} />
            {items.some(({ problem }) => !problem) && (
                <Button
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={closeAfter(inbox.retry)}
                />
            )}
        </ButtonRow>
    );

    return (
        <Page list title={t('arrival.unreadable')} footer={footer}>
            <FlatList
                tabIndex={0}
                data={items}
                contentContainerStyle={PADDED_COLUMN}
                renderItem={({ item }) => <FailedFile name={item.name} error={item.error} />}
            />
            <LeaveDialog loss={question && 'unreadable'} onStay={stay} onLeave={leave} />
        </Page>
    );
}
