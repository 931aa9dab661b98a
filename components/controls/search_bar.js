import { TextInput, View } from 'react-native';
import { useColors } from '../../theme/palette';
import { useWords } from '../hooks/app_context';
import Icon from '../display/icon';
import { LONGEST_LINE } from './field';
import IconButton from './icon_button';

export default function SearchBar({ value, onChangeText }) {
    const { t } = useWords();
    const colors = useColors();
    return (
        <View className="flex-row items-center rounded-lg border border-line bg-field pl-3 web:focus-within:border-accent">
            <Icon name="magnify" tone="hint" />
            <TextInput
                aria-label={t('common.search')}
                placeholder={t('common.search')}
                placeholderTextColor={colors.hint}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxLength={LONGEST_LINE}
                value={value}
                onChangeText={onChangeText}
                className="min-h-[46px] min-w-0 flex-1 px-2 text-[16px] text-ink web:outline-none"
            />
            {value !== '' && (
                <IconButton
                    icon="close"
                    label={t('common.clear')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
