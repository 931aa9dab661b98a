import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import useColumns from '../../components/hooks/use_columns';
import Page from '../../components/layout/page';
import WaitingNote from '../../components/layout/waiting_note';
import { withStatus } from '../../services/jobs/job_facts.js';
import { PADDED_COLUMN, PADDED_WIDE_COLUMN } from '../../theme/layout';
import Exits from './exits';
import { Remedies, UnfinishedRow } from './unfinished';

/** The list's lines: each group's heading, then its rows, `columns` side by side. */
function linesOf(groups, columns) {
    const lines = [];
    for (const { key, heading, rows, renderRow, isWide } of groups) {
        const perLine = isWide ? 1 : Math.min(columns, rows.length);
        if (heading) lines.push({ key, heading });
        for (let at = 0; at < rows.length; at += perLine) {
            const cells = rows.slice(at, at + perLine);
            lines.push({
                key: `${key} ${cells[0].id}`,
                cells,
                renderRow,
                isFull: cells.length === perLine,
            });
        }
    }
    return lines;
}

const unfinished = (key, rows) => ({
    key,
    rows,
    renderRow: (input) => <UnfinishedRow input={input} />,
});

/**
 * A stopped job, in either direction: its `summary`, what failed, what is done, what is left, and
 * the ways out. What is done comes as `groups` of `{ key, heading, rows, renderRow, isWide }`.
 */
export default function Outcome({ title, state, action, summary, groups, children }) {
    const { inputs, outputs } = state;
    const { columns, width } = useColumns();
    // One result needs no columns.
    const wide = outputs.length > 1;
    const lines = useMemo(
        () =>
            linesOf(
                [
                    unfinished('failed', withStatus(inputs, 'failed', 'stale', 'refused')),
                    ...groups,
                    unfinished('left', withStatus(inputs, 'waiting')),
                ],
                wide ? columns : 1,
            ),
        [inputs, groups, wide, columns],
    );

    const renderLine = ({ item: { heading, cells, renderRow, isFull } }) =>
        heading ?? (
            <View className="flex-row gap-2">
                {cells.map((row) => (
                    <View key={row.id} style={isFull ? { flex: 1, minWidth: 0 } : { width }}>
                        {renderRow(row)}
                    </View>
                ))}
            </View>
        );

    const header = (
        <View className="gap-3">
            {summary}
            <WaitingNote />
            <Remedies state={state} action={action} />
        </View>
    );

    return (
        <Page list wide={wide} title={title} footer={<Exits state={state} action={action} />}>
            <FlatList
                testID="outcome"
                tabIndex={0}
                data={lines}
                windowSize={5}
                maxToRenderPerBatch={4}
                contentContainerStyle={{
                    ...(wide ? PADDED_WIDE_COLUMN : PADDED_COLUMN),
                    paddingTop: 0,
                    gap: 8,
                }}
                ListHeaderComponent={header}
                ListFooterComponent={children || null}
                renderItem={renderLine}
            />
        </Page>
    );
}
