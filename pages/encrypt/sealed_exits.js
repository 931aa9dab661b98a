import { View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import Label from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import FolderNote from '../../components/layout/folder_note';
import { EXIT_ROW, WAYS, WayButton } from '../../components/results/exits';
import { isFinished, nextToSend, sharesOneByOne } from '../../services/sending/outbox.js';

/** Asked in place, since no system sheet may open from a dialog. */
export function GoneKeyQuestion({ onCancel, onAccept }) {
    const { t } = useWords();
    return (
        <>
            <Label role="alert">{t('result.keyGoneQuestion')}</Label>
            <ButtonRow>
                <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
                <Button kind="danger" label={t('result.goOnAnyway')} onPress={onAccept} />
            </ButtonRow>
        </>
    );
}

/** The buttons under Result. `onSend(way, slot)` sends one file or, with no slot, the next ones. */
export default function SealedExits({ entry, action, onSend }) {
    const { result } = useApp();
    const { t } = useWords();
    const { files, lastShared } = entry;
    const disabled = Boolean(action.busy);
    const [next] = nextToSend(entry, 'share');
    const last = files.find(({ slot, isLost }) => slot === lastShared && !isLost);
    const byParts = sharesOneByOne(entry);
    const step = next && !isFinished(entry) ? 'share' : 'done';
    const kindOf = (name) => (name === step ? 'main' : 'quiet');

    const exit = (way) => (
        <WayButton way={way} action={action} kind={kindOf(way)} onPress={() => onSend(way)} />
    );

    const sharing = (part, words) => ({
        disabled,
        label: t(words, { number: files.indexOf(part) + 1, total: files.length }),
        onPress: () => onSend('share', part.slot),
    });

    // The next part's button is the lowest, so it stays under the thumb whatever appears above it.
    return (
        <>
            {next && <FolderNote />}
            <View className={EXIT_ROW}>
                {byParts && last && (
                    <Button
                        compact
                        kind="quiet"
                        icon="replay"
                        {...sharing(last, 'parts.shareAgain')}
                    />
                )}
                {!byParts && next && exit('share')}
                {next && exit('files')}
                <Button
                    compact
                    kind={kindOf('done')}
                    icon="check"
                    label={t('common.done')}
                    disabled={disabled}
                    onPress={() => action.run(result.done)}
                />
            </View>
            {byParts && next && (
                <Button
                    kind={kindOf('share')}
                    icon={WAYS.share.icon}
                    {...sharing(next, 'parts.shareOf')}
                />
            )}
        </>
    );
}
