import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {StyleSheet} from 'react-native';
import {IconButton, ListRow, Status} from 'app/components';
import {useTranslation} from 'app/i18n';
import {usePlaylistScreenIds, useRecord} from 'app/store';
import {SPACING, useIsCompactLayout} from 'app/theme';
import {ItemsCaption, ScheduleCaption, useAssignmentText} from 'app/screens/playlists/PlaylistCaptions';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';

export function PlaylistRow({playlistId, isSelected, onOpen, onOpenMenu}) {
    const {t} = useTranslation();
    const playlist = useRecord('playlists', playlistId);
    const assignmentText = useAssignmentText({
        screenIds: usePlaylistScreenIds(playlistId),
        groupIds: playlist?.groupIds ?? [],
        isUsedOnOtherScreens: playlist?.isUsedOnOtherScreens,
    });
    const thumbnailSize = useIsCompactLayout() ? 'small' : 'medium';

    return (
        playlist && (
            <ListRow
                strong
                label={playlist.name}
                numberOfLines={2}
                leading={<PlaylistThumbnail playlist={playlist} size={thumbnailSize} />}
                chevron="none"
                highlighted={isSelected}
                onPress={() => onOpen(playlistId)}
                testID={`playlist-row-${playlistId}`}
                actions={
                    <IconButton
                        icon={faEllipsisVertical}
                        size={16}
                        color="textSecondary"
                        label={t('playlists.actions.more', {name: playlist.name})}
                        onPress={() => onOpenMenu({playlist})}
                        testID={`playlist-menu-${playlistId}`}
                        style={styles.menuButton}
                    />
                }>
                <ItemsCaption items={playlist.items} />

                <Status icon={faTv} tone="neutral" label={assignmentText} />
                <ScheduleCaption schedule={playlist.schedule} />
            </ListRow>
        )
    );
}

const styles = StyleSheet.create({
    menuButton: {marginRight: -SPACING.sm},
});
