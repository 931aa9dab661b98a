import { View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import Label from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import FolderNote from '../../components/layout/folder_note';
import { EXIT_ROW, WAYS } from '../../components/results/exits';
import { isFinished, nextToSend, sharesOneByOne } from '../../services/sending/outbox.js';

/** Under a cap, parts go one a message. This sends the next, at one tap a part. */
function ShareParts({ entry, kind, disabled, onSend }) {
    const { t } = useWords();
    const { files, lastShared } = entry;
    const [next] = nextToSend(entry, 'share');
    const last = files.find(({ slot, isLost }) => slot === lastShared && !isLost);

    const propsFor = (file, words) => ({
        disabled,
        label: t(words, { number: files.indexOf(file) + 1, total: files.length }),
        onPress: () => onSend('share', file.slot),
    });

    // The main button is the lower one, so that it stays under the thumb when the other appears.
    return (
        <>
            {last && <Button kind="link" {...propsFor(last, 'parts.shareAgain')} />}
            <Button kind={kind} icon={WAYS.share.icon} {...propsFor(next, 'parts.shareOf')} />
        </>
    );
}

/** Asked in place, since no system sheet may open from a dialog. */
export function GoneKeyQuestion({ onCancel, onAccept }) {
    const { t } = useWords();
    return (
        <>
            <Label role="alert">{t('result.keyGoneQuestion')}</Label>
            <ButtonRow>
                <Button grow kind="quiet" label={t('common.cancel')} onPress={onCancel} />
                <Button grow kind="danger" label={t('result.goOnAnyway')} onPress={onAccept} />
            </ButtonRow>
        </>
    );
}

/** The buttons under Result. `onSend(way, slot)` sends one file or, with no slot, the next ones. */
export default function SealedExits({ entry, action, onSend }) {
    const { result } = useApp();
    const { t } = useWords();
    const disabled = Boolean(action.busy);
    const hasFiles = nextToSend(entry, 'files').length > 0;
    const goesByParts = hasFiles && sharesOneByOne(entry);
    const step = hasFiles && !isFinished(entry) ? 'share' : 'done';
    const kindOf = (name) => (name === step ? 'main' : 'quiet');

    const exit = (way) => (
        <Button
            compact
            kind={kindOf(way)}
            icon={WAYS[way].icon}
            label={t(WAYS[way].words)}
            busy={action.busy === way}
            onPress={() => onSend(way)}
        />
    );

    return (
        <>
            {goesByParts && <ShareParts kind={kindOf('share')} {...{ entry, disabled, onSend }} />}
            <View className={EXIT_ROW}>
                {hasFiles && !goesByParts && exit('share')}
                {hasFiles && exit('files')}
                <Button
                    compact
                    kind={kindOf('done')}
                    icon="check"
                    label={t('common.done')}
                    disabled={disabled}
                    onPress={() => action.run(result.done)}
                />
            </View>
            {hasFiles && <FolderNote />}
        </>
    );
}
