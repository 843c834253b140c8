import {passwordResetRequestSchema} from '@vitrina/contract';
import {useState} from 'react';
import {Button, ConnectionBanner, Notice, Stack, TextField} from 'app/components';
import {useAndroidBack, useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {AuthLayout} from './AuthLayout';

/** @param {{initialEmail: string, onRequestReset: (request: {email: string}) => Promise, onBack: (email: string) => void}} props */
export function ForgotPasswordScreen({initialEmail, onRequestReset, onBack}) {
    const {t} = useTranslation();
    const [requestedEmail, setRequestedEmail] = useState(null);

    const form = useForm({
        schema: passwordResetRequestSchema,
        initialValues: {email: initialEmail},
        async onSubmit(request) {
            await onRequestReset(request);
            setRequestedEmail(request.email);
        },
    });
    const goBack = () => onBack(form.values.email);

    useAndroidBack(goBack);

    if (requestedEmail) {
        return (
            <AuthLayout
                title={t('auth.reset.sentTitle')}
                message={t('auth.reset.sentMessage', {email: requestedEmail})}
                testID="forgot-sent">
                <Stack gap="lg">
                    <Button label={t('auth.reset.back')} onPress={goBack} testID="forgot-back" />
                    <Button variant="link" label={t('auth.reset.retry')} onPress={() => setRequestedEmail(null)} testID="forgot-retry" />
                </Stack>
            </AuthLayout>
        );
    }

    return (
        <AuthLayout
            title={t('auth.forgotPassword')}
            message={t('auth.reset.message')}
            banner={<ConnectionBanner showsLastUpdated={false} />}
            testID="forgot">
            <Stack gap="lg">
                <TextField
                    {...form.getFieldProps('email')}
                    label={t('auth.email')}
                    inputMode="email"
                    autoCapitalize="none"
                    autoComplete="username"
                    autoCorrect={false}
                    enterKeyHint="send"
                    onSubmitEditing={form.submit}
                    testID="forgot-email"
                />
                {form.formError && <Notice tone="error" message={form.formError} testID="forgot-error" />}
                <Button isWrite label={t('auth.reset.submit')} onPress={form.submit} busy={form.isSubmitting} testID="forgot-submit" />
                <Button variant="link" label={t('auth.reset.back')} onPress={goBack} testID="forgot-back" />
            </Stack>
        </AuthLayout>
    );
}
