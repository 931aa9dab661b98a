import { useEffect, useState } from 'react';
import { useApp, useVault, useWords } from '../hooks/app_context';
import Field from './field';
import Label from '../display/label';

export const PASSWORD_ERRORS = ['password_required', 'wrong_app_password', 'too_many_attempts'];

const TICK_MS = 500;

/** Seconds until the app's password may be tried again. */
function useDelay() {
    const { attempts } = useApp();
    const { lockedUntil } = useVault('config');
    const [seconds, setSeconds] = useState(0);

    useEffect(() => {
        if (!lockedUntil) return undefined;
        const tick = () => attempts.secondsToWait().then(setSeconds, () => {});
        const timer = setInterval(tick, TICK_MS);
        tick();
        return () => clearInterval(timer);
    }, [attempts, lockedUntil]);

    return lockedUntil ? seconds : 0;
}

/** The app's password, with the delay that wrong ones have earned. */
export default function PasswordField({ action, label, ...props }) {
    const { screen } = useApp();
    const { t, duration } = useWords();
    const delay = useDelay();
    const error = action.errorIn(['password_required', 'wrong_app_password']);

    useEffect(() => {
        if (error?.code === 'wrong_app_password') screen.vibrate();
    }, [error, screen]);

    return (
        <>
            <Field secret="current" label={label ?? t('password.label')} error={error} {...props} />
            {delay > 0 && !action.busy && (
                <Label tone="error">{t('password.wait', { time: duration(delay) })}</Label>
            )}
        </>
    );
}
