import { useState } from 'react';
import { View } from 'react-native';
import Choices from '../../components/forms/choices';
import { useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import Label from '../../components/display/label';
import { MAX_CONTACTS } from '../../core/index.js';
import KeyConflict from './key_conflict';

/** One name to a line, so that a name written right to left cannot reorder its neighbours. */
function NameList({ heading, tone, people }) {
    const { t } = useWords();
    if (!people.length) return null;
    return (
        <View className="gap-1">
            <Label tone={tone}>{t(heading, { total: people.length, limit: MAX_CONTACTS })}</Label>
            <Label kind="strong">{people.map(({ name }) => name).join('\n')}</Label>
        </View>
    );
}

/** Says what a backup would do to the contacts. No question has an answer until the user gives one. */
export default function RestoreOffer({ offer, onAccept, onDecline }) {
    const { t } = useWords();
    const [isOwn, setIsOwn] = useState();
    const [choices, setChoices] = useState({});
    const { name, identityExists, isEmpty, adds, conflicts, marks, twins, overLimit } = offer;
    const newKeys = [...adds, ...conflicts];
    const hasVerified = marks.length > 0 || newKeys.some(({ verified }) => verified);
    const answers = conflicts.map(({ fingerprint }) => choices[fingerprint]);
    if (hasVerified) answers.push(isOwn);
    const canAccept = !identityExists || hasVerified || newKeys.length > 0;
    const confirm = {
        label: t('identities.restore'),
        disabled: answers.includes(undefined),
        onPress: () => onAccept({ isOwn, choices }),
    };

    return (
        <Dialog
            title={t(identityExists ? 'errors.identity_exists' : 'backup.restoreNamed', { name })}
            message={answers.length > 1 && t('backup.answerAll')}
            onClose={onDecline}
            confirm={canAccept && confirm}
        >
            {isEmpty && <Label>{t('backup.noContacts')}</Label>}
            {hasVerified && (
                <View>
                    <Label>{t('backup.whoMadeIt')}</Label>
                    <Choices
                        label={t('backup.whoMadeIt')}
                        options={[
                            { value: true, label: t('backup.isOwn') },
                            { value: false, label: t('backup.isNotOwn') },
                        ]}
                        value={isOwn}
                        onChange={setIsOwn}
                    />
                </View>
            )}
            {isOwn !== false && <NameList heading="backup.marks" people={marks} />}
            {conflicts.map((contact) => (
                <KeyConflict
                    key={contact.fingerprint}
                    contact={contact}
                    value={choices[contact.fingerprint]}
                    onChange={(choice) => setChoices({ ...choices, [contact.fingerprint]: choice })}
                />
            ))}
            <NameList heading="backup.leavesOutTwins" tone="error" people={twins} />
            <NameList heading="backup.leavesOut" tone="error" people={overLimit} />
            <NameList heading="backup.adds" people={adds} />
        </Dialog>
    );
}
