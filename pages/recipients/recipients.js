import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import Scroller from '../../components/display/scroller';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Page from '../../components/layout/page';
import { MAX_RECIPIENTS } from '../../core/index.js';
import { COLUMN, WIDE_COLUMN } from '../../theme/layout';
import Chosen from './chosen';
import Envelope from './envelope';
import People from './people';
import useAudience from './use_audience';

const NEAR_LIMIT = MAX_RECIPIENTS - 10;

function Count({ count }) {
    const { t } = useWords();
    return (
        <Label
            kind="small"
            tone="accent"
            maxFontSizeMultiplier={1.4}
            className="px-2 font-semibold"
        >
            {count < NEAR_LIMIT
                ? t('recipients.chosen', { count })
                : t('common.countOf', { count, total: MAX_RECIPIENTS })}
        </Label>
    );
}

/**
 * The recipients picker, for its `owner`: the selection or the message. The first also gives its `itemCount`
 * and the `rows` that `Envelope` takes. Where there is room, `beside(envelope)` draws a column beside
 * the people. `notices` stay in view above the people, however those are scrolled or searched.
 */
export default function Recipients({ owner, onEncrypt, beside, itemCount = 1, notices, ...rows }) {
    const { audience } = owner;
    const { selection } = useApp();
    const { t } = useWords();
    const { run, busy, error, clear } = useAction();
    const { sender, recipients } = useAudience(owner);
    const wide = Boolean(beside);

    const isPutRight = {
        no_identity: Boolean(sender),
        sender_deleted: Boolean(sender),
        no_recipients: recipients.length > 0,
        too_many_recipients: recipients.length < MAX_RECIPIENTS,
        nothing_to_encrypt: itemCount > 0,
    }[error?.code];
    useEffect(() => {
        if (isPutRight) clear();
    }, [isPutRight, clear]);

    const toggle = useCallback(
        ({ fingerprint }) => run(() => audience.toggle(fingerprint), 'toggle'),
        [run, audience],
    );

    const footer = (
        <>
            <ErrorText error={error} />
            <View className="gap-1">
                <Chosen owner={owner} itemCount={itemCount} onToggle={toggle} />
                <Button
                    kind={sender ? 'main' : 'quiet'}
                    icon="lock"
                    label={t('recipients.encrypt')}
                    busy={busy === true}
                    onPress={() => run(onEncrypt)}
                />
            </View>
        </>
    );

    const envelope = <Envelope owner={owner} {...rows} />;

    return (
        <Page
            list
            wide={wide}
            title={t('recipients.title')}
            actions={recipients.length > 0 && <Count count={recipients.length} />}
            footer={footer}
        >
            <View className="max-h-[25%]" style={wide ? WIDE_COLUMN : COLUMN}>
                <Scroller contentContainerStyle={{ paddingHorizontal: 16, gap: 6 }}>
                    {notices}
                    {/* Leaves a gap below the notices only when there are some. */}
                    <View />
                </Scroller>
            </View>
            <View className="flex-1 flex-row" style={WIDE_COLUMN}>
                {wide && <View className="flex-1 pl-4">{beside(envelope)}</View>}
                <People
                    owner={owner}
                    tickFor={owner === selection ? 'selection' : 'messages'}
                    onToggle={toggle}
                >
                    {!wide && envelope}
                </People>
            </View>
        </Page>
    );
}
