import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Label from './label';
import useLoaded from '../hooks/use_loaded';

const GLYPHS = '0123456789abcdef#%&+=';
const FRAMES = 14;
const FRAME_MS = 50;

const prefersStill = () => AccessibilityInfo.isReduceMotionEnabled();

function frameOf(text, frame) {
    const letters = [...text];
    const settled = (letters.length * frame) / FRAMES;
    const noise = (index) => GLYPHS[(index * 11 + frame * (index + 5)) % GLYPHS.length];
    return letters
        .map((one, index) => (index < settled || one === ' ' ? one : noise(index)))
        .join('');
}

/** A heading that starts as noise and settles, left to right. Still under Reduce Motion. */
export default function SettlingText({ text }) {
    const [frame, setFrame] = useState(0);
    const moving = useLoaded(prefersStill) === false && frame < FRAMES;

    useEffect(() => {
        if (!moving) return undefined;
        const timer = setInterval(() => setFrame((now) => now + 1), FRAME_MS);
        return () => clearInterval(timer);
    }, [moving]);

    // The real text keeps its place underneath, so that nothing below it jumps.
    return (
        <View className="w-full overflow-hidden">
            <Label
                mono
                kind="title"
                role="heading"
                className={`text-center ${moving ? 'opacity-0' : 'opacity-100'}`}
            >
                {text}
            </Label>
            {moving && (
                <Label mono aria-hidden kind="title" className="absolute inset-0 text-center">
                    {frameOf(text, frame)}
                </Label>
            )}
        </View>
    );
}
