import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {LIMITS} from '@vitrina/contract';
import {useState} from 'react';
import {Button, CheckboxRow, EmptyState, LoadFallback, Notice, OptionSheet, SectionHeader} from 'app/components';
import {useOverlays} from 'app/hooks';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {useCollectionStatus, useRecordsGetter} from 'app/store';
import {buildMembershipChanges, getNextMembershipEdit, mapMemberIdsByGroup} from 'core/groups/membership';
import {useGroupOptions} from './groupHooks';
import {GroupMenuButton} from './GroupMenuButton';
import {useNewGroupPrompt} from './useGroupActions';

const LIMIT_ERROR = {code: 'limit_exceeded', details: {limitName: 'groupsPerScreen', limit: LIMITS.groupsPerScreen}};

/** Closes with the MembershipChanges for `screens`. Groups are created, renamed and deleted at once. */
function MembershipSheet({screens, subtitle, confirmLabel, isWrite, onClose}) {
    const {t} = useTranslation();
    const options = useGroupOptions();
    const loadState = useCollectionStatus('groups');
    const promptNewGroup = useNewGroupPrompt();
    const [memberIdsByGroup] = useState(() => mapMemberIdsByGroup(screens));
    const [editByGroupId, setEditByGroupId] = useState({});
    const screenCount = screens.length;
    const countMembers = (groupId) => memberIdsByGroup.get(groupId)?.length ?? 0;
    const isChecked = (groupId) => editByGroupId[groupId] ?? countMembers(groupId) === screenCount;
    const setEdit = (groupId, edit) => setEditByGroupId((edits) => ({...edits, [groupId]: edit}));
    const groupIds = options.map(({value}) => value);
    const changes = buildMembershipChanges(editByGroupId, groupIds);
    const checkedCount = groupIds.filter(isChecked).length;
    const isOverLimit = checkedCount > LIMITS.groupsPerScreen;

    async function addGroup() {
        const group = await promptNewGroup();

        if (group) {
            setEdit(group.id, countMembers(group.id) < screenCount || undefined);
        }
    }

    function renderRow({value: id, label, description}) {
        const memberCount = countMembers(id);
        const isMixed = editByGroupId[id] === undefined && memberCount > 0 && memberCount < screenCount;

        return (
            <CheckboxRow
                label={label}
                description={isMixed ? t('groups.membership.some', {value: memberCount, total: screenCount}) : description}
                numberOfLines={2}
                checked={isMixed ? 'mixed' : isChecked(id)}
                onChange={() => setEdit(id, getNextMembershipEdit(editByGroupId[id], {memberCount, screenCount}))}
                actions={<GroupMenuButton id={id} name={label} />}
                testID={`group-${id}`}
            />
        );
    }

    const newAction = {
        label: t('groups.new.title'),
        icon: faPlus,
        isWrite: true,
        onPress: addGroup,
        permission: 'groups.create',
        testID: 'group-new',
    };

    return (
        <OptionSheet
            title={t('groups.title')}
            subtitle={subtitle}
            searchPlaceholder={t('groups.search')}
            options={options}
            renderRow={renderRow}
            renderSummary={() => <SectionHeader title={t('common.selectedCount', {count: checkedCount})} action={newAction} />}
            isDirty={Object.keys(changes).length > 0}
            emptyState={
                loadState.hasData ? (
                    <EmptyState
                        icon={faLayerGroup}
                        title={t('groups.empty')}
                        message={t('groups.new.message')}
                        action={{...newAction, variant: 'subtle'}}
                    />
                ) : (
                    <LoadFallback loadState={loadState} />
                )
            }
            footer={
                <>
                    {isOverLimit && <Notice tone="warning" message={getErrorMessage(t, LIMIT_ERROR)} testID="group-limit" />}
                    <Button
                        label={confirmLabel}
                        onPress={() => onClose(changes)}
                        disabled={isOverLimit}
                        isWrite={isWrite}
                        testID="groups-confirm"
                    />
                </>
            }
            testID="groups-sheet"
        />
    );
}

/**
 * Returns `editMembership({screens, subtitle, confirmLabel, isWrite})`, which resolves to MembershipChanges, or to undefined when there are
 * none. In an account without groups it only asks for the name of the first one.
 */
export function useMembershipEditor() {
    const {showOverlay} = useOverlays();
    const getRecords = useRecordsGetter();
    const promptNewGroup = useNewGroupPrompt();

    return async function editMembership(sheetProps) {
        const {records, isLoaded} = getRecords('groups');

        if (isLoaded && records.length === 0) {
            const group = await promptNewGroup();

            return group && {addGroupIds: [group.id]};
        }

        const changes = await showOverlay(MembershipSheet, sheetProps);

        return changes && Object.keys(changes).length > 0 ? changes : undefined;
    };
}
