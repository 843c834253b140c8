import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPowerOff} from '@fortawesome/free-solid-svg-icons/faPowerOff';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useCallback} from 'react';
import {SelectionBar, Text} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useScreenGroups} from 'app/screens/groups/useScreenGroups';
import {usePlaylistPicker} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useActions, useDerivedValue, useRecordGetter} from 'app/store';
import {getCommonSettings} from 'core/screens/screenChanges';
import {filterScreens} from 'core/screens/screenList';
import {describeBlockedScreens} from '../screenText';
import {useChoiceToast} from '../usePlaylistChoice';
import {useScreenUpdates} from '../useScreenUpdates';
import {BulkSettingsSheet} from './BulkSettingsSheet';

const MAX_NAMED_SCREEN_COUNT = 3;

/** The footer of selection mode. Calls `onDone` after an action on `screenIds` succeeds. */
export function BulkActions({screenIds, onDone}) {
    const {t} = useTranslation();
    const {confirm, showOverlay, showToast} = useOverlays();
    const {restartScreens} = useActions();
    const getRecord = useRecordGetter();
    const pickPlaylist = usePlaylistPicker();
    const [saveChanges] = useScreenUpdates();
    const showChoiceToast = useChoiceToast();
    const changeScreenGroups = useScreenGroups();
    const getScreens = useCallback(() => screenIds.map((id) => getRecord('screens', id)).filter(Boolean), [screenIds, getRecord]);
    const counts = useDerivedValue(
        'screens',
        useCallback(() => filterScreens(getScreens(), {filter: 'all', query: ''}).counts, [getScreens]),
    );
    const count = screenIds.length;
    // A screen can be unpaired while a sheet is open, and the server refuses the whole request for one unknown id.
    const listPairedIds = () => getScreens().map(({id}) => id);

    function reportResult(playlistId, {changedScreens, endedOverrideScreens, undoAction}) {
        const endedOverrideNames = formatNames(t, endedOverrideScreens, MAX_NAMED_SCREEN_COUNT);
        const sentences = [
            t('screens.bulk.updated', {count: changedScreens.length}),
            ...describeBlockedScreens(t, changedScreens),
            endedOverrideNames && t('playlists.affected.overrideEnded', {screens: endedOverrideNames}),
        ];
        const message = changedScreens.length > 0 ? sentences.filter(Boolean).join(' ') : t('screens.bulk.unchanged');

        showChoiceToast({screenIds: listPairedIds(), playlistId, message, undoAction});
    }

    async function saveSelection(changes) {
        const playlistId = changes.addPlaylistIds?.length === 1 ? changes.addPlaylistIds[0] : changes.playlistId;
        const isSaved = await saveChanges(listPairedIds(), changes, (result) => reportResult(playlistId, result));

        if (isSaved) {
            onDone();
        }

        return isSaved;
    }

    async function changePlaylist() {
        const playlistId = await pickPlaylist({
            title: t('screens.bulk.playlistTitle', {count}),
            selectedValue: getCommonSettings(getScreens()).playlistId,
            allowsNone: true,
        });

        if (playlistId !== undefined) {
            await saveSelection({playlistId});
        }
    }

    function changeSettings() {
        showOverlay(BulkSettingsSheet, {screenIds, getScreens, onSave: saveSelection});
    }

    async function changeGroups() {
        if (await changeScreenGroups(screenIds)) {
            onDone();
        }
    }

    const [restartSelection, isRestarting] = useWriteAction(async (onlineScreens) => {
        const restartedIds = new Set((await restartScreens(listPairedIds())).restartedScreenIds);
        const failedScreens = onlineScreens.filter(({id}) => !restartedIds.has(id));
        const names = formatNames(t, failedScreens, MAX_NAMED_SCREEN_COUNT);
        const sentences = [
            restartedIds.size > 0 && t('screens.bulk.restarting', {count: restartedIds.size}),
            failedScreens.length > 0 && t('screens.bulk.restartUnconfirmed', {count: failedScreens.length, names}),
        ];

        showToast({message: sentences.filter(Boolean).join('. '), isError: failedScreens.length > 0});
        onDone();
    });

    async function confirmRestart() {
        const onlineScreens = getScreens().filter(({status}) => status === 'online');
        const skippedCount = count - counts.online;
        const sentences = [t('screens.restart.message'), skippedCount > 0 && t('screens.bulk.restartSkipped', {count: skippedCount})];
        const isConfirmed = await confirm({
            title: t('screens.bulk.restartTitle', {count: counts.online}),
            message: sentences.filter(Boolean).join('\n\n'),
            confirmLabel: t('screens.restart.confirm'),
            isWrite: true,
        });

        if (isConfirmed) {
            await restartSelection(onlineScreens);
        }
    }

    const actions = [
        {testID: 'screens-bulk-playlist', icon: faListUl, label: t('screenSettings.fields.playlist'), onPress: changePlaylist},
        {
            permission: 'screens.updateSettings',
            testID: 'screens-bulk-settings',
            icon: faSliders,
            label: t('screens.detail.settings'),
            onPress: changeSettings,
        },
        {
            permission: 'screens.updateGroups',
            testID: 'screens-bulk-groups',
            icon: faLayerGroup,
            label: t('groups.title'),
            onPress: changeGroups,
        },
        {
            permission: 'screens.restart',
            testID: 'screens-bulk-restart',
            icon: faPowerOff,
            label: t('screens.restart.confirm'),
            onPress: confirmRestart,
            busy: isRestarting,
            disabled: counts.online === 0,
        },
    ];

    return (
        <>
            {count > 0 && counts.online === 0 && (
                <Text variant="caption" color="textSecondary" align="center">
                    {t('screens.bulk.restartUnavailable')}
                </Text>
            )}
            <SelectionBar actions={actions} disabled={count === 0} />
        </>
    );
}
