import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {getZonedTime, isDarkWhenClosed, isOverrideActive, listOverrideMediaIds, listScreenPlaylistIds} from '@vitrina/contract';
import {StyleSheet} from 'react-native';
import {Button, ListRow, Notice, RowGroup, SwitchRow, Thumbnail} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useLocalTimeText} from 'app/screens/schedule/useLocalTimeText';
import {useRecord, useRecordsById} from 'app/store';
import {SPACING} from 'app/theme';
import {listInheritedPlaylistIds} from 'core/groups/groupPlaylists';
import {getApplyState} from 'core/screens/applyState';
import {formatContentName} from '../screenText';
import {useActiveContent} from '../useActiveContent';
import {GroupPlaylistRow} from './GroupPlaylistRow';
import {MainPlaylistRow} from './MainPlaylistRow';
import {useForecast} from './PlaylistTiming';
import {AddScheduledPlaylistRow, ScheduledPlaylistRow} from './ScheduledPlaylistRows';

/** `content` is what the screen plays while it is open. */
function OverrideRow({screen, content, forecast: [current], onChange}) {
    const {t} = useTranslation();
    const {formatEnd} = useLocalTimeText();
    const firstMedia = useRecord('media', content.mediaIds[0]);
    const name = formatContentName(t, content) ?? t('common.loading');
    const {expiresAt, showWhenClosed} = screen.contentOverride;
    const until = expiresAt && formatEnd(getZonedTime(Date.parse(expiresAt), screen.timeZone), current.startsAt.date);
    const returnsToPlaylist = listScreenPlaylistIds(screen).length > 0 && !content.basePlaylist;
    const notes = [
        current.content.type === 'closed' && t('screenContent.override.paused'),
        showWhenClosed && isDarkWhenClosed(screen) && t('uploads.show.whenClosed'),
        content.basePlaylist && t('screenContent.override.appended', {name: content.basePlaylist.name}),
    ];

    return (
        <ListRow
            strong
            overline={until ? t('screenContent.override.until', {until}) : t('screenContent.override.untilStopped')}
            label={name}
            description={notes.filter(Boolean).join(' · ')}
            numberOfLines={2}
            leading={<Thumbnail uri={firstMedia?.thumbnailUrl} size="small" />}
            testID="content-override">
            <Button
                isWrite
                variant="link"
                icon={faArrowRotateLeft}
                label={returnsToPlaylist ? t('screenContent.override.back') : t('screenContent.override.stop')}
                onPress={() => onChange({contentOverride: null}, t('screenContent.override.ended', {name}))}
                testID="back-to-playlist"
                style={styles.overrideButton}
            />
        </ListRow>
    );
}

/** An override that is set but has nothing to play yet. */
function UnplayableOverrideNotice({contentOverride, onChange}) {
    const {t} = useTranslation();
    const media = useRecord('media', listOverrideMediaIds(contentOverride)[0]);
    const playlist = useRecord('playlists', contentOverride.playlistId);
    const name = (media ?? playlist)?.name;
    const messageKey = media && media.status !== 'failed' ? 'screenContent.override.processing' : 'screenContent.override.unplayable';
    const action = {
        label: t('screenContent.override.stop'),
        onPress: () => onChange({contentOverride: null}, t('screenContent.override.ended', {name})),
        isWrite: true,
        testID: 'stop-override',
    };

    return name && <Notice tone="warning" message={t(messageKey, {name})} action={action} testID="unplayable-override" />;
}

/**
 * The content override, the playlists and the sound, each of which changes the screen at once.
 *
 * @param {object} props
 * @param {{content?: object, sound?: object}} props.badges
 * @param {(changes: object, report?: string | Function) => Promise} props.onChange As `saveChanges` of `useScreenUpdates`.
 */
export function PlaybackControls({screen, applyState, badges, onChange, onEditPlaylist}) {
    const {t} = useTranslation();
    const forecast = useForecast(screen);
    const scheduledPlaylists = useRecordsById('playlists', screen.additionalPlaylistIds).filter(({id}) => id !== screen.playlistId);
    const groupPlaylists = useRecordsById('playlists', listInheritedPlaylistIds(screen));
    const isConfirmed = applyState !== 'applying' && getApplyState(screen) === 'applied' && screen.isConnected;
    const openContent = useActiveContent({...screen, closedBehavior: 'play'});
    const isOverridden = openContent.type === 'override';
    const hasUnplayableOverride = isOverrideActive(screen.contentOverride, useNow()) && !isOverridden;
    const rowProps = {timingProps: {forecast, isConfirmed}, onChange};

    return (
        <>
            <RowGroup>
                {isOverridden && <OverrideRow screen={screen} content={openContent} forecast={forecast} onChange={onChange} />}
                <MainPlaylistRow {...rowProps} screen={screen} applyState={applyState} badge={badges.content} />
                {scheduledPlaylists.map((playlist) => (
                    <ScheduledPlaylistRow
                        key={playlist.id}
                        {...rowProps}
                        screen={screen}
                        playlist={playlist}
                        onEditPlaylist={onEditPlaylist}
                    />
                ))}
                {groupPlaylists.map((playlist) => (
                    <GroupPlaylistRow key={playlist.id} {...rowProps} screen={screen} playlist={playlist} onEditPlaylist={onEditPlaylist} />
                ))}
                <AddScheduledPlaylistRow screen={screen} onChange={onChange} />
                <SwitchRow
                    isWrite
                    label={t('screenSettings.fields.sound')}
                    checked={screen.soundEnabled}
                    onChange={(soundEnabled) => onChange({soundEnabled})}
                    trailing={badges.sound}
                    permission="screens.updateSettings"
                    testID="screen-sound"
                />
            </RowGroup>
            {hasUnplayableOverride && <UnplayableOverrideNotice contentOverride={screen.contentOverride} onChange={onChange} />}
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
