import {useCallback} from 'react';
import {ListRow, Notice, RowGroup, SectionHeader, TextField} from 'app/components';
import {useIsPermitted} from 'app/hooks';
import {getErrorMessage, useFormatters, useTranslation} from 'app/i18n';
import {useCollectionStatus, useDerivedValue, useRecord} from 'app/store';
import {findRecordByName} from 'core/primitives/names';
import {formatInactiveReason, useInactiveReason, useScheduleText} from 'app/screens/schedule/useScheduleText';
import {AssignmentNotice} from './AssignmentNotice';
import {useAssignmentText} from 'app/screens/playlists/PlaylistCaptions';
import {useOtherUserName} from './useOtherUserName';

/** Offers Retry when the media or the screens that a playlist refers to have never loaded. */
export function LoadErrorNotice() {
    const {t} = useTranslation();
    const failedStates = [useCollectionStatus('media'), useCollectionStatus('screens')].filter(({hasData, error}) => error && !hasData);

    return (
        failedStates.length > 0 && (
            <Notice
                tone="warning"
                title={t('playlists.editor.partlyLoaded')}
                message={getErrorMessage(t, failedStates[0].error)}
                action={{
                    label: t('common.retry'),
                    onPress: () => failedStates.forEach(({refreshData}) => refreshData()),
                    testID: 'playlist-retry',
                }}
            />
        )
    );
}

/** What changed on the server while the draft was open. */
export function DraftNotices({playlistId, hasConflict, isDeleted, deletedItemCount, onResolveConflict}) {
    const {t} = useTranslation();
    const userName = useOtherUserName(hasConflict ? playlistId : undefined);

    return (
        <>
            {isDeleted && (
                <Notice
                    tone="warning"
                    title={t('playlists.editor.deleted.title')}
                    message={t('playlists.editor.deleted.draftKept')}
                    testID="playlist-deleted-notice"
                />
            )}
            {hasConflict && (
                <Notice
                    tone="warning"
                    title={userName ? t('activity.conflict.title', {name: userName}) : t('playlists.conflict.title')}
                    message={t('playlists.conflict.message')}
                    action={{label: t('playlists.conflict.resolve'), onPress: onResolveConflict, testID: 'playlist-conflict-resolve'}}
                    testID="playlist-conflict"
                />
            )}
            {deletedItemCount > 0 && (
                <Notice
                    tone="warning"
                    message={t('playlists.editor.mediaDeleted', {count: deletedItemCount})}
                    testID="playlist-media-deleted"
                />
            )}
        </>
    );
}

/** While `isCreating`, an event can deliver the playlist before its response does, so nothing is compared with other playlists. */
export function PlaylistFields({draft, playlistId, isNew, isCreating, permission, nameError, onChangeName, onChangeSchedule, onAssign}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const isEditable = useIsPermitted(permission);
    const scheduleText = useScheduleText(draft.schedule);
    const inactiveReason = useInactiveReason(draft.schedule);
    const onlyScreen = useRecord('screens', draft.screenIds.length === 1 ? draft.screenIds[0] : undefined);
    const isUsedOnOtherScreens = useRecord('playlists', playlistId)?.isUsedOnOtherScreens;
    const assignmentText = useAssignmentText({...draft, onlyScreenName: onlyScreen?.name, isUsedOnOtherScreens});
    const editedName = isCreating ? undefined : draft.changes.name;
    const isNameUsed = useDerivedValue(
        'playlists',
        useCallback((playlists) => Boolean(editedName && findRecordByName(playlists, editedName, playlistId)), [editedName, playlistId]),
    );

    return (
        <>
            <TextField
                label={t('common.name')}
                value={draft.name}
                onChangeText={onChangeName}
                editable={isEditable}
                error={nameError}
                warning={isNameUsed ? t('playlists.duplicateName') : undefined}
                selectTextOnFocus={isNew}
                enterKeyHint="done"
                testID="playlist-name"
            />
            <RowGroup>
                <ListRow
                    label={t('schedule.playlist.title')}
                    value={scheduleText}
                    onPress={onChangeSchedule}
                    permission={permission}
                    testID="playlist-schedule"
                />
                <ListRow
                    label={t('playlists.assign.label')}
                    value={assignmentText}
                    onPress={onAssign}
                    permission={permission.action}
                    testID="playlist-assign"
                />
            </RowGroup>
            {!isCreating && <AssignmentNotice draft={draft} playlistId={playlistId} />}
            {inactiveReason && (
                <Notice tone="warning" message={formatInactiveReason(t, inactiveReason, 'playlist')} testID="playlist-schedule-inactive" />
            )}
            {draft.items.length > 0 && (
                <SectionHeader
                    title={t('common.itemCount', {count: draft.items.length})}
                    detail={t('playlists.editor.total', {duration: formatDuration(draft.totalDurationSec)})}
                    testID="playlist-total"
                />
            )}
        </>
    );
}
