import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useWords } from '../../components/hooks/app_context';
import { useColors } from '../../theme/palette';

/** A ring that fills clockwise, around its percentage. */
export default function ProgressRing({ label, done, total, size }) {
    const { percent: inWords } = useWords();
    const { line, accent } = useColors();
    const percent = total ? Math.min(100, Math.floor((100 * done) / total)) : 0;
    const strokeWidth = size / 16;
    const r = (size - strokeWidth) / 2;
    const length = 2 * Math.PI * r;
    const ring = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="items-center justify-center self-center"
            style={{ width: size, height: size }}
        >
            <View className="absolute -rotate-90">
                <Svg width={size} height={size}>
                    <Circle {...ring} stroke={line} />
                    <Circle
                        {...ring}
                        stroke={accent}
                        strokeLinecap="round"
                        strokeDasharray={[(length * percent) / 100, length]}
                    />
                </Svg>
            </View>
            <Text
                allowFontScaling={false}
                className="font-bold text-ink"
                style={{ fontSize: size / 5 }}
            >
                {inWords(percent)}
            </Text>
        </View>
    );
}
