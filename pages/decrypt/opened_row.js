import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import FileName from '../../components/display/file_name';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Note from '../../components/display/note';
import Section from '../../components/layout/section';
import Thumbnail from '../../components/pictures/thumbnail';
import TickRing from '../../components/pictures/tick_ring';
import { previewKindOf } from '../../services/files/previews.js';
import { hasGone } from '../../services/jobs/job_facts.js';
import WhereItWent from '../job/where_it_went';
import { DecryptAgainButton, ShowButton, TickButton } from './output_buttons';
import Preview from './preview';

const THUMBNAIL = 64;

function Facts({ output }) {
    const { size } = useWords();
    return (
        <View className="min-w-0 flex-1 gap-0.5">
            <FileName kind="strong" name={output.name} />
            <Label kind="small" tone="hint">
                {size(output.size)}
            </Label>
            <WhereItWent output={output} />
        </View>
    );
}

function Tick({ output }) {
    const { ticked } = output;
    return (
        <TickButton
            output={output}
            className="min-h-[44px] flex-1 flex-row items-center gap-3 self-stretch"
        >
            <Facts output={output} />
            <TickRing filled={ticked} />
        </TickButton>
    );
}

/** One of several decrypted files that are neither photos nor videos. */
export const OpenedRow = memo(function OpenedRow({ output, onShow }) {
    const { file, status } = output;
    const picture = (
        <View className="overflow-hidden rounded-lg">
            {file ? (
                <Thumbnail item={file} size={THUMBNAIL} />
            ) : (
                <View
                    className="items-center justify-center bg-line"
                    style={{ width: THUMBNAIL, height: THUMBNAIL }}
                >
                    <Icon
                        name={hasGone(output) ? 'file-check-outline' : 'file-lock-outline'}
                        size={32}
                        tone="hint"
                    />
                </View>
            )}
        </View>
    );

    return (
        <View
            testID="opened"
            className="grow flex-row items-center gap-3 rounded-xl bg-card py-2 pl-2 pr-3"
        >
            {file && previewKindOf(file) ? (
                <ShowButton output={output} onShow={onShow}>
                    {picture}
                </ShowButton>
            ) : (
                picture
            )}
            {file ? <Tick output={output} /> : <Facts output={output} />}
            {status === 'freed' && <DecryptAgainButton output={output} />}
        </View>
    );
});

/** A file that is `alone`, or a message, with its content in view. */
export function OpenedCard({ output, alone, onShow }) {
    const { job } = useApp();
    const { t } = useWords();
    const { id, file, status, isMessage } = output;
    const kind = file && previewKindOf(file);
    const preview = kind && <Preview item={file} whole={isMessage} />;

    return (
        <Section>
            <View testID="opened" className="flex-row">
                {file && !alone ? <Tick output={output} /> : <Facts output={output} />}
            </View>
            {kind === 'image' ? (
                <ShowButton output={output} onShow={onShow}>
                    {preview}
                </ShowButton>
            ) : (
                preview
            )}
            {status === 'freed' && (
                <>
                    <Note>{t('decrypt.copyRemoved')}</Note>
                    <Button
                        kind="link"
                        label={t('decrypt.again')}
                        onPress={() => job.decryptAgain([id])}
                    />
                </>
            )}
        </Section>
    );
}
