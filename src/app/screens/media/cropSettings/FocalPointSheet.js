import {clampValue, SNAPSHOT_SIZES} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Row, Sheet, Stack, Text} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {PreviewPicture, ViewportPreview} from 'app/screens/screenManagement/settings/PreviewPicture';
import {createUseStyles, RADII} from 'app/theme';
import {createPreview, fitSize} from 'core/screens/previewGeometry';

const MARKER_SIZE = 32;
const PICTURE_HEIGHT_RATIO = 0.36;
const RESULT_BOUNDS = {width: 160, height: 90};
// The actions that a screen reader offers in place of a tap.
const EDGE_POINTS = {top: {x: 0.5, y: 0}, bottom: {x: 0.5, y: 1}, left: {x: 0, y: 0.5}, right: {x: 1, y: 0.5}};
const DEFAULT_PANELS = Object.values(SNAPSHOT_SIZES).map((panelSize) => ({panelSize, rotation: 0}));

const convertToFraction = (position, length) => Math.round(clampValue(position / length, 0, 1) * 1_000) / 1_000;

/**
 * @param {object} props
 * @param {object[]} [props.panels] The PanelSettings on which the result shows. By default a landscape and a portrait TV.
 * @param {(focalPoint: ?object) => Promise<boolean>} props.onSave The sheet stays open when it resolves to false.
 */
export function FocalPointSheet({media, panels = DEFAULT_PANELS, onSave, onClose}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const [focalPoint, setFocalPoint] = useState(media.focalPoint);
    const [width, measurementProps] = useMeasuredWidth();
    const previews = panels.map((panel) => createPreview({...media, focalPoint}, {...panel, resizeMode: 'fill'}));
    const size = fitSize(previews[0].layout.contentSize, {width, height: useWindowDimensions().height * PICTURE_HEIGHT_RATIO});
    const {x, y} = focalPoint ?? {x: 0.5, y: 0.5};
    const isDirty = focalPoint !== media.focalPoint;

    function handleRelease({nativeEvent: {locationX, locationY}}) {
        setFocalPoint({x: convertToFraction(locationX, size.width), y: convertToFraction(locationY, size.height)});
    }

    async function savePoint() {
        if (!isDirty || (await onSave(focalPoint))) {
            onClose();
        }
    }

    const footer = (
        <Row wrap gap="sm">
            <Button
                fill
                variant="subtle"
                label={t('screenSettings.crop.center')}
                disabled={!focalPoint}
                onPress={() => setFocalPoint(null)}
                testID="focal-point-reset"
            />
            <Button fill isWrite label={t('common.save')} onPress={savePoint} testID="focal-point-save" />
        </Row>
    );

    return (
        <Sheet
            title={t('screenSettings.crop.focalPoint')}
            subtitle={t('screenSettings.crop.instructions')}
            isDirty={isDirty}
            footer={footer}
            testID="focal-point-sheet">
            <View {...measurementProps} style={styles.pictureArea}>
                <View
                    accessible
                    role="img"
                    aria-label={media.name}
                    accessibilityActions={Object.keys(EDGE_POINTS).map((name) => ({name, label: t(`screenSettings.edges.${name}`)}))}
                    onAccessibilityAction={({nativeEvent}) => setFocalPoint(EDGE_POINTS[nativeEvent.actionName])}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={handleRelease}
                    style={size}
                    testID="focal-point-picture">
                    {/* A touch's location is relative to the view that it hits. */}
                    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
                        <PreviewPicture picture={previews[0].picture} />
                        <View style={[styles.marker, {left: x * size.width, top: y * size.height}]} />
                    </View>
                </View>
            </View>
            <Stack gap="sm">
                <Row aria-hidden justify="center">
                    {previews.map((preview, index) => (
                        <ViewportPreview key={index} preview={preview} bounds={RESULT_BOUNDS} />
                    ))}
                </Row>
                <Text variant="caption" color="textSecondary" align="center">
                    {t('screenSettings.crop.result')}
                </Text>
            </Stack>
        </Sheet>
    );
}

const useStyles = createUseStyles((colors) => ({
    pictureArea: {alignItems: 'center'},
    untouchable: {pointerEvents: 'none'},
    marker: {
        position: 'absolute',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        margin: -MARKER_SIZE / 2,
        borderRadius: RADII.pill,
        borderWidth: 3,
        borderColor: colors.onMedia,
        boxShadow: `0 0 0 2px ${colors.panel}, inset 0 0 0 2px ${colors.panel}`,
    },
}));
