/** The parts that the photo library's grid and the grid of decrypted photos share. */
import { View } from 'react-native';
import Label from '../display/label';
import TickRing from './tick_ring';

const TILE_WIDTH = 120;
const MIN_COLUMNS = 3;
const MAX_COLUMNS = 6;

/** The classes of a small dark label at the foot of a tile. */
export const BADGE = 'absolute bottom-1.5 flex-row items-center gap-1 rounded-md bg-black/70 px-1';

/** How many tiles stand side by side in `width`. */
export const tileColumns = (width) =>
    Math.min(Math.max(Math.floor(width / TILE_WIDTH), MIN_COLUMNS), MAX_COLUMNS);

/** Draws a tile's ring and, if it is `ticked`, its frame. The ring holds `number`, or else a check. */
export function TileTick({ ticked, number }) {
    return (
        <>
            {ticked && <View className="absolute inset-px border-4 border-action bg-black/20" />}
            <View className="absolute right-2 top-2">
                <TickRing onPicture filled={ticked}>
                    {number && (
                        <Label
                            kind="small"
                            tone="onFill"
                            allowFontScaling={false}
                            className="font-bold"
                        >
                            {number}
                        </Label>
                    )}
                </TickRing>
            </View>
        </>
    );
}
