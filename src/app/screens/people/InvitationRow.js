import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {MS_PER_DAY} from '@vitrina/contract';
import {Avatar, Button, IconButton, ListRow} from 'app/components';
import {useNow, useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useIsCompactLayout} from 'app/theme';
import {formatRole, useScopeText} from './accessTexts';

export function InvitationRow({invitation, onCancelInvitation}) {
    const {t} = useTranslation();
    const {confirm, showToast} = useOverlays();
    const isCompact = useIsCompactLayout();
    const scopeText = useScopeText(invitation);
    const dayCount = Math.round((Date.parse(invitation.expiresAt) - useNow()) / MS_PER_DAY);
    const label = invitation.label ?? t('people.invitation.unnamed');
    const details = [
        formatRole(t, invitation.role),
        invitation.groupIds && scopeText,
        dayCount > 0 ? t('people.invitation.daysLeft', {count: dayCount}) : t('people.invitation.expiresSoon'),
    ];

    const [cancelInvitation] = useWriteAction(async () => {
        const isConfirmed = await confirm({
            title: t('people.invitation.cancelTitle'),
            message: t('people.invitation.cancelMessage', {label}),
            confirmLabel: t('people.invitation.cancelConfirm'),
            cancelLabel: t('people.invitation.keep'),
            destructive: true,
            isWrite: true,
        });

        if (isConfirmed) {
            const wasOpen = await onCancelInvitation(invitation.id);

            showToast({message: wasOpen ? t('people.invitation.cancelled') : t('people.invitation.alreadyClosed')});
        }
    });

    const cancelProps = {isWrite: true, onPress: cancelInvitation, testID: `invitation-cancel-${invitation.id}`};
    const cancelLabel = `${t('people.invitation.cancel')}: ${label}`;

    return (
        <ListRow
            strong
            label={label}
            description={details.filter(Boolean).join(' · ')}
            leading={<Avatar icon={faEnvelope} />}
            actions={
                isCompact ? (
                    <IconButton {...cancelProps} icon={faXmark} label={cancelLabel} />
                ) : (
                    <Button {...cancelProps} variant="link" label={t('people.invitation.cancel')} aria-label={cancelLabel} />
                )
            }
            testID={`invitation-${invitation.id}`}
        />
    );
}
