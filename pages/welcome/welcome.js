import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ErrorText from '../../components/display/error_text';
import Gate from '../../components/layout/gate';
import Label from '../../components/display/label';
import NewPasswordFields, {
    NEW_PASSWORD_ERRORS,
    NO_PASSWORD,
} from '../../components/controls/new_password_fields';
import ToggleRow from '../../components/controls/toggle_row';
import useAction from '../../components/hooks/use_action';
import useLoaded from '../../components/hooks/use_loaded';

export default function Welcome() {
    const { passwords, biometrics } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [entry, setEntry] = useState(NO_PASSWORD);
    const [optedIn, setOptedIn] = useState(false);
    const canOffer = useLoaded(biometrics.isAvailable);

    const submit = () =>
        action.run(async () => {
            await passwords.setUp(entry);
            if (optedIn) await biometrics.optIn();
        });

    return (
        <Gate title={t('welcome.title')}>
            <Label className="text-center">{t('welcome.intro')}</Label>
            <NewPasswordFields
                label={t('password.label')}
                entry={entry}
                onChange={setEntry}
                action={action}
                onSubmit={submit}
            />
            {canOffer && (
                <ToggleRow label={t('lock.biometric')} value={optedIn} onChange={setOptedIn} />
            )}
            <ErrorText error={action.errorOutside(NEW_PASSWORD_ERRORS)} />
            <Button kind="glow" label={t('welcome.submit')} busy={action.busy} onPress={submit} />
        </Gate>
    );
}
