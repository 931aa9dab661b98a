import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useIsActive, useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ErrorText from '../../components/display/error_text';
import Gate from '../../components/layout/gate';
import Note from '../../components/display/note';
import PasswordField, { PASSWORD_ERRORS } from '../../components/controls/password_field';
import useAction from '../../components/hooks/use_action';
import EraseDialog from './erase_dialog';

export default function Lock() {
    const { passwords, biometrics, session, lifecycle, outcomes } = useApp();
    const { t } = useWords();
    const { biometricEnabled } = useVault('config');
    const isActive = useIsActive(lifecycle);
    const typed = useAction();
    const scanned = useAction();
    const [password, setPassword] = useState('');
    const [erasing, setErasing] = useState(false);
    // A password change that ended behind the lock is told here, since it decides what to type.
    const passwordChanged = useStore(outcomes.store, ({ waiting }) =>
        waiting.some(({ task, error }) => task === 'password' && !error),
    );

    // The biometric prompt starts once after each lock, when the app is in front. The prompt itself
    // makes the app inactive and active again, which must not start another.
    const promptOwed = useRef(biometricEnabled && !session.store.getState().lockedByHand);
    useEffect(() => {
        if (!isActive || !promptOwed.current) return;
        promptOwed.current = false;
        scanned.run(biometrics.unlock);
    });

    const submit = () =>
        typed.run(() =>
            passwords.unlock(password).catch((error) => {
                // The user has left, and the right password must not wait here for someone else.
                if (error.code === 'cancelled') setPassword('');
                throw error;
            }),
        );

    return (
        <Gate title={t('lock.title')}>
            {passwordChanged && <Note tone="ink">{t('settings.passwordChanged')}</Note>}
            <PasswordField
                action={typed}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submit}
            />
            <ErrorText error={typed.errorOutside(PASSWORD_ERRORS)} />
            <ErrorText error={scanned.errorOutside(['biometric_failed'])} />
            <Button kind="glow" label={t('lock.unlock')} busy={typed.busy} onPress={submit} />
            {biometricEnabled && (
                <Button
                    kind="quiet"
                    icon="fingerprint"
                    label={t('lock.biometric')}
                    onPress={() => scanned.run(biometrics.unlock)}
                />
            )}
            <Button kind="link" label={t('erase.forgot')} onPress={() => setErasing(true)} />
            {erasing && <EraseDialog onClose={() => setErasing(false)} />}
        </Gate>
    );
}
