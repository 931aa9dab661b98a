import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import WaitingNote from '../../components/layout/waiting_note';
import { canRetry, isLeft, needsPicking } from '../../services/jobs/job_state.js';
import { suitsPhotos } from '../../services/jobs/exports.js';
import { PADDED_COLUMN } from '../../theme/layout';

/** The words for where an entry's file has gone. */
export const sentAs = ({ saved, shared }, t) =>
    [saved && t('result.saved'), shared && t('result.shared')].filter(Boolean);

function UnfinishedRow({ entry }) {
    const { t } = useWords();
    return (
        <Section>
            <Label kind="strong">{entry.name}</Label>
            {entry.error ? (
                <ErrorText inList error={entry.error} />
            ) : (
                <Label kind="small" tone="hint">
                    {t('result.notDone')}
                </Label>
            )}
        </Section>
    );
}

/** What can be done about the entries that are not done. */
function Remedies({ entries, action }) {
    const { job, picking } = useApp();
    const { t } = useWords();
    const left = entries.filter(isLeft).length;
    const failed = entries.filter(canRetry);
    const gone = entries.some(needsPicking);
    if (!left && !failed.length && !gone) return null;

    return (
        <ButtonRow>
            {left > 0 && (
                <Button grow label={t('result.continue', { count: left })} onPress={job.run} />
            )}
            {failed.length > 0 && (
                <Button
                    grow
                    kind="quiet"
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={() => job.redo(failed)}
                />
            )}
            {gone && (
                <Button
                    grow
                    kind="quiet"
                    label={t('result.pickAgain')}
                    onPress={() => action.run(() => picking.files('encrypt'), 'pick')}
                />
            )}
        </ButtonRow>
    );
}

/** A stopped job, in either direction: what failed, what is left, what is done, and ways out. */
export default function Outcome({ title, action, renderResult, children }) {
    const { job, exports, library } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const { entries, direction, exporting } = useStore(job.store);

    const done = entries.filter(({ result }) => result);
    const failed = entries.filter(({ error }) => error);
    const ready = done.filter(({ output }) => output);
    const holdsPlaintext = direction === 'decrypt' && ready.length > 0;

    const exit = (name, isMain, icon) => (
        <Button
            grow
            kind={isMain ? 'main' : 'quiet'}
            icon={icon}
            label={t(`common.${name}`)}
            busy={action.busy === name}
            onPress={() => action.run(() => exports[name](ready, t('common.share')), name)}
        />
    );

    const footer = (
        <>
            <ErrorText error={action.error} />
            {action.errorIn(['photos_denied']) && (
                <Button
                    kind="link"
                    label={t('common.openSettings')}
                    onPress={library.openSettings}
                />
            )}
            <ButtonRow>
                {ready.length > 0 && (
                    <>
                        {exit('saveToFiles', holdsPlaintext, 'tray-arrow-down')}
                        {holdsPlaintext &&
                            ready.some(suitsPhotos) &&
                            exit('saveToPhotos', false, 'image-outline')}
                        {exit('share', !holdsPlaintext, 'share-variant')}
                    </>
                )}
                <Button
                    grow
                    kind="quiet"
                    label={t(holdsPlaintext ? 'common.discard' : 'common.done')}
                    disabled={exporting}
                    onPress={navigation.goBack}
                />
            </ButtonRow>
        </>
    );

    const header = (
        <View className="gap-3 pb-1">
            {entries.length > 1 && (
                <Label kind="heading">
                    {t('result.doneOf', { count: done.length, total: entries.length })}
                </Label>
            )}
            {children}
            <WaitingNote />
            <Remedies entries={entries} action={action} />
        </View>
    );

    return (
        <Page list title={title} footer={footer}>
            <FlatList
                data={[...failed, ...done, ...entries.filter(isLeft)]}
                windowSize={5}
                contentContainerStyle={{ ...PADDED_COLUMN, paddingTop: 0, gap: 8 }}
                ListHeaderComponent={header}
                renderItem={({ item }) =>
                    item.result ? renderResult(item) : <UnfinishedRow entry={item} />
                }
            />
        </Page>
    );
}
