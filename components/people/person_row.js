import { TouchableOpacity, View } from 'react-native';
import { shortFingerprint } from '../../services/people/records.js';
import { useWords } from '../hooks/app_context';
import Icon from '../layout/icon';
import Label from '../layout/label';

/** A contact or identity in a list. Given `checked` it is a checkbox, and otherwise a link. */
export default function PersonRow({ person, detail, starred, checked, onPress }) {
    const { t } = useWords();
    const isCheckbox = checked !== undefined;
    const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';
    const facts = [shortFingerprint(person.fingerprint), detail].filter(Boolean);
    const marks = [person.verified && t('contacts.verified'), starred && t('identities.default')];

    return (
        <TouchableOpacity
            accessibilityRole={isCheckbox ? 'checkbox' : 'button'}
            aria-label={[person.name, ...facts, ...marks.filter(Boolean)].join(', ')}
            aria-checked={checked}
            onPress={() => onPress(person)}
            className="min-h-[64px] flex-row items-center gap-3 rounded-xl bg-card px-4 py-2"
        >
            {isCheckbox && <Icon name={box} tone={checked ? 'accent' : 'hint'} />}
            <View className="flex-1 gap-0.5">
                <View className="flex-row items-center gap-1.5">
                    <Label kind="strong" numberOfLines={2} className="shrink">
                        {person.name}
                    </Label>
                    {person.verified && <Icon name="check-decagram" size={18} tone="accent" />}
                    {starred && <Icon name="star" size={18} tone="accent" />}
                </View>
                <Label kind="small" tone="hint">
                    {facts.join(' · ')}
                </Label>
            </View>
            {!isCheckbox && <Icon name="chevron-right" tone="hint" />}
        </TouchableOpacity>
    );
}
