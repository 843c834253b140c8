import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {listScreenPlaylistIds} from '@vitrina/contract';
import {StyleSheet} from 'react-native';
import {Button, ListRow, Notice, RowGroup, SwitchRow, Text, Thumbnail} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/usePlaylistPicker';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useRecord, useRecordGetter} from 'app/store';
import {SPACING} from 'app/theme';
import {getActiveContent} from 'core/screens/screenContent';
import {useActiveContent} from '../useActiveContent';

function OverrideRow({screen, media, onChange}) {
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const nowMs = useNow();
    const {expiresAt} = screen.contentOverride;

    return (
        <ListRow
            strong
            overline={
                expiresAt ? t('screens.override.until', {time: formatTimestamp(expiresAt, nowMs)}) : t('screens.override.untilStopped')
            }
            label={media.name}
            numberOfLines={1}
            leading={<Thumbnail uri={media.thumbnailUrl} size="small" />}
            testID="content-override">
            <Button
                isWrite
                variant="link"
                icon={faArrowRotateLeft}
                label={listScreenPlaylistIds(screen).length > 0 ? t('screens.override.back') : t('screens.override.stop')}
                onPress={() => onChange({contentOverride: null}, t('screens.override.ended', {name: media.name}))}
                testID="back-to-playlist"
                style={styles.overrideButton}
            />
        </ListRow>
    );
}

function PlaylistRow({screen, activeContent, badge, onChange}) {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const pickPlaylist = usePlaylistPicker();
    const playlist = useRecord('playlists', screen.playlistId);
    const emptyLabel = screen.playlistId ? t('common.loading') : t('screens.content.noPlaylist');
    const scheduleText = useScheduleText(playlist?.schedule);
    const inactiveNote = {
        playlist: activeContent.playlist?.id !== screen.playlistId && t('screens.playlist.otherPlaying', {name: activeContent.name}),
        idle: playlist && t('screens.playlist.notPlaying'),
    }[activeContent.type];

    function describeChoice(playlistId) {
        if (playlistId === null) {
            return t('screens.playlist.removed');
        }

        const name = getRecord('playlists', playlistId)?.name;
        const nextContent = getActiveContent({...screen, playlistId, contentOverride: null}, getRecord, Date.now());
        const startsNow = screen.status === 'online' && nextContent.playlist?.id === playlistId;

        return startsNow ? t('screens.playlist.nowPlaying', {name}) : t('screens.playlist.changed', {name});
    }

    async function changePlaylist() {
        const playlistId = await pickPlaylist({selectedValue: screen.playlistId, allowsNone: true});
        const isChanged = playlistId !== screen.playlistId || activeContent.type === 'override';

        // An unchanged playlistId is sent too, so that the server refuses an earlier request that timed out.
        if (playlistId !== undefined) {
            onChange({playlistId}, isChanged ? describeChoice(playlistId) : undefined);
        }
    }

    return (
        <ListRow
            strong
            isWrite
            overline={screen.additionalPlaylistIds.length > 0 ? t('screens.playlist.main') : t('screens.fields.playlist')}
            label={playlist?.name ?? emptyLabel}
            description={playlist?.schedule && scheduleText}
            numberOfLines={2}
            leading={<PlaylistThumbnail playlist={playlist} size="small" />}
            trailing={badge}
            chevron="down"
            onPress={changePlaylist}
            testID="screen-playlist">
            {inactiveNote && (
                <Text variant="caption" numberOfLines={2}>
                    {inactiveNote}
                </Text>
            )}
        </ListRow>
    );
}

/**
 * The content override, the playlist and the sound, each of which changes the screen at once.
 *
 * @param {{screen: object, badges: {content?: object, sound?: object}, onChange: (changes: object, message?: string) => Promise}} props
 */
export function PlaybackControls({screen, badges, onChange}) {
    const {t} = useTranslation();
    const activeContent = useActiveContent(screen);

    return (
        <>
            <RowGroup>
                {activeContent.media && <OverrideRow screen={screen} media={activeContent.media} onChange={onChange} />}
                <PlaylistRow screen={screen} activeContent={activeContent} badge={badges.content} onChange={onChange} />
                <SwitchRow
                    isWrite
                    label={t('screens.fields.sound')}
                    checked={screen.soundEnabled}
                    onChange={(soundEnabled) => onChange({soundEnabled})}
                    trailing={badges.sound}
                    testID="screen-sound"
                />
            </RowGroup>
            {screen.soundEnabled && screen.soundBlocked && (
                <Notice
                    tone="warning"
                    icon={faVolumeXmark}
                    title={t('screens.sound.blockedTitle')}
                    message={t('screens.sound.blockedMessage')}
                    testID="sound-blocked"
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({overrideButton: {alignSelf: 'flex-start', margin: -SPACING.sm}});
