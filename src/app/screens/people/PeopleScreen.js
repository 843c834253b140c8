import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {Avatar, Button, IconButton, ListRow, Page, RowGroup, SectionHeader, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAccessText} from './accessTexts';
import {InvitationRow} from './InvitationRow';
import {InviteSheet} from './InviteSheet';
import {LinkSheet} from './LinkSheet';
import {UserSheet} from './UserSheet';

function UserRow({user, isSelf, onPress}) {
    const {t} = useTranslation();

    return (
        <ListRow
            strong
            label={isSelf ? t('people.self', {name: user.displayName}) : user.displayName}
            description={useAccessText(user)}
            leading={<Avatar name={user.displayName} />}
            onPress={onPress}
            testID={`user-${user.id}`}
        />
    );
}

/**
 * @param {object} props
 * @param {LoadState & Refresh & {data: ?{users: object[], invitations: object[]}}} props.loadState
 * @param {string} props.userId The signed-in user.
 * @param {object} props.actions The result of `useActions`.
 */
export function PeopleScreen({loadState, userId, isMailEnabled, actions, onBack}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const {users = [], invitations = []} = loadState.data ?? {};
    const sortedUsers = [...users.filter(({id}) => id === userId), ...users.filter(({id}) => id !== userId)];
    const ownerCount = users.filter(({isOwner}) => isOwner).length;

    async function inviteUser() {
        const link = await showOverlay(InviteSheet, {onCreateInvitation: actions.createInvitation});

        if (link) {
            showOverlay(LinkSheet, {title: t('people.invite.ready'), message: t('people.invite.message'), link});
        }
    }

    function openUser(user) {
        showOverlay(UserSheet, {user, isSelf: user.id === userId, isLastOwner: user.isOwner && ownerCount === 1, isMailEnabled, actions});
    }

    const inviteProps = {isWrite: true, label: t('people.invite.action'), onPress: inviteUser};

    return (
        <Page
            title={t('people.title')}
            onBack={onBack}
            loadState={loadState}
            actions={<IconButton {...inviteProps} icon={faPlus} testID="people-add" />}
            footer={<Button {...inviteProps} testID="people-invite" />}
            skeleton="iconRows"
            testID="people">
            <RowGroup>
                {sortedUsers.map((user) => (
                    <UserRow key={user.id} user={user} isSelf={user.id === userId} onPress={() => openUser(user)} />
                ))}
            </RowGroup>
            {users.length === 1 && invitations.length === 0 && <Text color="textSecondary">{t('people.onlyUser')}</Text>}
            {invitations.length > 0 && (
                <>
                    <SectionHeader title={t('people.invited')} />
                    <RowGroup>
                        {invitations.map((invitation) => (
                            <InvitationRow key={invitation.id} invitation={invitation} onCancelInvitation={actions.cancelInvitation} />
                        ))}
                    </RowGroup>
                </>
            )}
        </Page>
    );
}
