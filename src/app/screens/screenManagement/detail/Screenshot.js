import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {computeViewportSize, parseResolution} from '@vitrina/contract';
import {useEffect, useState} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {FullScreenOverlay, Icon, Picture, Stack, Text, Touchable} from 'app/components';
import {useNow, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useClosedText} from 'app/screens/schedule/useClosedText';
import {useRecord} from 'app/store';
import {getLivePlayback} from 'core/screens/playback';
import {BEZEL_WIDTH, TvFrame} from '../TvFrame';
import {useActiveContent} from '../useActiveContent';

// On a phone, this share of the window's height leaves the Settings button on view without scrolling.
const MAX_HEIGHT_RATIO = 0.32;

function ScreenshotPicture(pictureProps) {
    return <Picture {...pictureProps} fallback={<Icon icon={faTv} size={32} color="controlBorder" />} />;
}

function ClosedLabel({screen}) {
    const formatClosed = useClosedText();

    return (
        <Stack gap="sm" align="center" testID="screen-closed">
            <Icon icon={faMoon} size={22} color="onMedia" />
            <Text variant="bodyStrong" color="onMedia" align="center">
                {formatClosed(screen, useNow())}
            </Text>
        </Stack>
    );
}

function FullScreenScreenshot({screenId}) {
    const screen = useRecord('screens', screenId);

    return (
        <FullScreenOverlay title={screen?.name}>
            <View style={styles.picture}>
                <ScreenshotPicture uri={screen?.screenshotUrl} placeholderUri={screen?.screenshotThumbnailUrl} />
            </View>
        </FullScreenOverlay>
    );
}

/** Returns the screenshot's own aspect ratio, which differs from the screen's until a new rotation has been applied and captured. */
function useScreenshotAspectRatio({screenshotThumbnailUrl, resolution, rotation}) {
    const [imageSize, setImageSize] = useState(null);

    useEffect(() => {
        let isCurrent = true;

        if (screenshotThumbnailUrl) {
            Image.getSize(
                screenshotThumbnailUrl,
                (width, height) => isCurrent && setImageSize({width, height}),
                () => isCurrent && setImageSize(null),
            );
        }

        return () => {
            isCurrent = false;
        };
    }, [screenshotThumbnailUrl]);

    const {width, height} = imageSize ?? computeViewportSize(parseResolution(resolution), rotation);

    return width / height;
}

/** The latest screenshot in a TV's frame. A press opens it full screen. */
export function Screenshot({screen}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const aspectRatio = useScreenshotAspectRatio(screen);
    const isClosed = useActiveContent(screen).type === 'closed' && getLivePlayback(screen)?.state === 'closed';
    const maxWidth = useWindowDimensions().height * MAX_HEIGHT_RATIO * aspectRatio + 2 * BEZEL_WIDTH;

    return (
        <Touchable
            aria-label={isClosed ? undefined : t('screens.screenshot.open')}
            disabled={!screen.screenshotUrl}
            onPress={() => showOverlay(FullScreenScreenshot, {screenId: screen.id})}
            testID="screenshot"
            style={[styles.button, {maxWidth}]}>
            <TvFrame panelStyle={[styles.panel, {aspectRatio}]}>
                <View style={[styles.picture, screen.status === 'offline' && styles.dimmed]}>
                    {isClosed ? (
                        <ClosedLabel screen={screen} />
                    ) : (
                        <ScreenshotPicture uri={screen.screenshotUrl} placeholderUri={screen.screenshotThumbnailUrl} />
                    )}
                </View>
            </TvFrame>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: '100%', alignSelf: 'center'},
    panel: {width: '100%'},
    picture: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
    dimmed: {opacity: 0.55, filter: 'grayscale(1)'},
});
