import {RowGroup} from 'app/components';
import {useActions, useServerInfo} from 'app/store';
import {EmailConfirmationRow} from '../settings/EmailConfirmationRow';

/** Shows an unconfirmed address, so that a typo is noticed before the password is forgotten. */
export function EmailReminder({user}) {
    const {changeEmail, cancelEmailChange, resendEmailConfirmation} = useActions();

    if (!useServerInfo()?.isMailEnabled) {
        return null;
    }

    return (
        <RowGroup>
            <EmailConfirmationRow
                user={user}
                onChangeEmail={changeEmail}
                onCancelEmailChange={cancelEmailChange}
                onResendConfirmation={resendEmailConfirmation}
                testID="dashboard-confirm-email"
            />
        </RowGroup>
    );
}
