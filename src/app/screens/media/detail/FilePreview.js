import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {clampValue, getMediaType} from '@vitrina/contract';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FullScreenOverlay, Icon, IconButton, IsPageFocusedContext, Picture, Row, Thumbnail, Touchable} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {createUseStyles, RADII, SPACING} from 'app/theme';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;

function VideoPlayer({media, onFailure, ...videoProps}) {
    const {t} = useTranslation();
    const {Video} = useAdapters().views;
    const {showToast} = useOverlays();

    function handleError() {
        showToast({message: t('mediaDetail.detail.playbackFailed'), isError: true});
        onFailure();
    }

    return <Video controls {...videoProps} uri={media.url} onError={handleError} style={StyleSheet.absoluteFill} testID="media-video" />;
}

function FullScreenPreview({media, onClose}) {
    return (
        <FullScreenOverlay title={media.name}>
            {getMediaType(media).hasOwnDuration ? (
                <VideoPlayer media={media} onFailure={onClose} />
            ) : (
                <Picture uri={media.url} placeholderUri={media.thumbnailUrl} />
            )}
        </FullScreenOverlay>
    );
}

/** An image, or a video that loads when it is played. The thumbnail shows first. `controls` and `children` go below a ready file. */
export function FilePreview({media, placeholder, controls, children}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const {showOverlay} = useOverlays();
    const isFocused = useContext(IsPageFocusedContext);
    const [playingUrl, setPlayingUrl] = useState(null);
    const stopPlayback = () => setPlayingUrl(null);

    if (playingUrl && !isFocused) {
        stopPlayback();
    }

    if (media.status !== 'ready') {
        return placeholder;
    }

    function openFullScreen() {
        stopPlayback();

        return showOverlay(FullScreenPreview, {media});
    }

    const isVideo = getMediaType(media).hasOwnDuration;
    const aspectRatio = clampValue(media.width / media.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

    return (
        <View style={styles.container}>
            <Thumbnail
                size="fill"
                uri={isVideo ? media.thumbnailUrl : media.url}
                placeholderUri={media.thumbnailUrl}
                style={[styles.frame, styles.panel, {aspectRatio}]}
                testID="media-preview">
                {playingUrl === media.url ? (
                    <VideoPlayer media={media} onEnd={stopPlayback} onFailure={stopPlayback} />
                ) : (
                    <Touchable
                        aria-label={isVideo ? t('mediaDetail.detail.play') : t('mediaDetail.detail.preview', {name: media.name})}
                        onPress={isVideo ? () => setPlayingUrl(media.url) : openFullScreen}
                        style={[StyleSheet.absoluteFill, styles.centered, styles.frame, styles.outline]}
                        testID="media-preview-button">
                        {isVideo && (
                            <View style={[styles.centered, styles.playButton]}>
                                <Icon icon={faPlay} size={22} color="onMedia" />
                            </View>
                        )}
                    </Touchable>
                )}
            </Thumbnail>
            {controls}
            <Row justify="space-between">
                {children}
                <IconButton
                    icon={faExpand}
                    size={18}
                    label={t('mediaDetail.detail.fullScreen')}
                    onPress={openFullScreen}
                    style={styles.fullScreenButton}
                    testID="media-full-screen"
                />
            </Row>
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    container: {marginBottom: -SPACING.md},
    frame: {borderRadius: RADII.card},
    // The player's background, so that a transparent image looks as it will on a screen.
    panel: {backgroundColor: colors.panel},
    // Covers the sliver of panel that rounding leaves beside the image.
    outline: {borderWidth: 1, borderColor: colors.border},
    centered: {alignItems: 'center', justifyContent: 'center'},
    playButton: {width: 64, height: 64, paddingLeft: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.mediaScrim},
    fullScreenButton: {alignItems: 'flex-end'},
}));
