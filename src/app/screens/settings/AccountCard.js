import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {IconTile, ListRow, RowGroup, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAccessText} from 'app/screens/people/accessTexts';
import {useIsCompactLayout} from 'app/theme';
import {EmailConfirmationRow} from './EmailConfirmationRow';

/** Also takes EmailConfirmationRow's props. */
export function AccountCard({user, isMailEnabled, onUpdateUser, ...confirmationProps}) {
    const {t} = useTranslation();
    const {prompt} = useOverlays();
    const accessText = useAccessText(user);
    const isCompactLayout = useIsCompactLayout();

    function editName() {
        return prompt({
            title: t('settings.yourName'),
            initialValue: user.displayName,
            permission: null,
            onSubmit: (displayName) => onUpdateUser({displayName}),
        });
    }

    return (
        <RowGroup>
            <ListRow
                strong
                isWrite
                label={user.displayName}
                description={user.email}
                leading={!isCompactLayout && <IconTile icon={faUser} size={48} />}
                onPress={editName}
                testID="settings-account">
                <Text variant="caption" color="textSecondary">
                    {accessText}
                </Text>
            </ListRow>
            {isMailEnabled && (user.pendingEmail || !user.isEmailConfirmed) && (
                <EmailConfirmationRow user={user} {...confirmationProps} testID="settings-confirm-email" />
            )}
        </RowGroup>
    );
}
