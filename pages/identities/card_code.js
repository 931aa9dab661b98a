import { useMemo } from 'react';
import { PixelRatio, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../../components/hooks/app_context';
import { cardCode } from '../../services/people/card_code.js';

const MAX_WIDTH = 560;
const QUIET_MODULES = 4;

/** A card is a dense code, so it takes the screen's whole width, black on white in either theme. */
export default function CardCode({ card }) {
    const { t } = useWords();
    const width = PixelRatio.roundToNearestPixel(Math.min(useWindowDimensions().width, MAX_WIDTH));
    const { size, path } = useMemo(() => cardCode(card), [card]);
    const side = size + 2 * QUIET_MODULES;
    return (
        <View
            accessible
            role="img"
            aria-label={t('identities.qr')}
            className="-mx-4 self-center bg-onFill"
        >
            <Svg
                width={width}
                height={width}
                viewBox={`${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}`}
            >
                <Path d={path} fill="none" stroke="black" strokeWidth={1} />
            </Svg>
        </View>
    );
}
