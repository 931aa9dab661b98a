import { useState } from 'react';
import { View } from 'react-native';
import ToggleRow from '../../components/controls/toggle_row';
import { useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import Label from '../../components/display/label';
import { MAX_CONTACTS } from '../../core/index.js';

const LEFT_OUT_WORDS = {
    twins: 'backup.leavesOutTwins',
    namesakes: 'backup.leavesOutNamesakes',
    overLimit: 'backup.leavesOut',
};

/** One name to a line, so that a name written right to left cannot reorder its neighbours. */
function NameList({ heading, tone, names }) {
    if (!names.length) return null;
    return (
        <View className="gap-1">
            <Label tone={tone}>{heading}</Label>
            <Label kind="strong">{names.join('\n')}</Label>
        </View>
    );
}

/** Asks before a backup's contacts are added, and calls `onAccept({ isOwn })`. */
export default function RestoreOffer({ offer, onAccept, onDecline }) {
    const { t } = useWords();
    const [isOwn, setIsOwn] = useState(false);
    const { name, identityExists, adds, hasVerified, leftOut } = offer;
    const canAccept = !identityExists || adds.length > 0;
    const label = identityExists
        ? t('backup.addContacts', { count: adds.length })
        : t('identities.restore');

    return (
        <Dialog
            title={
                identityExists ? t('errors.identity_exists') : t('backup.restoreNamed', { name })
            }
            onClose={onDecline}
            confirm={canAccept && { label, onPress: () => onAccept({ isOwn }) }}
        >
            {hasVerified && (
                <View>
                    <ToggleRow label={t('backup.isOwn')} value={isOwn} onChange={setIsOwn} />
                    <Label kind="small" tone="hint">
                        {t('backup.isOwnHint')}
                    </Label>
                </View>
            )}
            {Object.entries(leftOut).map(([reason, names]) => (
                <NameList
                    key={reason}
                    tone="error"
                    heading={t(LEFT_OUT_WORDS[reason], {
                        total: names.length,
                        limit: MAX_CONTACTS,
                    })}
                    names={names}
                />
            ))}
            <NameList heading={t('backup.adds', { total: adds.length })} names={adds} />
        </Dialog>
    );
}
