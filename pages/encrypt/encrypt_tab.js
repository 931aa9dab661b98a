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

    const pick = () => action.run(() => intake.pickFiles('encrypt'));
    // Checking an entry's files can take seconds, and the next tap must not wait for it.
    const open = ({ id }) => action.run(() => void result.open(id));
    const goTo = (screen) => () => navigation.navigate(screen);
    const sources = [
        { icon: 'folder-outline', words: 'encrypt.files', onPress: pick },
        { icon: 'image-multiple-outline', words: 'encrypt.photos', onPress: goTo('PhotoGrid') },
        { icon: 'text-box-outline', words: 'encrypt.text', onPress: goTo('WriteText') },
    ];

    return (
        <SourceCards
            sources={sources}
            listTitle={t('encrypt.outbox')}
            entries={[...entries].sort(unfinishedFirst)}
            renderEntry={(entry) => (
                <OutboxCard entry={entry} nameOf={nameOf} onPress={() => open(entry)} />
            )}
        >
            <ErrorText error={action.error ?? error} />
        </SourceCards>
    );
}
