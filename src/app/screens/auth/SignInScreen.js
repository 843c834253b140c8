import {loginRequestSchema} from '@vitrina/contract';
import {useRef, useState} from 'react';
import {Button, ConnectionBanner, Notice, PasswordField, Row, Stack, Text, TextField} from 'app/components';
import {useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {AuthLayout} from './AuthLayout';
import {UnlockButton} from './UnlockButton';

/**
 * @param {object} props
 * @param {string} props.initialEmail
 * @param {boolean} props.isSessionExpired
 * @param {?string} props.sensorType
 * @param {() => Promise} [props.onUnlock] Defined while a session is locked.
 * @param {(credentials: object) => Promise} props.onSignIn
 * @param {() => Promise} props.onSignUp
 */
export function SignInScreen({initialEmail, isSessionExpired, sensorType, onUnlock, onSignIn, onSignUp}) {
    const {t} = useTranslation();
    const passwordInputRef = useRef(null);
    const [isResetHintVisible, setIsResetHintVisible] = useState(false);
    const form = useForm({schema: loginRequestSchema, initialValues: {email: initialEmail, password: ''}, onSubmit: onSignIn});

    return (
        <AuthLayout
            title={t('common.appName')}
            titleVariant="display"
            message={t('auth.tagline')}
            banner={<ConnectionBanner showsLastUpdated={false} />}
            testID="sign-in">
            <Stack gap="lg">
                {isSessionExpired && <Notice message={t('errors.codes.unauthorized')} testID="sign-in-expired" />}
                <TextField
                    {...form.getFieldProps('email')}
                    label={t('auth.email')}
                    inputMode="email"
                    selectTextOnFocus={form.values.email === initialEmail}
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
                {onUnlock && (
                    <Stack gap="sm">
                        <UnlockButton
                            variant="subtle"
                            sensorType={sensorType}
                            label={t('auth.lock.scanAgain')}
                            onPress={onUnlock}
                            testID="sign-in-unlock"
                        />
                        {sensorType === null && (
                            <Text variant="caption" color="textSecondary" align="center" testID="sign-in-sensor-unavailable">
                                {t('auth.lock.unavailable')}
                            </Text>
                        )}
                    </Stack>
                )}
                {isResetHintVisible ? (
                    <Notice message={t('auth.resetHint')} testID="sign-in-reset-hint" />
                ) : (
                    <Button
                        variant="link"
                        label={t('auth.forgotPassword')}
                        onPress={() => setIsResetHintVisible(true)}
                        testID="sign-in-forgot"
                    />
                )}
                <Row wrap gap="none" justify="center">
                    <Text color="textSecondary">{t('auth.noAccount')}</Text>
                    <Button variant="link" role="link" label={t('auth.signUp')} onPress={onSignUp} testID="sign-up-link" />
                </Row>
            </Stack>
        </AuthLayout>
    );
}
