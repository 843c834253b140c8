import {LIMITS, passwordChangeSchema} from '@vitrina/contract';
import {useRef} from 'react';
import {Button, Notice, PasswordField, Sheet} from 'app/components';
import {useForm, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';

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
        <Sheet
            title={t('settings.password.change')}
            subtitle={t('settings.password.note')}
            isDirty={form.isDirty}
            footer={
                <Button
                    isWrite
                    label={t('common.save')}
                    busy={form.isSubmitting}
                    onPress={form.submit}
                    permission={null}
                    testID="password-submit"
                />
            }
            testID="password-sheet">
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
            {form.formError && <Notice tone="error" message={form.formError} testID="password-error" />}
        </Sheet>
    );
}
