import {faChartColumn} from '@fortawesome/free-solid-svg-icons/faChartColumn';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {parseResolution} from '@vitrina/contract';
import {Icon, ListRow, RowGroup} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useHasGroups} from 'app/screens/groups/groupHooks';
import {ScreenGroupsRow} from 'app/screens/groups/ScreenGroupsRow';
import {useRecord} from 'app/store';
import {formatRotation, formatSize} from '../screenText';
import {useActiveContent} from '../useActiveContent';

export function ScreenProperties({screen}) {
    const {rotation, resizeMode, resolution, playerVersion, updateAvailable, device} = screen;
    const {t} = useTranslation();
    const {formatBytes, formatTimestamp} = useFormatters();
    const nowMs = useNow();
    const hasGroups = useHasGroups();
    const {browser, startedAt, storageUsedBytes = null, storageQuotaBytes = null} = device ?? {};

    return (
        <RowGroup>
            {hasGroups && <ScreenGroupsRow screen={screen} />}
            <ListRow label={t('screenSettings.fields.rotation')} value={formatRotation(rotation)} testID="screen-rotation" />
            <ListRow
                label={t('screenSettings.fields.resizeMode')}
                value={t([`screenSettings.resizeModes.${resizeMode}`, 'common.unknownValue'])}
                testID="screen-resize-mode"
            />
            <ListRow
                label={t('screenSettings.fields.resolution')}
                value={formatSize(parseResolution(resolution))}
                testID="screen-resolution"
            />
            <ListRow
                label={t('screenSettings.fields.playerVersion')}
                value={updateAvailable ? t('screens.player.outdated', {version: playerVersion}) : playerVersion}
                testID="screen-player-version"
            />
            {browser && <ListRow label={t('screens.device.browser')} value={browser} testID="screen-browser" />}
            {startedAt && (
                <ListRow label={t('screens.device.startedAt')} value={formatTimestamp(startedAt, nowMs)} testID="screen-started-at" />
            )}
            {storageUsedBytes !== null && storageQuotaBytes !== null && (
                <ListRow
                    label={t('screens.device.storage')}
                    value={t('screens.device.storageUse', {used: formatBytes(storageUsedBytes), total: formatBytes(storageQuotaBytes)})}
                    testID="screen-storage"
                />
            )}
        </RowGroup>
    );
}

/** The ways to the editor of the playlist that plays now, or else of the main one, and to the screen's report. */
export function ScreenLinks({screen, onEditPlaylist, onOpenReports, onOpenActivity}) {
    const {t} = useTranslation();
    const mainPlaylist = useRecord('playlists', screen.playlistId);
    const playlist = useActiveContent(screen).playlist ?? mainPlaylist;

    return (
        <RowGroup>
            {playlist && (
                <ListRow
                    label={t('screens.detail.editPlaylist')}
                    value={playlist.name}
                    leading={<Icon icon={faPen} size={16} color="accent" />}
                    onPress={() => onEditPlaylist(playlist.id)}
                    testID="screen-edit-playlist"
                />
            )}
            <ListRow
                label={t('screens.detail.reports')}
                leading={<Icon icon={faChartColumn} size={16} color="accent" />}
                onPress={onOpenReports}
                testID="screen-reports"
            />
            <ListRow
                label={t('activity.title')}
                leading={<Icon icon={faClockRotateLeft} size={16} color="accent" />}
                onPress={onOpenActivity}
                testID="screen-activity"
            />
        </RowGroup>
    );
}
