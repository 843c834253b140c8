import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {Icon, ListRow, RowGroup, SectionHeader, SwitchRow} from 'app/components';
import {useTranslation} from 'app/i18n';
import {ALERT_STYLES} from '../alerts/alertStyles';

// playback_failed shares the preference of screen_offline.
const PREFERENCE_ENTRIES = Object.entries(PREFERENCE_BY_ALERT_TYPE).filter(([type]) => type !== 'playback_failed');

function AlertMailRow({user, isPushDelayed, onChange}) {
    const {t} = useTranslation();
    const enabledHint = user.isEmailConfirmed ? t('profile.alertMail.recipient', {email: user.email}) : t('profile.alertMail.unconfirmed');
    const disabledHint = isPushDelayed ? t('profile.alertMail.speedHint') : undefined;

    return (
        <SwitchRow
            isWrite
            label={t('profile.alertMail.label')}
            description={user.isAlertMailEnabled ? enabledHint : disabledHint}
            leading={<Icon icon={faEnvelope} />}
            checked={user.isAlertMailEnabled}
            onChange={onChange}
            testID="settings-alert-mail"
        />
    );
}

/**
 * @param {{permission: ?string, prefs: ?NotificationPrefs, onAllow: () => void, onChangePrefs: (changes: object) => void}} props
 * @param {?object} props.alertMail The props of AlertMailRow, when the server sends mail.
 */
export function NotificationsSection({permission, prefs, alertMail, onAllow, onChangePrefs}) {
    const {t} = useTranslation();

    return (
        <>
            <SectionHeader title={t('settings.notifications.title')} />
            <RowGroup>
                {permission !== null && permission !== 'granted' && (
                    <ListRow
                        strong
                        color="warningText"
                        label={t('settings.notifications.off')}
                        description={t(`settings.notifications.${permission}`)}
                        leading={<Icon icon={faBellSlash} color="warningText" />}
                        onPress={onAllow}
                        testID="settings-notifications-off"
                    />
                )}
                {PREFERENCE_ENTRIES.map(([type, preferenceName]) => (
                    <SwitchRow
                        key={type}
                        isWrite
                        disabled={!prefs}
                        label={t(`settings.notifications.${type}`)}
                        leading={<Icon icon={ALERT_STYLES[type].icon} />}
                        checked={Boolean(prefs?.[preferenceName])}
                        onChange={(isEnabled) => onChangePrefs({[preferenceName]: isEnabled})}
                        testID={`settings-notify-${preferenceName}`}
                    />
                ))}
                {alertMail && <AlertMailRow {...alertMail} />}
            </RowGroup>
        </>
    );
}
