import { Text } from 'react-native';
import { MONOSPACE } from '../../theme/layout';

const KINDS = {
    title: 'text-[18px] font-bold min-[360px]:text-[20px]',
    heading: 'text-[16px] font-bold',
    strong: 'text-[15px] font-semibold',
    body: 'text-[15px]',
    small: 'text-[13px]',
    caption: 'text-[11px] font-semibold min-[360px]:text-[12px]',
};

const TONES = {
    ink: 'text-ink',
    hint: 'text-hint',
    accent: 'text-accent',
    error: 'text-error',
    success: 'text-success',
    onQuiet: 'text-onQuiet',
    onFill: 'text-onFill',
    onGlow: 'text-onGlow',
};

// Without this a browser widens text to its longest word, where a phone breaks the word.
const CONTAINED = 'web:min-w-0 web:max-w-full';

export default function Label({ kind = 'body', tone = 'ink', mono, className = '', ...props }) {
    return (
        <Text
            className={`${KINDS[kind]} ${TONES[tone]} ${CONTAINED} ${className}`}
            style={mono ? MONOSPACE : undefined}
            {...props}
        />
    );
}

/** Small, quiet text that goes with something else. */
export const Hint = (props) => <Label kind="small" tone="hint" {...props} />;
