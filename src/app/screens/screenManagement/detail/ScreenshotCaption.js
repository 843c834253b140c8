import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, Row, Text} from 'app/components';
import {useNow, useOverlays, useWriteAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {SPACING} from 'app/theme';
import {REPORT_TIMEOUT_MS} from 'core/screens/applyState';
import {useCurrentScreenshot} from './useCurrentScreenshot';

/** Returns `[refreshScreenshot, isRefreshing]`. A refresh lasts until a new screenshot arrives or the player times out. */
function useScreenshotRefresh({id, screenshotAt}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {requestScreenshot} = useActions();
    const [request, setRequest] = useState(null);
    const isAwaitingScreenshot = request !== null && request.screenshotAt === screenshotAt;

    const [refreshScreenshot, isSending] = useWriteAction(async () => {
        await requestScreenshot(id);
        setRequest({screenshotAt});
    });

    useEffect(() => {
        if (!isAwaitingScreenshot) {
            return undefined;
        }

        const timeoutTimer = setTimeout(() => {
            setRequest(null);
            showToast({message: t('screens.screenshot.timedOut'), isError: true});
        }, REPORT_TIMEOUT_MS);

        return () => clearTimeout(timeoutTimer);
    }, [isAwaitingScreenshot, showToast, t]);

    return [refreshScreenshot, isSending || isAwaitingScreenshot];
}

/** The screenshot's time and its refresh button. */
export function ScreenshotCaption({screen}) {
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const nowMs = useNow();
    const [refreshScreenshot, isRefreshing] = useScreenshotRefresh(screen);

    useCurrentScreenshot(screen);

    return (
        <Row fill gap="none" justify="flex-end" style={styles.caption}>
            <Text variant="caption" color="textSecondary" align="right" testID="screenshot-time">
                {screen.screenshotAt
                    ? t('screens.screenshot.time', {time: formatTimestamp(screen.screenshotAt, nowMs)})
                    : t('screens.screenshot.none')}
            </Text>
            <IconButton
                isWrite
                icon={faArrowsRotate}
                size={16}
                label={t('screens.screenshot.refresh')}
                onPress={refreshScreenshot}
                busy={isRefreshing}
                disabled={screen.status !== 'online'}
                testID="screenshot-refresh"
                style={styles.button}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    caption: {minWidth: 112},
    // The touch target extends past the line of text, so that a status that wraps keeps an even line spacing.
    button: {marginLeft: -SPACING.xs, marginRight: -SPACING.md, marginVertical: -SPACING.md},
});
