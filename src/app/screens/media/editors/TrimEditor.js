import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {computeTrimDurationSec, getUneditedFile} from '@vitrina/contract';
import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, RowGroup, Stack, SwitchRow, Text, Touchable} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions, useConnection, useRecord} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {moveTrimEdge, TRIM_EDGES} from 'core/media/trimRange';
import {StepperRow} from './StepperRow';
import {TrimStrip} from './TrimStrip';

const STEP_SEC = 0.5;
const STRIP_POLL_INTERVAL_MS = 5_000;
const PREVIEW_HEIGHT_RATIO = 0.24;

/** Returns `formatPosition(positionSec)`, such as "1 min 4.5 s". */
function usePositionFormatter() {
    const {t} = useTranslation();
    const {formatDuration, formatNumber} = useFormatters();

    return (positionSec) => {
        const tenthCount = Math.round(positionSec * 10);
        const seconds = t('common.units.seconds', {value: formatNumber((tenthCount % 600) / 10)});

        return tenthCount < 600 ? seconds : `${formatDuration(Math.floor(tenthCount / 600) * 60)} ${seconds}`;
    };
}

/** Returns the item's `frameStripUrl`, and asks the server for it when there is none. Trimming also works without. */
function useFrameStripUrl(mediaId) {
    const {requestFrameStrip} = useActions();
    const {isOnline} = useConnection();
    const stripUrl = useRecord('media', mediaId)?.frameStripUrl;

    useEffect(() => {
        if (stripUrl || !isOnline) {
            return undefined;
        }

        // The next request retries a failed one, and delivers the URL when no event does.
        const requestStrip = () => requestFrameStrip(mediaId).catch(() => {});
        const timer = setInterval(requestStrip, STRIP_POLL_INTERVAL_MS);

        requestStrip();

        return () => clearInterval(timer);
    }, [isOnline, mediaId, requestFrameStrip, stripUrl]);

    return stripUrl;
}

/** Plays `trim` once. `playheadSec` is null until the player reports a position within it, because a seek takes time. */
function useTrimPlayback(trim) {
    const [playback, setPlayback] = useState({isPlaying: false, playheadSec: null, seekTarget: null});
    const {isPlaying, playheadSec, seekTarget} = playback;
    const showPosition = (positionSec, plays = false) => setPlayback({isPlaying: plays, playheadSec: null, seekTarget: {positionSec}});

    function handleProgress({currentTime}) {
        if (isPlaying && currentTime < trim.endSec) {
            setPlayback((state) => (state.isPlaying ? {...state, playheadSec: currentTime} : state));
        } else if (playheadSec !== null) {
            showPosition(trim.startSec);
        }
    }

    const showStart = () => showPosition(trim.startSec);

    return {
        isPlaying,
        playheadSec,
        showPosition,
        togglePlayback: () => showPosition(trim.startSec, !isPlaying),
        videoProps: {
            paused: !isPlaying,
            seekTarget,
            onLoad: () => showPosition(trim.startSec, isPlaying),
            onProgress: handleProgress,
            onEnd: showStart,
        },
    };
}

function TrimPreview({uri, isMuted, playback: {isPlaying, togglePlayback, videoProps}}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const {Video} = useAdapters().views;
    const [hasFailed, setHasFailed] = useState(false);
    const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;

    return (
        <View style={[styles.preview, {height}]}>
            {hasFailed ? (
                <Text variant="caption" color="onMedia" align="center" style={styles.failure}>
                    {t('mediaDetail.detail.playbackFailed')}
                </Text>
            ) : (
                <>
                    <Video
                        {...videoProps}
                        uri={uri}
                        muted={isMuted || !isPlaying}
                        onError={() => setHasFailed(true)}
                        style={StyleSheet.absoluteFill}
                        testID="trim-video"
                    />
                    <Touchable
                        aria-label={isPlaying ? t('mediaEditing.trim.stop') : t('mediaEditing.trim.play')}
                        onPress={togglePlayback}
                        style={[StyleSheet.absoluteFill, styles.playTarget]}
                        testID="trim-play">
                        <View style={styles.playButton}>
                            <Icon icon={isPlaying ? faPause : faPlay} size={16} color="onMedia" />
                        </View>
                    </Touchable>
                </>
            )}
        </View>
    );
}

/** @param {import('./EditSheet').EditorProps} props */
export function TrimEditor({media, edits, onChange}) {
    const {t} = useTranslation();
    const formatPosition = usePositionFormatter();
    const stripUrl = useFrameStripUrl(media.id);
    const file = getUneditedFile(media);
    const trim = edits.trim ?? {startSec: 0, endSec: file.durationSec};
    const playback = useTrimPlayback(trim);

    function moveEdge(edge, positionSec) {
        const nextTrim = moveTrimEdge(trim, edge, positionSec, file.durationSec);

        onChange({trim: nextTrim});
        playback.showPosition(nextTrim[edge]);
    }

    function getStep(edge, direction) {
        const positionSec = trim[edge] + direction * STEP_SEC;

        return moveTrimEdge(trim, edge, positionSec, file.durationSec)[edge] !== trim[edge] && (() => moveEdge(edge, positionSec));
    }

    return (
        <>
            <Stack gap="sm">
                <TrimPreview uri={file.url} isMuted={edits.isMuted} playback={playback} />
                <TrimStrip
                    file={file}
                    stripUrl={stripUrl}
                    trim={trim}
                    playheadSec={playback.playheadSec}
                    formatPosition={formatPosition}
                    onMoveEdge={moveEdge}
                />
                <Text variant="caption" color="textSecondary" align="center" testID="trim-length">
                    {t('mediaEditing.trim.length', {
                        length: formatPosition(computeTrimDurationSec(trim)),
                        total: formatPosition(file.durationSec),
                    })}
                </Text>
            </Stack>
            <RowGroup>
                {TRIM_EDGES.map((edge) => (
                    <StepperRow
                        key={edge}
                        label={t(`mediaEditing.trim.${edge}`)}
                        value={formatPosition(trim[edge])}
                        getStep={(direction) => getStep(edge, direction)}
                        testID={`trim-${edge}`}
                    />
                ))}
                <SwitchRow
                    label={t('mediaEditing.trim.mute')}
                    checked={edits.isMuted}
                    onChange={(isMuted) => onChange({isMuted})}
                    testID="trim-mute"
                />
            </RowGroup>
        </>
    );
}

const useStyles = createUseStyles((colors) => ({
    preview: {justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.panel},
    failure: {padding: SPACING.lg},
    playTarget: {justifyContent: 'flex-end', padding: SPACING.sm},
    playButton: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        backgroundColor: colors.mediaScrim,
    },
}));
