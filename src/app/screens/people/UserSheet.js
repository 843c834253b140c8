import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {Button, Icon, ListRow, Notice, RowGroup, Sheet} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {AccessFields} from './AccessFields';
import {LinkSheet} from './LinkSheet';

const ACCESS_FIELDS = ['role', 'isOwner', 'groupIds'];

/**
 * Changes or removes `user`. It sends only the fields that were changed here.
 *
 * @param {{user: object, isSelf: boolean, isLastOwner: boolean, isMailEnabled: boolean, actions: object}} props
 */
export function UserSheet({user, isSelf, isLastOwner, isMailEnabled, actions, onClose}) {
    const {t} = useTranslation();
    const {confirm, showOverlay, showToast} = useOverlays();
    const [access, setAccess] = useState(user);
    const name = user.displayName;
    const changedFields = ACCESS_FIELDS.filter((field) => !isEqual(access[field], user[field]));
    const isDirty = changedFields.length > 0;

    function confirmOwnershipChange() {
        const change = access.isOwner ? 'grantOwnership' : 'giveUpOwnership';

        return confirm({
            title: t(`people.${change}.title`, {name}),
            message: t(`people.${change}.message`),
            confirmLabel: t('common.save'),
            isWrite: true,
        });
    }

    const [saveAccess, isSaving] = useWriteAction(async () => {
        const needsConfirmation = changedFields.includes('isOwner') && (access.isOwner || isSelf);

        if (!needsConfirmation || (await confirmOwnershipChange())) {
            await actions.updateUserAccess(user.id, Object.fromEntries(changedFields.map((field) => [field, access[field]])));
            onClose();
            showToast({message: t('people.saved', {name})});
        }
    });

    const [removeUser] = useWriteAction(async () => {
        const isConfirmed = await confirm({
            title: t('people.remove.title', {name}),
            message: t('people.remove.message'),
            confirmLabel: t('people.remove.confirm'),
            destructive: true,
            isWrite: true,
        });

        if (isConfirmed) {
            await actions.removeUser(user.id);
            onClose();
            showToast({message: t('people.remove.done', {name})});
        }
    });

    const [shareResetLink] = useWriteAction(async () => {
        const link = await actions.createResetLink(user.id);

        showOverlay(LinkSheet, {title: t('people.resetLink.title', {name}), message: t('people.resetLink.message'), link});
    });

    return (
        <Sheet
            title={name}
            subtitle={user.email}
            isDirty={isDirty}
            footer={
                !isLastOwner && (
                    <Button isWrite label={t('common.save')} disabled={!isDirty} busy={isSaving} onPress={saveAccess} testID="user-save" />
                )
            }
            testID="user-sheet">
            {isLastOwner && <Notice tone="info" message={t('errors.codes.last_owner')} testID="user-last-owner" />}
            <AccessFields allowsOwner access={access} disabled={isLastOwner} onChange={setAccess} />
            {!isSelf && (
                <RowGroup>
                    {!isMailEnabled && !user.isOwner && (
                        <ListRow
                            isWrite
                            label={t('people.resetLink.action')}
                            leading={<Icon icon={faKey} />}
                            chevron="none"
                            onPress={shareResetLink}
                            testID="user-reset-link"
                        />
                    )}
                    <ListRow
                        isWrite
                        color="error"
                        label={t('people.remove.action')}
                        leading={<Icon icon={faUserMinus} color="error" />}
                        chevron="none"
                        onPress={removeUser}
                        testID="user-remove"
                    />
                </RowGroup>
            )}
        </Sheet>
    );
}
