import {emailChangeSchema} from '@vitrina/contract';
import {useRef} from 'react';
import {PasswordField, TextField} from 'app/components';
import {useForm, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {ProfileFormSheet} from './ProfileFormSheet';

/** @param {{isMailEnabled: boolean, onSubmit: (change: {email: string, password: string}) => Promise<User>}} props */
export function ChangeEmailSheet({isMailEnabled, onSubmit, onClose}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const passwordInputRef = useRef(null);

    const form = useForm({
        schema: emailChangeSchema,
        initialValues: {email: '', password: ''},
        fieldByErrorCode: {email_taken: 'email', password_incorrect: 'password'},
        async onSubmit(change) {
            const {email, pendingEmail} = await onSubmit(change);

            onClose();
            showToast({message: pendingEmail ? t('profile.email.linkSent', {email: pendingEmail}) : t('profile.email.changed', {email})});
        },
    });

    return (
        <ProfileFormSheet
            form={form}
            name="email"
            title={t('profile.email.change')}
            subtitle={isMailEnabled ? t('profile.email.noteWithMail') : t('profile.email.noteWithoutMail')}>
            <TextField
                {...form.getFieldProps('email')}
                label={t('profile.email.new')}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordInputRef.current.focus()}
                testID="email-new"
            />
            <PasswordField
                {...form.getFieldProps('password')}
                ref={passwordInputRef}
                label={t('settings.password.current')}
                enterKeyHint="done"
                onSubmitEditing={form.submit}
                testID="email-password"
            />
        </ProfileFormSheet>
    );
}
