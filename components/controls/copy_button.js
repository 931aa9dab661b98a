import { useEffect, useState } from 'react';
import { useApp, useWords } from '../hooks/app_context';
import Button from './button';

const CONFIRMATION_MS = 2000;

export default function CopyButton({ text, action, onCopied, ...props }) {
    const { clipboard } = useApp();
    const { t } = useWords();
    const [copied, setCopied] = useState(false);

    useEffect(() => {
        if (!copied) return undefined;
        const timer = setTimeout(() => setCopied(false), CONFIRMATION_MS);
        return () => clearTimeout(timer);
    }, [copied]);

    async function copy() {
        setCopied(false);
        await clipboard.copy(text);
        setCopied(true);
        onCopied?.();
    }

    return (
        <Button
            kind="quiet"
            icon={copied ? 'check' : 'content-copy'}
            label={t(copied ? 'common.copied' : 'common.copy')}
            onPress={() => action.run(copy, 'copy')}
            {...props}
        />
    );
}
