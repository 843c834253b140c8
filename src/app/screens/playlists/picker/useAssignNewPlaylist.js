import {v4 as createUuid} from 'uuid';
import {Text} from 'app/components';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useClearingOffer} from 'app/screens/groups/useClearingOffer';
import {describeBlockedScreens} from 'app/screens/screenManagement/screenText';
import {useChoiceToast} from 'app/screens/screenManagement/usePlaylistChoice';
import {useAssignmentPicker} from 'app/screens/screenManagement/useScreenPicker';
import {useScreenUpdates} from 'app/screens/screenManagement/useScreenUpdates';
import {useActions, useRecordGetter, useRecordsGetter} from 'app/store';
import {listMembers} from 'core/groups/membership';

const MAX_NAME_COUNT = 3;

/** Returns `createAssignAction(playlist)`: the action of a toast that puts a new playlist on screens, or false when the account has none. */
export function useAssignNewPlaylist() {
    const {t} = useTranslation();
    const [saveChanges] = useScreenUpdates();
    const pickAssignment = useAssignmentPicker();
    const showChoiceToast = useChoiceToast();
    const offerClearing = useClearingOffer();
    const {showToast} = useOverlays();
    const createUndoAction = useUndoAction();
    const {updatePlaylist} = useActions();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();

    const [saveGroups] = useWriteAction(async ({id, name}, addedIds, clearedPlaylistIds) => {
        const {groupIds = [], updatedAt} = getRecord('playlists', id) ?? {};
        const groups = addedIds.flatMap((groupId) => getRecord('groups', groupId) ?? []);
        const activityId = createUuid();

        await updatePlaylist(id, {groupIds: [...groupIds, ...addedIds], clearedPlaylistIds, updatedAt}, activityId);
        showToast({
            message: t('groups.assigned', {name, names: formatNames(t, groups, MAX_NAME_COUNT)}),
            action: createUndoAction(activityId),
        });
    });

    /** Resolves to true once the groups have the playlist. */
    async function assignGroups({id, name}, {screenIds, groupIds}) {
        const memberIds = listMembers(getRecords('screens').records, groupIds).map((screen) => screen.id);
        const ownIdSet = new Set(screenIds);
        const clearedPlaylistIds = await offerClearing({
            playlistId: id,
            name,
            memberIds: memberIds.filter((memberId) => !ownIdSet.has(memberId)),
        });

        return Boolean(clearedPlaylistIds) && saveGroups({id, name}, groupIds, clearedPlaylistIds);
    }

    async function assignPlaylist({id: playlistId, name}) {
        const screens = getRecords('screens').records;
        const selection = await pickAssignment({
            title: t('playlists.assign.title'),
            subtitle: name,
            selectedValues: screens.length === 1 ? [screens[0].id] : [],
            confirmLabel: t('playlists.assign.label'),
            allowsEmpty: false,
            isWrite: true,
            footer: (
                <Text variant="caption" color="textSecondary">
                    {t('playlists.assign.unscheduledHint')}
                </Text>
            ),
        });
        const {screenIds = [], groupIds = []} = selection ?? {};

        function reportResult({changedScreens, undoAction}) {
            const sentences = [t('screens.bulk.updated', {count: changedScreens.length}), ...describeBlockedScreens(t, changedScreens)];

            showChoiceToast({screenIds, playlistId, message: sentences.join(' '), undoAction});
        }

        const areGroupsSaved = groupIds.length === 0 || (await assignGroups({id: playlistId, name}, selection));

        if (areGroupsSaved && screenIds.length > 0) {
            await saveChanges(screenIds, {playlistId}, reportResult);
        }
    }

    return function createAssignAction(playlist) {
        const {records, isLoaded} = getRecords('screens');

        return (
            (!isLoaded || records.length > 0) && {
                label: t('playlists.addTo.putOnScreen'),
                isWrite: true,
                onPress: () => assignPlaylist(playlist),
            }
        );
    };
}
