import { View } from 'react-native';
import Label from '../display/label';
import { useWords } from '../hooks/app_context';
import Fingerprint from './fingerprint';

/** One of two keys that the user chooses between: which it is, whose, and its fingerprint. */
export default function NamedKey({ which, person }) {
    const { line } = useWords();
    return (
        <View className="gap-1">
            <Label kind="strong">{line([which, person.name], ' · ')}</Label>
            <Fingerprint value={person.fingerprint} />
        </View>
    );
}
