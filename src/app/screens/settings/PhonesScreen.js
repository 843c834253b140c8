import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {Icon, ListRow, Page, RowGroup, Text} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';

function PhoneRow({session: {id, deviceName, isCurrent, createdAt, lastActiveAt}, onRevokeSession}) {
    const {t} = useTranslation();
    const {formatDate, formatRelativeTime} = useFormatters();
    const {confirm, showToast} = useOverlays();
    const name = deviceName ?? t('profile.phones.unnamed');

    const [confirmSignOut] = useWriteAction(async () => {
        const isConfirmed = await confirm({
            title: t('profile.phones.signOutTitle', {name}),
            message: t('profile.phones.signOutMessage'),
            confirmLabel: t('profile.phones.signOut'),
            destructive: true,
        });

        if (isConfirmed) {
            await onRevokeSession(id);
            showToast({message: t('profile.phones.signedOut', {name})});
        }
    });

    return (
        <ListRow
            strong
            label={name}
            description={isCurrent ? t('profile.phones.current') : t('profile.phones.lastActive', {time: formatRelativeTime(lastActiveAt)})}
            leading={<Icon icon={faMobileScreen} color={isCurrent ? 'accent' : undefined} />}
            {...(!isCurrent && {isWrite: true, onPress: () => confirmSignOut()})}
            testID={isCurrent ? 'phone-current' : `phone-${id}`}>
            {createdAt && (
                <Text variant="caption" color="textSecondary">
                    {t('profile.phones.signedIn', {date: formatDate(createdAt)})}
                </Text>
            )}
        </ListRow>
    );
}

/** @param {{loadState: LoadState & Refresh & {data: ?object[]}, onRevokeSession: (id: string) => Promise}} props */
export function PhonesScreen({loadState, onRevokeSession, onBack}) {
    const {t} = useTranslation();
    const sessions = loadState.data ?? [];

    return (
        <Page title={t('profile.phones.title')} onBack={onBack} loadState={loadState} skeleton="iconRows" testID="phones">
            <RowGroup>
                {sessions.map((session) => (
                    <PhoneRow key={session.id} session={session} onRevokeSession={onRevokeSession} />
                ))}
            </RowGroup>
            <Text variant="caption" color="textSecondary">
                {sessions.length > 1 ? t('profile.phones.hint') : t('profile.phones.onlyCurrent')}
            </Text>
        </Page>
    );
}
