import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {Notice} from 'app/components';
import {useTranslation} from 'app/i18n';

export function AlertMailOffer({onAccept, onDismiss}) {
    const {t} = useTranslation();

    return (
        <Notice
            icon={faEnvelope}
            title={t('profile.alertMail.offerTitle')}
            message={t('profile.alertMail.speedHint')}
            action={{label: t('profile.alertMail.accept'), isWrite: true, onPress: onAccept, testID: 'alert-mail-accept'}}
            dismissAction={{label: t('auth.offer.decline'), onPress: onDismiss, testID: 'alert-mail-dismiss'}}
            testID="alert-mail-offer"
        />
    );
}
