import {faBackwardStep} from '@fortawesome/free-solid-svg-icons/faBackwardStep';
import {faForwardStep} from '@fortawesome/free-solid-svg-icons/faForwardStep';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {getMediaType, isScheduleActive, resolveLinkedFile} from '@vitrina/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {cancelAnimation, Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {FullScreenOverlay, IconButton, Picture, Row, Stack, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordsById} from 'app/store';
import {createUseStyles, SIZES, SPACING} from 'app/theme';
import {resolveDuration} from 'core/playlists/draftItems';

/** Calls `onEnd` after `durationSec` of unpaused time. */
function ItemProgress({durationSec, isPaused, onEnd}) {
    const styles = useStyles();
    const progress = useSharedValue(0);
    const fillWidth = useAnimatedStyle(() => ({width: `${progress.get() * 100}%`}));
    const remainingMsRef = useRef(durationSec * 1000);
    const handleEnd = useEffectEvent(onEnd);

    useEffect(() => {
        if (isPaused) {
            return undefined;
        }

        const startMs = Date.now();
        const endTimer = setTimeout(() => handleEnd(), remainingMsRef.current);

        progress.set(withTiming(1, {duration: remainingMsRef.current, easing: Easing.linear, reduceMotion: ReduceMotion.Never}));

        return () => {
            clearTimeout(endTimer);
            cancelAnimation(progress);
            remainingMsRef.current -= Date.now() - startMs;
        };
    }, [isPaused, progress]);

    return (
        <View style={styles.track}>
            <Animated.View style={[styles.trackFill, fillWidth]} />
        </View>
    );
}

function PreviewMessage({text}) {
    return (
        <Stack fill justify="center" style={useStyles().controls}>
            <Text color="onMedia" align="center">
                {text}
            </Text>
        </Stack>
    );
}

/** A web page is shown as the server's snapshot, because a web view would lay it out for a phone. */
function PreviewMedia({media, isPaused}) {
    const {t} = useTranslation();
    const {Video} = useAdapters().views;
    const [hasVideoFailed, setHasVideoFailed] = useState(false);
    const fallback = <PreviewMessage text={t('playlists.preview.loadFailed')} />;

    if (!getMediaType(media).hasOwnDuration) {
        return (
            <Picture
                uri={getMediaType(media).hasSnapshots ? media.snapshotUrls?.landscape : media.url}
                placeholderUri={media.thumbnailUrl}
                fallback={fallback}
            />
        );
    }

    return hasVideoFailed ? (
        fallback
    ) : (
        <Video
            muted
            uri={media.url}
            paused={isPaused}
            onError={() => setHasVideoFailed(true)}
            style={StyleSheet.absoluteFill}
            testID="preview-video"
        />
    );
}

function PreviewPlayback({entries}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    // Only increases, so that every play has a new key and starts from its beginning.
    const [playIndex, setPlayIndex] = useState(0);
    const [isPaused, setIsPaused] = useState(false);
    const getEntry = (index) => entries[index % entries.length];
    const entry = getEntry(playIndex);
    const position = t('playlists.item.position', {position: entries.indexOf(entry) + 1, total: entries.length});

    return (
        <>
            <View style={styles.viewport}>
                {/* The next item is mounted hidden, so that it has loaded when it starts. */}
                {[playIndex, playIndex + 1].map((index) => (
                    <View
                        key={index}
                        aria-hidden={index !== playIndex}
                        style={[StyleSheet.absoluteFill, index !== playIndex && styles.hidden]}>
                        <PreviewMedia media={getEntry(index).media} isPaused={isPaused || index !== playIndex} />
                    </View>
                ))}
            </View>
            <Stack style={styles.controls}>
                <ItemProgress
                    key={playIndex}
                    durationSec={entry.durationSec}
                    isPaused={isPaused}
                    onEnd={() => setPlayIndex(playIndex + 1)}
                />
                <Row wrap gap="xs" justify="space-between">
                    <Text variant="bodyStrong" color="onMedia" numberOfLines={1} testID="preview-item-name">
                        {entry.media.name}
                    </Text>
                    <Text variant="caption" color="onMedia">{`${position} · ${formatDuration(Math.round(entry.durationSec))}`}</Text>
                </Row>
                <Row gap="xxl" justify="center">
                    <IconButton
                        icon={faBackwardStep}
                        color="onMedia"
                        label={t('playlists.preview.previous')}
                        onPress={() => setPlayIndex(playIndex + Math.max(entries.length - 1, 1))}
                        testID="preview-previous"
                    />
                    <IconButton
                        icon={isPaused ? faPlay : faPause}
                        size={28}
                        color="onMedia"
                        label={isPaused ? t('playlists.preview.play') : t('playlists.preview.pause')}
                        onPress={() => setIsPaused(!isPaused)}
                        testID="preview-toggle"
                    />
                    <IconButton
                        icon={faForwardStep}
                        color="onMedia"
                        label={t('playlists.preview.next')}
                        onPress={() => setPlayIndex(playIndex + 1)}
                        testID="preview-next"
                    />
                </Row>
            </Stack>
        </>
    );
}

/** A document has one entry for each page. */
function listEntries(media, durationSec) {
    const urls = media.pageUrls ?? [media.url];

    return urls.map((url, index) => ({
        media: {...media, url, thumbnailUrl: index === 0 ? media.thumbnailUrl : null},
        durationSec: durationSec / urls.length,
    }));
}

/** Plays DraftItems in a loop. Like the player, it skips those that are out of schedule or whose media is not ready. */
export function PlaylistPreview({title, items}) {
    const {t} = useTranslation();
    const mediaById = new Map(
        useRecordsById(
            'media',
            items.map(({mediaId}) => mediaId),
        ).map((media) => [media.id, media]),
    );
    const nowMs = useNow();
    const timeZone = useAdapters().deviceInfo.getTimeZone();
    const dueItems = items.filter(({schedule}) => isScheduleActive(schedule, nowMs, timeZone));
    const emptyText = dueItems.length === 0 && items.length > 0 ? t('schedule.item.noneDue') : t('playlists.preview.empty');
    const entries = dueItems.flatMap(({mediaId, durationSec}) => {
        const media = mediaById.get(mediaId);

        return media?.status === 'ready' ? listEntries(resolveLinkedFile(media), resolveDuration(durationSec, media)) : [];
    });

    return (
        <FullScreenOverlay title={title || t('playlists.preview.title')} testID="playlist-preview-overlay">
            {entries.length > 0 ? <PreviewPlayback entries={entries} /> : <PreviewMessage text={emptyText} />}
        </FullScreenOverlay>
    );
}

const useStyles = createUseStyles((colors) => ({
    viewport: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
    // Android draws video on a SurfaceView, which ignores opacity, so the hidden item is also moved out of the viewport.
    hidden: {opacity: 0, left: '100%', right: '-100%'},
    controls: {width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center', padding: SPACING.lg},
    track: {borderRadius: 2, backgroundColor: colors.bezel, overflow: 'hidden'},
    trackFill: {height: 3, backgroundColor: colors.onMedia},
}));
