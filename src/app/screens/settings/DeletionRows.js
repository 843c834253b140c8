import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {Icon, ListRow, RowGroup, SectionHeader} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {DeletionSheet} from './DeletionSheet';

/** @param {{isOwner: boolean, onListUsers: () => Promise<object[]>, onDelete: Function}} props `onDelete` is DeletionSheet's `onSubmit`. */
export function DeletionRows({isOwner, onListUsers, onDelete}) {
    const {t} = useTranslation();
    const {confirm, showOverlay} = useOverlays();
    const openSheet = (subject) => showOverlay(DeletionSheet, {subject, onSubmit: onDelete});

    // The last owner is told before typing a password.
    const [startUserDeletion] = useWriteAction(async () => {
        const users = isOwner ? await onListUsers() : [];

        if (users.filter((user) => user.isOwner).length !== 1) {
            openSheet('user');
        } else if (
            await confirm({
                title: t('deletion.lastOwner.title'),
                message: users.length > 1 ? t('deletion.lastOwner.withOthers') : t('deletion.lastOwner.alone'),
                confirmLabel: t('deletion.account.title'),
                destructive: true,
            })
        ) {
            openSheet('account');
        }
    });

    return (
        <>
            <SectionHeader title={t('deletion.section')} />
            <RowGroup>
                <ListRow
                    isWrite
                    label={t('deletion.user.title')}
                    leading={<Icon icon={faUserMinus} />}
                    onPress={startUserDeletion}
                    testID="settings-delete-user"
                />
                {isOwner && (
                    <ListRow
                        isWrite
                        label={t('deletion.account.title')}
                        leading={<Icon icon={faTrashCan} />}
                        onPress={() => openSheet('account')}
                        testID="settings-delete-account"
                    />
                )}
            </RowGroup>
        </>
    );
}
