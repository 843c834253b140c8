import {isLimitedToGroups} from '@vitrina/contract';
import {useTranslation} from 'app/i18n';
import {useGroupNames, useHasGroups} from 'app/screens/groups/groupHooks';

/** The app shows ownership as a fourth role. */
export const getDisplayedRole = ({role, isOwner}) => (isOwner ? 'owner' : role);

export const formatRole = (t, role) => t([`settings.roles.${role}`, 'common.unknownValue']);

/** "Cluj, Oradea" or "all screens". Null when the account has no groups and `access` has no limit. */
export function useScopeText(access) {
    const {t} = useTranslation();
    const hasGroups = useHasGroups();
    const groupNames = useGroupNames(access.groupIds ?? []);

    if (isLimitedToGroups(access)) {
        return groupNames || t('people.scope.none');
    }

    return hasGroups ? t('people.scope.all') : null;
}

/** "Operator · Cluj" */
export function useAccessText(access) {
    const {t} = useTranslation();

    return [formatRole(t, getDisplayedRole(access)), useScopeText(access)].filter(Boolean).join(' · ');
}
