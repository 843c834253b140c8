import {faFingerprint} from '@fortawesome/free-solid-svg-icons/faFingerprint';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {Button, Stack} from 'app/components';
import {useAndroidBack} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {AuthLayout} from './AuthLayout';

/**
 * Opens the system's biometric prompt when it mounts.
 *
 * @param {{sensorType: ?string, onUnlock: (labels: object) => Promise, onUsePassword: () => void}} props
 */
export function LockScreen({sensorType, onUnlock, onUsePassword}) {
    const {t} = useTranslation();
    const requestUnlock = () => onUnlock({promptMessage: t('auth.lock.prompt'), cancelLabel: t('auth.lock.usePassword')});
    const requestInitialUnlock = useEffectEvent(requestUnlock);

    useEffect(() => {
        Keyboard.dismiss();
        requestInitialUnlock();
    }, []);

    // Otherwise the back action would reach the routes and overlays beneath the lock.
    useAndroidBack(() => BackHandler.exitApp());

    return (
        <AuthLayout title={t('auth.lock.title')} titleVariant="figure" message={t('auth.lock.message')} testID="lock">
            <Stack gap="sm">
                <Button
                    icon={sensorType === 'faceId' ? faLockOpen : faFingerprint}
                    label={t('auth.lock.unlock')}
                    onPress={requestUnlock}
                    testID="lock-unlock"
                />
                <Button variant="link" label={t('auth.lock.usePassword')} onPress={onUsePassword} testID="lock-use-password" />
            </Stack>
        </AuthLayout>
    );
}
