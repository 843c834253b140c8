import {faAt} from '@fortawesome/free-solid-svg-icons/faAt';
import {faFingerprint} from '@fortawesome/free-solid-svg-icons/faFingerprint';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {Icon, ListRow, RowGroup, SectionHeader, SwitchRow} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {BACKGROUND_LOCK_TIMEOUT_MS} from 'core/session/sessionService';
import {ChangeEmailSheet} from './ChangeEmailSheet';
import {ChangePasswordSheet} from './ChangePasswordSheet';

export function SecuritySection({
    hasSensor,
    biometricEnabled,
    isMailEnabled,
    onChangeBiometricEnabled,
    onChangePassword,
    onChangeEmail,
    onOpenPhones,
}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();

    return (
        <>
            <SectionHeader title={t('settings.security')} />
            <RowGroup>
                {hasSensor && (
                    <SwitchRow
                        label={t('settings.biometrics.label')}
                        description={t('settings.biometrics.hint', {minutes: BACKGROUND_LOCK_TIMEOUT_MS / MS_PER_MINUTE})}
                        leading={<Icon icon={faFingerprint} />}
                        checked={biometricEnabled}
                        onChange={onChangeBiometricEnabled}
                        testID="settings-biometrics"
                    />
                )}
                {!hasSensor && biometricEnabled && (
                    <ListRow
                        label={t('auth.lock.turnOff')}
                        description={t('auth.lock.unavailable')}
                        leading={<Icon icon={faFingerprint} />}
                        chevron="none"
                        onPress={() => onChangeBiometricEnabled(false)}
                        testID="settings-lock-off"
                    />
                )}
                <ListRow
                    isWrite
                    label={t('settings.password.change')}
                    leading={<Icon icon={faKey} />}
                    onPress={() => showOverlay(ChangePasswordSheet, {onSubmit: onChangePassword})}
                    testID="settings-password"
                />
                <ListRow
                    isWrite
                    label={t('profile.email.change')}
                    leading={<Icon icon={faAt} />}
                    onPress={() => showOverlay(ChangeEmailSheet, {isMailEnabled, onSubmit: onChangeEmail})}
                    testID="settings-email"
                />
                <ListRow
                    label={t('profile.phones.title')}
                    leading={<Icon icon={faMobileScreen} />}
                    onPress={onOpenPhones}
                    testID="settings-phones"
                />
            </RowGroup>
        </>
    );
}
