import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../hooks/app_context';
import Dialog from '../layout/dialog';
import Icon from '../display/icon';
import Label from '../display/label';
import Row from '../controls/row';
import Touchable from '../controls/touchable';

/** A row that opens a dialog to pick one of `options`, each `{ value, label }`. It shows the chosen label, or `summary`. */
export default function ChoiceRow({ label, options, value, summary, compact, onChange }) {
    const { t } = useWords();
    const [open, setOpen] = useState(false);

    function choose(option) {
        setOpen(false);
        onChange(option.value);
    }

    return (
        <>
            <Row
                compact={compact}
                label={label}
                value={summary || options.find((option) => option.value === value)?.label}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Dialog
                    title={label}
                    closeLabel={t('common.cancel')}
                    onClose={() => setOpen(false)}
                >
                    <View role="radiogroup" aria-label={label}>
                        {options.map((option) => (
                            <Touchable
                                key={String(option.value)}
                                accessibilityRole="radio"
                                aria-checked={option.value === value}
                                onPress={() => choose(option)}
                                className="min-h-[44px] flex-row items-center gap-3"
                            >
                                <Icon
                                    name={
                                        option.value === value
                                            ? 'radiobox-marked'
                                            : 'radiobox-blank'
                                    }
                                    tone={option.value === value ? 'accent' : 'hint'}
                                />
                                <Label className="flex-1">{option.label}</Label>
                            </Touchable>
                        ))}
                    </View>
                </Dialog>
            )}
        </>
    );
}
