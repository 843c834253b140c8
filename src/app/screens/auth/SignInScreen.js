import {loginRequestSchema} from '@vitrina/contract';
import {useRef, useState} from 'react';
import {Button, ConnectionBanner, Notice, PasswordField, Row, Stack, Text, TextField} from 'app/components';
import {useForm, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {formatServerAddress} from 'core/servers/serverAddress';
import {AuthLayout} from './AuthLayout';
import {AuthLinks} from './AuthLinks';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {ServerScreen} from './ServerScreen';
import {SignUpScreen} from './SignUpScreen';
import {UnlockButton} from './UnlockButton';

/**
 * @param {object} props
 * @param {string} props.initialEmail
 * @param {boolean} props.isSessionExpired
 * @param {?string} props.sensorType
 * @param {() => Promise} [props.onUnlock] Defined while a session is locked.
 * @param {(credentials: object) => Promise} props.onSignIn
 * @param {(fields: object) => Promise} props.onSignUp
 * @param {boolean} props.isSignupClosed
 * @param {object[]} props.links The result of `useServerLinks`.
 * @param {() => Promise<{isMailEnabled: boolean}>} props.onFetchServerInfo
 * @param {(request: {email: string}) => Promise} props.onRequestReset
 * @param {object} props.server The props of ServerScreen.
 */
export function SignInScreen({
    initialEmail,
    isSessionExpired,
    deletedSubject,
    sensorType,
    onUnlock,
    onSignIn,
    onSignUp,
    onFetchServerInfo,
    onRequestReset,
    isSignupClosed,
    links,
    server,
}) {
    const {t} = useTranslation();
    const passwordInputRef = useRef(null);
    const [recoveryView, setRecoveryView] = useState(null);
    const [subpage, setSubpage] = useState(null);
    const form = useForm({schema: loginRequestSchema, initialValues: {email: initialEmail, password: ''}, onSubmit: onSignIn});
    const [startRecovery, isStartingRecovery] = useWriteAction(async () =>
        setRecoveryView((await onFetchServerInfo()).isMailEnabled ? 'form' : 'hint'),
    );

    function closeSubpage(email) {
        form.setValue('email', email);
        setRecoveryView(null);
        setSubpage(null);
    }

    // These are not routes, because the lock shows Sign-in outside the navigator.
    if (subpage === 'server') {
        return <ServerScreen {...server} onBack={() => setSubpage(null)} />;
    }

    if (subpage === 'signUp') {
        return (
            <SignUpScreen
                isClosed={isSignupClosed}
                initialEmail={form.values.email}
                links={<AuthLinks links={links} />}
                onSignUp={onSignUp}
                onBack={closeSubpage}
            />
        );
    }

    if (recoveryView === 'form') {
        return <ForgotPasswordScreen initialEmail={form.values.email} onRequestReset={onRequestReset} onBack={closeSubpage} />;
    }

    return (
        <AuthLayout
            title={t('common.appName')}
            titleVariant="display"
            message={
                server.apiUrl === server.defaultUrl
                    ? t('auth.tagline')
                    : t('auth.server.current', {address: formatServerAddress(server.apiUrl)})
            }
            banner={<ConnectionBanner showsLastUpdated={false} />}
            testID="sign-in">
            <Stack gap="lg">
                {deletedSubject && <Notice message={t(`deletion.${deletedSubject}.done`)} testID="sign-in-deleted" />}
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
                {recoveryView === 'hint' ? (
                    <Notice message={t('auth.resetHint')} testID="sign-in-reset-hint" />
                ) : (
                    <Button
                        variant="link"
                        label={t('auth.forgotPassword')}
                        onPress={startRecovery}
                        busy={isStartingRecovery}
                        testID="sign-in-forgot"
                    />
                )}
                <Stack gap="none">
                    <Row wrap gap="none" justify="center">
                        <Text color="textSecondary">{t('auth.noAccount')}</Text>
                        <Button
                            variant="link"
                            role="link"
                            label={t('auth.signUp')}
                            onPress={() => setSubpage('signUp')}
                            testID="sign-up-link"
                        />
                    </Row>
                    <AuthLinks links={[{name: 'server', label: t('auth.server.title'), onPress: () => setSubpage('server')}, ...links]} />
                </Stack>
            </Stack>
        </AuthLayout>
    );
}
