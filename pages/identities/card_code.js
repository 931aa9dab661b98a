import { PixelRatio, View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useWords } from '../../components/hooks/app_context';

const MAX_SIZE = 560;

/** A card is a dense code, so it takes the screen's whole width, black on white in either theme. */
export default function CardCode({ card }) {
    const { t } = useWords();
    const size = PixelRatio.roundToNearestPixel(Math.min(useWindowDimensions().width, MAX_SIZE));
    const quietZone = Math.ceil(size / 32);
    return (
        <View
            accessible
            role="img"
            aria-label={t('identities.qr')}
            className="-mx-4 self-center bg-onFill"
            style={{ padding: quietZone }}
        >
            <QRCode value={card} ecl="L" size={size - 2 * quietZone} />
        </View>
    );
}
