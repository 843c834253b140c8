import {applyAccessChanges, isLimitedToGroups} from '@vitrina/contract';
import {ListRow, RadioRow, RowGroup, SwitchRow} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useGroupNames, useGroupOptions} from 'app/screens/groups/groupHooks';
import {formatRole, getDisplayedRole} from './accessTexts';

const ROLES = ['operator', 'editor', 'viewer'];

function ScopeRows({access, onChangeGroupIds}) {
    const {t} = useTranslation();
    const {pickOptions} = useOverlays();
    const options = useGroupOptions();
    const groupNames = useGroupNames(access.groupIds ?? []);
    const isLimited = isLimitedToGroups(access);

    async function chooseGroups() {
        const groupIds = await pickOptions({
            title: t('groups.title'),
            subtitle: t('people.scope.pickerHint'),
            options,
            selectedValues: access.groupIds ?? [],
            confirmLabel: t('common.done'),
        });

        if (groupIds) {
            onChangeGroupIds(groupIds);
        }
    }

    return (
        (isLimited || options.length > 0) && (
            <RowGroup>
                <SwitchRow
                    label={t('people.scope.allLabel')}
                    description={!isLimited && t('people.scope.allHint')}
                    checked={!isLimited}
                    onChange={(hasAllScreens) => (hasAllScreens ? onChangeGroupIds(null) : chooseGroups())}
                    testID="access-all-screens"
                />
                {isLimited && (
                    <ListRow
                        label={t('groups.title')}
                        value={groupNames || t('groups.none')}
                        onPress={chooseGroups}
                        testID="access-groups"
                    />
                )}
            </RowGroup>
        )
    );
}

/**
 * The role and the groups of a user or an invitation.
 *
 * @param {{access: Access, allowsOwner?: boolean, disabled?: boolean, onChange: (access: Access) => void}} props
 */
export function AccessFields({access, allowsOwner, disabled, onChange}) {
    const {t} = useTranslation();
    const applyChanges = (changes) => onChange(applyAccessChanges(access, changes));

    return (
        <>
            <RowGroup>
                {[...(allowsOwner ? ['owner'] : []), ...ROLES].map((role) => (
                    <RadioRow
                        key={role}
                        strong
                        label={formatRole(t, role)}
                        description={t(`people.roleHints.${role}`)}
                        checked={role === getDisplayedRole(access)}
                        disabled={disabled && role !== getDisplayedRole(access)}
                        onPress={() => applyChanges(role === 'owner' ? {isOwner: true} : {role, isOwner: false})}
                        testID={`access-role-${role}`}
                    />
                ))}
            </RowGroup>
            {!access.isOwner && <ScopeRows access={access} onChangeGroupIds={(groupIds) => applyChanges({groupIds})} />}
        </>
    );
}
