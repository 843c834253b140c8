import {Platform} from 'react-native';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, usePreference, useResource} from 'app/store';

/** Returns the props of the Settings switch, `alertMail`, and of the offer on Alerts, `mailOffer`. Each is null when it must not show. */
export function useAlertMail(isMailEnabled) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {updateUser} = useActions();
    const user = useResource('me').data;
    const [answeredUserIds, setAnsweredUserIds] = usePreference('alertMailAnsweredUserIds');
    const [saveChoice] = useWriteAction((isAlertMailEnabled) => updateUser({isAlertMailEnabled}), {allowsOverlap: true});
    // Only iOS has push. Elsewhere a closed app polls.
    const isPushDelayed = Platform.OS !== 'ios';

    if (!isMailEnabled || !user) {
        return {alertMail: null, mailOffer: null};
    }

    const onDismiss = () => setAnsweredUserIds([...new Set([...answeredUserIds, user.id])]);

    const onChange = async (isEnabled) => {
        const isSaved = await saveChoice(isEnabled);

        if (isSaved) {
            onDismiss();
        }

        return isSaved;
    };

    const onAccept = async () => {
        if (await onChange(true)) {
            showToast({
                message: user.isEmailConfirmed ? t('profile.alertMail.enabled', {email: user.email}) : t('profile.alertMail.unconfirmed'),
            });
        }
    };

    const isOffered = isPushDelayed && !user.isAlertMailEnabled && !answeredUserIds.includes(user.id);

    return {alertMail: {user, isPushDelayed, onChange}, mailOffer: isOffered ? {onAccept, onDismiss} : null};
}
