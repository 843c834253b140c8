import {StyleSheet, View} from 'react-native';
import {Row, Status, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {getDownloadProgress, getLivePlayback} from 'core/screens/playback';
import {describeStatus} from '../screenText';
import {ScreenshotCaption} from './ScreenshotCaption';

const NAMED_STATES = ['playing', 'idle', 'closed'];

function describeFiles(t, playback) {
    const {state, storedFileCount, fileCount} = playback;

    if (state === 'downloading') {
        return t('screens.playback.downloading', getDownloadProgress(playback));
    }

    const textKey = storedFileCount < fileCount ? 'screens.playback.someStored' : 'screens.playback.allStored';

    return fileCount > 0 && state !== 'failing' && t(textKey, {value: storedFileCount, count: fileCount});
}

/** The status and the screenshot's time, and below them the TV's files and `badge`. */
export function StatusSummary({screen, applyState, badge}) {
    const {t} = useTranslation();
    const playback = getLivePlayback(screen);
    const stateText = NAMED_STATES.includes(playback?.state) && t(`screens.playback.states.${playback.state}`);
    const filesText = playback && describeFiles(t, playback);

    return (
        <View style={styles.summary}>
            <Row wrap style={styles.statusLine}>
                <Status variant="bodyStrong" {...describeStatus(t, screen, applyState, stateText)} testID="screen-status" />
                {!filesText && badge}
                <ScreenshotCaption screen={screen} />
            </Row>
            {filesText && (
                <Row wrap gap="xs" justify="space-between">
                    <Text variant="caption" color="textSecondary" testID="screen-files">
                        {filesText}
                    </Text>
                    {badge}
                </Row>
            )}
        </View>
    );
}

const styles = StyleSheet.create({summary: {marginVertical: 2, gap: 2}, statusLine: {rowGap: 2}});
