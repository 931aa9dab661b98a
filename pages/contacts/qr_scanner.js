import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useApp, useIsActive, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import Spinner from '../../components/display/spinner';
import useLoaded from '../../components/hooks/use_loaded';

const QR_ONLY = { barcodeTypes: ['qr'] };

export default function QrScanner({ onScanned }) {
    const { camera, library, lifecycle, about } = useApp();
    const { t } = useWords();
    const [broken, setBroken] = useState(false);
    const lastSeen = useRef(null);

    const isActive = useIsActive(lifecycle);
    const [allowedLater, setAllowedLater] = useState(false);

    const granted = useLoaded(camera.requestAccess);

    // The user may have been to the system's settings.
    useEffect(() => {
        if (isActive && granted === false) camera.isAllowed().then(setAllowedLater);
    }, [camera, isActive, granted]);

    // The camera reports a code for every frame that holds it. Android's `data` is meant for
    // display, and may leave some of it out.
    function report({ raw, data }) {
        const text = raw ?? data;
        if (text && text !== lastSeen.current) onScanned(text);
        lastSeen.current = text;
    }

    if (granted === undefined) return <Spinner size="large" />;
    if (!(granted || allowedLater) || broken) {
        return (
            <Section>
                <Label>{t('import.cameraDenied')}</Label>
                {about.platform !== 'web' && (
                    <Button
                        kind="quiet"
                        label={t('common.openSettings')}
                        onPress={library.openSettings}
                    />
                )}
            </Section>
        );
    }
    return (
        <View className="aspect-square w-full max-w-[400px] self-center overflow-hidden rounded-xl bg-card">
            <CameraView
                style={{ flex: 1 }}
                barcodeScannerSettings={QR_ONLY}
                onBarcodeScanned={report}
                onMountError={() => setBroken(true)}
            />
        </View>
    );
}
