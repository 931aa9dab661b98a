import { useDeferredValue } from 'react';
import { PixelRatio, View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useWords } from '../../components/hooks/app_context';

const MAX_WIDTH = 560;

// Scanners need a margin of four modules. They are widest in the shortest card's code, of 137.
const QUIET_FRACTION = 4 / 137;

/** A card is a dense code, so it takes the screen's whole width, black on white in either theme. */
export default function CardCode({ card }) {
    const { t } = useWords();
    const width = PixelRatio.roundToNearestPixel(Math.min(useWindowDimensions().width, MAX_WIDTH));
    // Making the code stalls a phone for a moment, so the screen is drawn without it first.
    const drawn = useDeferredValue(card, null);
    return (
        <View className="-mx-4 self-center bg-onFill" style={{ width, height: width }}>
            {drawn && (
                <View accessible role="img" aria-label={t('identities.qr')}>
                    <QRCode value={drawn} ecl="L" size={width} quietZone={width * QUIET_FRACTION} />
                </View>
            )}
        </View>
    );
}
