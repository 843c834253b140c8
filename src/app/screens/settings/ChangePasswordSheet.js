import {LIMITS, passwordChangeSchema} from '@vitrina/contract';
import {useRef} from 'react';
import {PasswordField} from 'app/components';
import {useForm, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {ProfileFormSheet} from './ProfileFormSheet';

/** @param {{onSubmit: (passwords: {currentPassword: string, newPassword: string}) => Promise}} props */
export function ChangePasswordSheet({onSubmit, onClose}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const newPasswordInputRef = useRef(null);

    const form = useForm({
        schema: passwordChangeSchema,
        initialValues: {currentPassword: '', newPassword: ''},
        fieldByErrorCode: {password_incorrect: 'currentPassword'},
        async onSubmit(passwords) {
            await onSubmit(passwords);
            onClose();
            showToast({message: t('settings.password.changed')});
        },
    });

    return (
        <ProfileFormSheet form={form} name="password" title={t('settings.password.change')} subtitle={t('settings.password.note')}>
            <PasswordField
                {...form.getFieldProps('currentPassword')}
                label={t('settings.password.current')}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => newPasswordInputRef.current.focus()}
                testID="password-current"
            />
            <PasswordField
                {...form.getFieldProps('newPassword')}
                ref={newPasswordInputRef}
                label={t('settings.password.new')}
                hint={t('settings.password.hint', {length: LIMITS.minPasswordLength})}
                autoComplete="new-password"
                enterKeyHint="done"
                onSubmitEditing={form.submit}
                testID="password-new"
            />
        </ProfileFormSheet>
    );
}
