import { useStore } from 'zustand';
import SourceCards from '../../components/controls/source_cards';
import ErrorText from '../../components/display/error_text';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import EntryCard from '../../components/results/entry_card';
import { totalSize } from '../../services/lists.js';
import { isFinished } from '../../services/sending/outbox.js';
import { useNameOfKey } from '../recipients/use_distinct_name';
import EntryStatus from './entry_status';

const unfinishedFirst = (a, b) => isFinished(a) - isFinished(b) || b.usedAt - a.usedAt;

function OutboxCard({ entry, nameOf, onPress }) {
    const { t, size, line } = useWords();
    const forWhom = t('result.for', { names: line(entry.recipients.map(nameOf)) });
    return (
        <EntryCard
            name={entry.title}
            more={entry.itemCount - 1}
            heading={t('result.encryptedFiles')}
            details={[...(entry.isUnreadable ? [] : [forWhom]), size(totalSize(entry.files))]}
            onPress={onPress}
        >
            <EntryStatus entry={entry} />
        </EntryCard>
    );
}

export default function EncryptTab({ navigation }) {
    const { intake, outbox, result } = useApp();
    const { t } = useWords();
    const action = useAction();
    const nameOf = useNameOfKey();
    const { entries, error } = useStore(outbox.store);

    const source = (name, icon, onPress) => ({
        icon,
        title: t(`encrypt.${name}`),
        detail: t(`encrypt.${name}Detail`),
        onPress,
    });

    return (
        <SourceCards
            sources={[
                source('files', 'folder-outline', () =>
                    action.run(() => intake.pickFiles('encrypt')),
                ),
                source('photos', 'image-multiple-outline', () => navigation.navigate('PhotoGrid')),
                source('text', 'text-box-outline', () => navigation.navigate('WriteText')),
            ]}
            listTitle={t('encrypt.outbox')}
            entries={[...entries].sort(unfinishedFirst)}
            renderEntry={(entry) => (
                <OutboxCard
                    entry={entry}
                    nameOf={nameOf}
                    onPress={() => action.run(() => result.open(entry.id))}
                />
            )}
        >
            <ErrorText error={action.error ?? error} />
        </SourceCards>
    );
}
