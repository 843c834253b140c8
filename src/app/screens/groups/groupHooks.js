import {useCallback} from 'react';
import {formatNames, useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordIds, useRecordsById} from 'app/store';
import {mapMemberIdsByGroup} from 'core/groups/membership';

const MAX_NAME_COUNT = 3;

export function useHasGroups() {
    return useRecordIds('groups').length > 0;
}

/** "Cluj, Windows", without deleted groups. */
export function useGroupNames(groupIds) {
    return formatNames(useTranslation().t, useRecordsById('groups', groupIds), MAX_NAME_COUNT);
}

/** "From the group Windows", for the groups that are in both lists. Null when there is none. */
export function useGroupSourceText(screenGroupIds, playlistGroupIds) {
    const {t} = useTranslation();
    const groups = useRecordsById(
        'groups',
        screenGroupIds.filter((id) => playlistGroupIds.includes(id)),
    );

    return groups.length > 0 ? t('groups.source', {count: groups.length, names: formatNames(t, groups, MAX_NAME_COUNT)}) : null;
}

/** Returns a picker option for each group, with its `memberIds` and their number as the description. */
export function useGroupOptions() {
    const {t} = useTranslation();

    return useDerivedValue(
        ['groups', 'screens'],
        useCallback(
            (groups, screens) => {
                const memberIdsByGroup = mapMemberIdsByGroup(groups.length > 0 ? screens : []);

                return groups.map(({id, name}) => {
                    const memberIds = memberIdsByGroup.get(id) ?? [];
                    const count = memberIds.length;

                    return {
                        value: id,
                        label: name,
                        memberIds,
                        description: count > 0 ? t('common.screenCount', {count}) : t('groups.noMembers'),
                    };
                });
            },
            [t],
        ),
    );
}

/** Returns `groupId` while that group exists, and otherwise undefined, so that a deleted group filters nothing. */
export function useExistingGroupId(groupId) {
    return useRecordIds('groups').includes(groupId) ? groupId : undefined;
}
