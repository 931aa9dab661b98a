import { useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PADDED_COLUMN, PADDED_WIDE_COLUMN, WIDE_COLUMN } from '../../theme/layout';
import LockButton from '../controls/lock_button';
import ErrorText from '../display/error_text';
import Spinner from '../display/spinner';
import { useApp } from '../hooks/app_context';
import useBack from '../hooks/use_back';
import useColumns from '../hooks/use_columns';
import Page from '../layout/page';
import WaitingNote from '../layout/waiting_note';
import { tileColumns } from '../pictures/tile';
import Exits from './exits';

const GAP = 8;
const DRAWING_MS = 60;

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
            });
        }
    }
    return lines;
}

function renderLine({ item: { heading, cells, renderRow, width, style } }) {
    if (heading) return <View style={{ paddingTop: GAP }}>{heading}</View>;
    return (
        <View className="flex-row" style={style}>
            {cells.map((row) => (
                <View key={row.id} style={{ width, flexShrink: 1 }}>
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

/** Returns the props of a list of `lines` that scrolls to the one with the row `target.id`. */
function useScrollingTo(target, lines) {
    const list = useRef(null);
    const index = target
        ? lines.findIndex(({ cells }) => cells?.some(({ id }) => id === target.id))
        : -1;
    const scroll = useCallback(
        () =>
            index >= 0 &&
            list.current?.scrollToIndex({ index, animated: false, viewPosition: 0.5 }),
        [index],
    );
    useEffect(() => void scroll(), [scroll, target]);
    return {
        ref: list,
        // A line that has never been drawn has no place yet. Going near it has it drawn.
        onScrollToIndexFailed({ averageItemLength }) {
            list.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
            setTimeout(scroll, DRAWING_MS);
        },
    };
}

/**
 * Result and Decrypted: a `summary`, the files, and the last `error` over the `exits`. `pinned` stays
 * above the list, and `actions` stand beside the padlock. Back calls `onBack`, unless files are leaving.
 *
 * The files come as `groups` of `{ key, heading, rows, renderRow, isWide, isGrid }`. The rows of a
 * group that `isWide` have a line each. Those of a grid are tiles, drawn by `renderRow(row, size)`.
 * Each new `scrollTarget`, `{ id }`, brings that row into view.
 */
export default function ResultPage(props) {
    const { title, actions, pinned, summary, groups, exits, error, onBack, children } = props;
    const { run } = useApp();
    const { columns } = useColumns();
    const room = useRoom();
    // One file needs no columns.
    const wide = groups.reduce((sum, { rows }) => sum + rows.length, 0) > 1;
    const lines = useMemo(
        () => linesOf(groups, wide ? columns : 1, room),
        [groups, wide, columns, room],
    );
    const scrolling = useScrollingTo(props.scrollTarget, lines);
    useBack(() => run.isIdle() && onBack());

    const header = (
        <View className="gap-3">
            {summary}
            <WaitingNote />
        </View>
    );

    return (
        <Page
            list
            wide={wide}
            title={title}
            actions={
                <>
                    {actions}
                    <LockButton />
                </>
            }
            footer={exits && <Exits error={error}>{exits}</Exits>}
        >
            {pinned && <View style={WIDE_COLUMN}>{pinned}</View>}
            <FlatList
                {...scrolling}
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

/** Stands in for a result while its list is being read after an unlock, or if that has an `error`. */
export function PendingResult({ error, ...props }) {
    const summary = error ? <ErrorText error={error} /> : <Spinner size="large" />;
    return <ResultPage {...props} summary={summary} groups={[]} />;
}
