import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../controls/button';
import ErrorText from '../display/error_text';
import Label from '../display/label';
import Spinner from '../display/spinner';
import { useApp, useWords } from '../hooks/app_context';

const LONG_MS = 500;

export const WAYS = {
    files: { words: 'common.saveToFiles', icon: 'tray-arrow-down' },
    photos: { words: 'common.saveToPhotos', icon: 'image-outline' },
    share: { words: 'common.share', icon: 'share-variant' },
};

/** The classes of a line of compact buttons. */
export const EXIT_ROW = 'flex-row gap-1 min-[360px]:gap-2';

/** The compact button that sends files by `way`. It spins while `action` is busy with that. */
export function WayButton({ way, action, ...props }) {
    const { icon, words } = WAYS[way];
    const label = useWords().t(words);
    return <Button compact icon={icon} label={label} busy={action.busy === way} {...props} />;
}

/** Whether a save has gone on for a while. A share counts only if a browser is downloading its files. */
function useIsLongSave() {
    const { run } = useApp();
    const kind = useStore(run.store, (state) => state.kind);
    const hasAnyLeft = useStore(run.progress, ({ position }) => position > 1);
    const [isLong, setLong] = useState(false);
    useEffect(() => {
        const timer = kind && setTimeout(() => setLong(true), LONG_MS);
        return () => {
            clearTimeout(timer);
            setLong(false);
        };
    }, [kind]);
    return isLong && (kind !== 'share' || hasAnyLeft);
}

/** Not a dialog: iOS cannot show one while its own sheet is up. */
function LongSave() {
    const { run } = useApp();
    const { t } = useWords();
    const { position, count } = useStore(run.progress);
    return (
        <View className="flex-row items-center gap-3">
            <Spinner />
            <Label kind="strong" className="flex-1">
                {t('progress.saving', { count: position, total: count })}
            </Label>
            <Button kind="quiet" label={t('common.cancel')} onPress={run.cancel} />
        </View>
    );
}

/** A result's footer: the last `error` over its buttons, or in their place a long save's progress. */
export default function Exits({ error, children }) {
    if (useIsLongSave()) return <LongSave />;
    return (
        <>
            <ErrorText error={error} />
            {children}
        </>
    );
}
