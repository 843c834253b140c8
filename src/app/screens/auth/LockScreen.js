import {Button, Stack} from 'app/components';
import {useTranslation} from 'app/i18n';
import {AuthLayout} from './AuthLayout';
import {UnlockButton} from './UnlockButton';

/** @param {{sensorType: ?string, onUnlock: () => Promise, onUsePassword: () => void}} props */
export function LockScreen({sensorType, onUnlock, onUsePassword}) {
    const {t} = useTranslation();

    return (
        <AuthLayout title={t('auth.lock.title')} message={t('auth.lock.message')} testID="lock">
            <Stack gap="sm">
                <UnlockButton sensorType={sensorType} label={t('auth.lock.unlock')} onPress={onUnlock} testID="lock-unlock" />
                <Button variant="link" label={t('auth.lock.usePassword')} onPress={onUsePassword} testID="lock-use-password" />
            </Stack>
        </AuthLayout>
    );
}
