import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Note, { Warning } from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import { totalSize } from '../../services/lists.js';
import { isFinished, isInParts, markedIn } from '../../services/sending/outbox.js';
import { useNameOfKey } from '../recipients/use_distinct_name';
import EntryStatus from './entry_status';

const NAMES_UNFOLDED = 5;
const NAMES_FOLDED = 3;

/** Someone who has left the vault since can still open the files, so stays listed, by fingerprint. */
function SealedFor({ sender, recipients }) {
    const { t, line } = useWords();
    const nameOf = useNameOfKey();
    const [isFolded, setFolded] = useState(recipients.length > NAMES_UNFOLDED);
    const shown = isFolded ? recipients.slice(0, NAMES_FOLDED) : recipients;

    return (
        <View className="max-w-full items-center">
            <Label className="max-w-full text-center">
                {t('result.for', { names: line(shown.map(nameOf)) })}
            </Label>
            {isFolded && (
                <Button
                    kind="link"
                    label={t('result.andMore', { count: recipients.length - shown.length })}
                    onPress={() => setFolded(false)}
                />
            )}
            <Label tone="hint" className="max-w-full text-center">
                {t('sender.from', { name: nameOf(sender) })}
            </Label>
        </View>
    );
}

/** How much was encrypted, into how many files, for whom and from whom, and how far it has got. */
export default function SealedSummary({ entry, action }) {
    const { selection, result } = useApp();
    const { t, size } = useWords();
    const canChange = useStore(selection.store, (state) => state.isEncrypted);
    const { files, itemCount, skippedCount } = entry;
    if (entry.isUnreadable) return <EntryStatus entry={entry} />;

    return (
        <>
            <View className="items-center gap-1">
                {isFinished(entry) ? (
                    <Icon
                        name="check-circle"
                        size={48}
                        tone="success"
                        label={t('result.finished')}
                    />
                ) : (
                    <Icon name="file-lock" size={48} tone="accent" />
                )}
                <Label kind="title" className="text-center">
                    {`${t('common.items', { count: itemCount })} · ${size(totalSize(files))}`}
                </Label>
                {isInParts(entry) && (
                    <Label kind="strong" className="text-center">
                        {t('parts.inFiles', { count: files.length })}
                    </Label>
                )}
                <SealedFor sender={entry.sender} recipients={entry.recipients} />
                {canChange && (
                    <Button
                        kind="link"
                        label={t('result.change')}
                        onPress={() => action.run(result.change)}
                    />
                )}
            </View>
            <View className="gap-1">
                <EntryStatus entry={entry} hidesMarks={files.length === 1} />
                {skippedCount > 0 && (
                    <Warning>{t('result.skipped', { total: skippedCount })}</Warning>
                )}
                {markedIn(entry, 'share').length > 0 && <Note>{t('result.cannotSee')}</Note>}
            </View>
        </>
    );
}
