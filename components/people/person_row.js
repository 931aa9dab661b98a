import { memo } from 'react';
import { View } from 'react-native';
import { shortFingerprint } from '../../services/vault/records.js';
import Touchable from '../controls/touchable';
import { useWords } from '../hooks/app_context';
import Icon from '../display/icon';
import Label, { Hint } from '../display/label';
import Avatar from './avatar';

/** A contact or identity in a list. Given `checked` it is a checkbox, and otherwise a link. */
export default memo(function PersonRow({ person, detail, starred, checked, onPress }) {
    const { t } = useWords();
    const isCheckbox = checked !== undefined;
    const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';
    const facts = [shortFingerprint(person.fingerprint), detail].filter(Boolean);
    const badges = [person.verified && t('contacts.verified'), starred && t('identities.default')];

    return (
        <Touchable
            accessibilityRole={isCheckbox ? 'checkbox' : 'button'}
            aria-label={[person.name, ...facts, ...badges.filter(Boolean)].join(', ')}
            aria-checked={checked}
            onPress={() => onPress(person)}
            className={`flex-row items-center gap-3 rounded-xl bg-card px-3 ${
                isCheckbox ? 'min-h-[52px] py-1' : 'min-h-[64px] py-2'
            }`}
        >
            <Avatar person={person} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row items-center gap-1.5">
                    <Label kind="strong" numberOfLines={2} className="shrink">
                        {person.name}
                    </Label>
                    {person.verified && <Icon name="check-decagram" size={18} tone="accent" />}
                    {starred && <Icon name="star" size={18} tone="accent" />}
                </View>
                <Hint>{facts.join(' · ')}</Hint>
            </View>
            <Icon name={isCheckbox ? box : 'chevron-right'} tone={checked ? 'accent' : 'hint'} />
        </Touchable>
    );
});
