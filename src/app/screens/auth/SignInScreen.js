import {loginRequestSchema} from '@vitrina/contract';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConnectionBanner, Notice, PasswordField, Row, Stack, Text, TextField} from 'app/components';
import {useForm} from 'app/hooks';
import {AuthLayout} from './AuthLayout';

/** @param {{isSessionExpired: boolean, onSignIn: (credentials: object) => Promise, onSignUp: () => Promise}} props */
export function SignInScreen({isSessionExpired, onSignIn, onSignUp}) {
    const {t} = useTranslation();
    const passwordInputRef = useRef(null);
    const form = useForm({schema: loginRequestSchema, initialValues: {email: '', password: ''}, onSubmit: onSignIn});

    return (
        <AuthLayout
            title={t('common.appName')}
            titleVariant="display"
            message={t('auth.tagline')}
            banner={<ConnectionBanner />}
            testID="sign-in">
            <Stack gap="lg">
                {isSessionExpired && <Notice message={t('errors.codes.unauthorized')} testID="sign-in-expired" />}
                <TextField
                    {...form.getFieldProps('email')}
                    label={t('auth.email')}
                    inputMode="email"
                    autoCapitalize="none"
                    autoComplete="username"
                    autoCorrect={false}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => (form.values.password ? form.submit() : passwordInputRef.current.focus())}
                    testID="sign-in-email"
                />
                <PasswordField
                    {...form.getFieldProps('password')}
                    ref={passwordInputRef}
                    label={t('auth.password')}
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                    testID="sign-in-password"
                />
                {form.formError && <Notice tone="error" message={form.formError} testID="sign-in-error" />}
                <Button isWrite label={t('auth.signIn')} onPress={form.submit} busy={form.isSubmitting} testID="sign-in-submit" />
                <Row wrap gap="none" justify="center">
                    <Text color="textSecondary">{t('auth.noAccount')}</Text>
                    <Button variant="link" role="link" label={t('auth.signUp')} onPress={onSignUp} testID="sign-up-link" />
                </Row>
            </Stack>
        </AuthLayout>
    );
}
