import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {Icon, ListRow} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {ChangeEmailSheet} from './ChangeEmailSheet';

/** For a user whose address is unconfirmed, or who has a pending one. */
export function EmailConfirmationRow({user, onChangeEmail, onCancelEmailChange, onResendConfirmation, testID}) {
    const {t} = useTranslation();
    const {showActionSheet, showOverlay, showToast} = useOverlays();
    const email = user.pendingEmail ?? user.email;
    const [cancelChange] = useWriteAction(onCancelEmailChange);
    const [resendConfirmation] = useWriteAction(async () => {
        await onResendConfirmation();
        showToast({message: t('profile.email.linkSent', {email})});
    });

    async function chooseAction() {
        const actions = [
            {value: 'resend', label: t('profile.email.resend'), icon: faPaperPlane, isWrite: true, permission: null},
            {value: 'change', label: t('profile.email.useAnother'), icon: faPen, isWrite: true, permission: null},
            user.pendingEmail && {value: 'cancel', label: t('profile.email.cancelChange'), icon: faXmark, isWrite: true, permission: null},
        ].filter(Boolean);
        const handlers = {
            resend: resendConfirmation,
            change: () => showOverlay(ChangeEmailSheet, {isMailEnabled: true, onSubmit: onChangeEmail}),
            cancel: cancelChange,
        };

        handlers[await showActionSheet({title: t('profile.email.confirm'), subtitle: email, actions})]?.();
    }

    return (
        <ListRow
            strong
            color="warningText"
            label={user.pendingEmail ? t('profile.email.confirmNew') : t('profile.email.confirm')}
            description={t('profile.email.confirmHint', {email})}
            leading={<Icon icon={faEnvelope} color="warningText" />}
            onPress={chooseAction}
            testID={testID}
        />
    );
}
