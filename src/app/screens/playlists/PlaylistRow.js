import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, ListRow, Status} from 'app/components';
import {usePlaylistScreenIds, useRecord} from 'app/store';
import {SPACING} from 'app/theme';
import {formatScreenCount, ItemsCaption, ScheduleCaption} from './PlaylistCaptions';
import {PlaylistThumbnail} from './PlaylistThumbnail';

export function PlaylistRow({playlistId, isSelected, onOpen, onOpenMenu}) {
    const {t} = useTranslation();
    const playlist = useRecord('playlists', playlistId);
    const screenIds = usePlaylistScreenIds(playlistId);

    return (
        playlist && (
            <ListRow
                strong
                label={playlist.name}
                numberOfLines={2}
                leading={<PlaylistThumbnail playlist={playlist} />}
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
                        onPress={() => onOpenMenu({playlist, screenIds})}
                        testID={`playlist-menu-${playlistId}`}
                        style={styles.menuButton}
                    />
                }>
                <ItemsCaption items={playlist.items} />
                <View style={styles.details}>
                    <Status icon={faTv} tone="neutral" label={formatScreenCount(t, screenIds.length)} />
                    <ScheduleCaption schedule={playlist.schedule} />
                </View>
            </ListRow>
        )
    );
}

const styles = StyleSheet.create({
    details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
    menuButton: {marginRight: -SPACING.sm},
});
