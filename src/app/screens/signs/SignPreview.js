import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button, Picture, Row, Stack, Text} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useConnection} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {BEZEL_WIDTH, TvFrame} from '../screenManagement/TvFrame';

const MIN_STRIP_ASPECT_RATIO = 3;

/** Returns the common height at which `panels` fit side by side in `width`. */
function computePanelHeight(panels, width) {
    const frameWidth = panels.length * (2 * BEZEL_WIDTH + SPACING.sm) - SPACING.sm;

    return Math.max(width - frameWidth, 0) / panels.reduce((sum, {aspectRatio}) => sum + aspectRatio, 0);
}

/** A TV for each of `aspectRatios`, with strips on a row of their own. `preview` is the result of useSignPreview. */
export function SignPreview({preview, aspectRatios, palette, maxPanelHeight}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {status} = useConnection();
    const [width, viewProps] = useMeasuredWidth();
    const panels = aspectRatios.map((aspectRatio, index) => ({aspectRatio, index}));
    const rows = [false, true]
        .map((isStrip) => panels.filter(({aspectRatio}) => aspectRatio >= MIN_STRIP_ASPECT_RATIO === isStrip))
        .filter((row) => row.length > 0)
        .map((row) => ({row, height: Math.min(computePanelHeight(row, width), maxPanelHeight)}));

    return (
        <Stack gap="sm" style={styles.backdrop} testID="sign-preview">
            <View
                {...viewProps}
                role="img"
                aria-label={t('signs.preview.label')}
                style={[styles.rows, preview.isOutdated && styles.outdated]}>
                {rows.map(({row, height}) => (
                    <Row key={row[0].index} gap="sm" justify="center">
                        {row.map(({aspectRatio, index}) => (
                            <TvFrame
                                key={index}
                                panelStyle={{width: height * aspectRatio, height, backgroundColor: palette?.background}}
                                testID={`sign-preview-${index}`}>
                                <Picture uri={preview.pictureUrls[index]} resizeMode="cover" />
                                {!preview.pictureUrls[index] && !preview.isOutdated && (
                                    <ActivityIndicator
                                        aria-hidden
                                        color={palette?.text}
                                        style={StyleSheet.absoluteFill}
                                        testID="sign-preview-loading"
                                    />
                                )}
                            </TvFrame>
                        ))}
                    </Row>
                ))}
            </View>
            {preview.error && (
                <Row wrap gap="none" justify="center" testID="sign-preview-error">
                    <Text variant="caption" color="textSecondary" align="center">
                        {status === 'offline' ? t('signs.preview.offline') : t('signs.preview.failed')}
                    </Text>
                    {status !== 'offline' && (
                        <Button small variant="link" label={t('common.retry')} onPress={preview.retryPreview} testID="sign-preview-retry" />
                    )}
                </Row>
            )}
        </Stack>
    );
}

const useStyles = createUseStyles((colors) => ({
    backdrop: {padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surfaceInset},
    rows: {gap: SPACING.sm},
    outdated: {opacity: 0.45},
}));
