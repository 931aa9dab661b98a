import { useMemo } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useColumns from '../../components/hooks/use_columns';
import Page from '../../components/layout/page';
import WaitingNote from '../../components/layout/waiting_note';
import { tileColumns } from '../../components/pictures/tile';
import { withStatus } from '../../services/jobs/job_facts.js';
import { PADDED_COLUMN, PADDED_WIDE_COLUMN, WIDE_COLUMN } from '../../theme/layout';
import Exits from './exits';
import { Remedies, UnfinishedRow } from './unfinished';

const GAP = 8;

/**
 * The list's lines: each group's heading, then its rows side by side. `room` is the list's width,
 * which holds `columns` ordinary rows.
 */
function linesOf(groups, columns, room) {
    const lines = [];
    for (const { key, heading, rows, renderRow, isWide, isGrid } of groups) {
        const ordinary = isWide ? 1 : Math.min(columns, rows.length);
        const perLine = isGrid ? tileColumns(room) : ordinary;
        const gap = isGrid ? 0 : GAP;
        const width = Math.floor((room + gap) / perLine) - gap;
        if (heading) lines.push({ key, heading });
        for (let at = 0; at < rows.length; at += perLine) {
            const cells = rows.slice(at, at + perLine);
            lines.push({
                key: `${key} ${cells[0].id}`,
                cells,
                renderRow,
                width,
                style: { gap, paddingTop: at === 0 ? GAP : gap },
                fillsLine: !isGrid && cells.length === perLine,
            });
        }
    }
    return lines;
}

function renderLine({ item: { heading, cells, renderRow, width, style, fillsLine } }) {
    if (heading) return <View style={{ paddingTop: GAP }}>{heading}</View>;
    return (
        <View className="flex-row" style={style}>
            {cells.map((row) => (
                <View key={row.id} style={fillsLine ? { flex: 1, minWidth: 0 } : { width }}>
                    {renderRow(row, width)}
                </View>
            ))}
        </View>
    );
}

/** The width that a wide list's lines have. */
function useRoom() {
    const { left, right } = useSafeAreaInsets();
    const { maxWidth, padding } = PADDED_WIDE_COLUMN;
    return Math.min(useWindowDimensions().width - left - right, maxWidth) - 2 * padding;
}

const unfinished = (key, rows) => ({
    key,
    rows,
    renderRow: (input) => <UnfinishedRow input={input} />,
});

/**
 * A stopped job, in either direction: its `summary`, what failed, what is done, what is left, and
 * the ways out. `pinned` stays in view above all that.
 *
 * What is done comes as `groups` of `{ key, heading, rows, renderRow, isWide, isGrid }`. The rows of
 * a group that `isWide` have a line each. Those of a grid are tiles, drawn by `renderRow(row, size)`.
 */
export default function Outcome({ title, state, action, pinned, summary, groups, children }) {
    const { inputs, outputs } = state;
    const { columns } = useColumns();
    const room = useRoom();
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
                room,
            ),
        [inputs, groups, wide, columns, room],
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
            {pinned && <View style={WIDE_COLUMN}>{pinned}</View>}
            <FlatList
                testID="outcome"
                tabIndex={0}
                data={lines}
                windowSize={5}
                maxToRenderPerBatch={4}
                contentContainerStyle={{
                    ...(wide ? PADDED_WIDE_COLUMN : PADDED_COLUMN),
                    paddingTop: 0,
                    gap: 0,
                }}
                ListHeaderComponent={header}
                ListFooterComponent={children || null}
                ListFooterComponentStyle={{ paddingTop: GAP }}
                renderItem={renderLine}
            />
        </Page>
    );
}
