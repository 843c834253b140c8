import {LIMITS, signupFieldsSchema} from '@vitrina/contract';
import {useRef} from 'react';
import {Button, ConnectionBanner, Notice, PasswordField, Stack, TextField} from 'app/components';
import {useAndroidBack, useForm, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {AuthLayout} from './AuthLayout';

/**
 * @param {object} props
 * @param {boolean} props.isClosed
 * @param {string} props.initialEmail
 * @param {ReactNode} props.links
 * @param {(fields: {displayName: string, email: string, password: string}) => Promise} props.onSignUp Also signs in.
 * @param {(email: string) => void} props.onBack
 */
export function SignUpScreen({isClosed, initialEmail, links, onSignUp, onBack}) {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const emailInputRef = useRef(null);
    const passwordInputRef = useRef(null);
    const form = useForm({
        schema: signupFieldsSchema,
        initialValues: {displayName: '', email: initialEmail, password: ''},
        fieldByErrorCode: {email_taken: 'email'},
        onSubmit: onSignUp,
    });

    async function goBack() {
        const hasUnsavedText = !isClosed && Boolean(form.values.displayName || form.values.password);

        if (!hasUnsavedText || (await confirm({title: t('auth.newAccount.leaveTitle'), confirmLabel: t('auth.reset.back')}))) {
            onBack(form.values.email);
        }
    }

    useAndroidBack(goBack);

    if (isClosed) {
        return (
            <AuthLayout title={t('auth.newAccount.closedTitle')} message={t('auth.newAccount.closedMessage')} testID="sign-up-closed">
                <Stack gap="lg">
                    <Button label={t('auth.reset.back')} onPress={goBack} testID="sign-up-back" />
                    {links}
                </Stack>
            </AuthLayout>
        );
    }

    return (
        <AuthLayout
            title={t('auth.signUp')}
            message={t('auth.newAccount.message')}
            banner={<ConnectionBanner showsLastUpdated={false} />}
            testID="sign-up">
            <Stack gap="lg">
                <TextField
                    {...form.getFieldProps('displayName')}
                    label={t('auth.newAccount.name')}
                    autoCapitalize="words"
                    autoComplete="name"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => emailInputRef.current.focus()}
                    testID="sign-up-name"
                />
                <TextField
                    {...form.getFieldProps('email')}
                    ref={emailInputRef}
                    label={t('auth.email')}
                    inputMode="email"
                    autoCapitalize="none"
                    autoComplete="username"
                    autoCorrect={false}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => passwordInputRef.current.focus()}
                    testID="sign-up-email"
                />
                <PasswordField
                    {...form.getFieldProps('password')}
                    ref={passwordInputRef}
                    label={t('auth.password')}
                    hint={t('settings.password.hint', {length: LIMITS.minPasswordLength})}
                    autoComplete="new-password"
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                    testID="sign-up-password"
                />
                {form.formError && <Notice tone="error" message={form.formError} testID="sign-up-error" />}
                <Button
                    isWrite
                    label={t('auth.newAccount.submit')}
                    onPress={form.submit}
                    busy={form.isSubmitting}
                    testID="sign-up-submit"
                />
                <Stack gap="none">
                    <Button variant="link" label={t('auth.reset.back')} onPress={goBack} testID="sign-up-back" />
                    {links}
                </Stack>
            </Stack>
        </AuthLayout>
    );
}
