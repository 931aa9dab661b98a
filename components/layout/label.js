import { Text } from 'react-native';
import { MONOSPACE } from '../../theme/layout';

const KINDS = {
    title: 'text-[20px] font-bold',
    heading: 'text-[16px] font-bold',
    strong: 'text-[15px] font-semibold',
    body: 'text-[15px]',
    small: 'text-[13px]',
};

const TONES = {
    ink: 'text-ink',
    hint: 'text-hint',
    accent: 'text-accent',
    error: 'text-error',
    onFill: 'text-onFill',
    onGlow: 'text-onGlow',
};

export default function Label({ kind = 'body', tone = 'ink', mono, className = '', ...props }) {
    return (
        <Text
            className={`${KINDS[kind]} ${TONES[tone]} ${className}`}
            style={mono ? MONOSPACE : undefined}
            {...props}
        />
    );
}
