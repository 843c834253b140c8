import {computeViewportSize} from '@vitrina/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Picture, Text} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES} from 'app/theme';
import {CORNERS, dragCorner, findTouchedCorner, moveCrop} from 'core/media/cropGeometry';
import {fitSize} from 'core/screens/previewGeometry';
import {DragArea} from './DragArea';

const HEIGHT_RATIO = 0.4;
const MAX_HEIGHT = 360;
// Gives a corner at the picture's edge its whole touch target.
const MARGIN = SIZES.touchTarget / 2;
const CORNER_TOUCH_DISTANCE = 32;
const CORNER_SIZE = 20;
const CORNER_THICKNESS = 3;

function getCornerStyle({x, y}) {
    return {
        [x ? 'right' : 'left']: -CORNER_THICKNESS - 1,
        [y ? 'bottom' : 'top']: -CORNER_THICKNESS - 1,
        [x ? 'borderRightWidth' : 'borderLeftWidth']: CORNER_THICKNESS,
        [y ? 'borderBottomWidth' : 'borderTopWidth']: CORNER_THICKNESS,
    };
}

/** Shows `crop` on `file`, the result of getUneditedFile. A drag moves it or one of its corners. */
export function CropFrame({file, placeholderUri, label, crop, ratio, onChange}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const [width, measurementProps] = useMeasuredWidth();
    const maxHeight = Math.min(MAX_HEIGHT, useWindowDimensions().height * HEIGHT_RATIO);
    const size = fitSize(file, {width: Math.max(0, width - 2 * MARGIN), height: maxHeight});
    const rect = {left: crop.x * size.width, top: crop.y * size.height, width: crop.width * size.width, height: crop.height * size.height};
    const shadeWidths = {
        borderLeftWidth: rect.left,
        borderTopWidth: rect.top,
        borderRightWidth: Math.max(0, size.width - rect.left - rect.width),
        borderBottomWidth: Math.max(0, size.height - rect.top - rect.height),
    };

    function handleDragStart({x, y}) {
        const point = {x: x - (width - size.width) / 2, y: y - MARGIN};
        const corner = findTouchedCorner(crop, point, {pictureSize: size, maxDistance: CORNER_TOUCH_DISTANCE});

        return ({dx, dy}) => {
            const offset = {dx: dx / size.width, dy: dy / size.height};

            onChange(corner ? dragCorner(crop, corner, offset, ratio) : moveCrop(crop, offset));
        };
    }

    const failureText = (
        <Text variant="caption" color="onMedia" align="center">
            {t('mediaEditing.crop.loadFailed')}
        </Text>
    );

    return (
        <View {...measurementProps}>
            <DragArea accessible role="img" aria-label={label} onDragStart={handleDragStart} style={styles.stage} testID="crop-area">
                <View style={[size, styles.picture]} testID="crop-picture">
                    <View style={[computeViewportSize(size, file.rotation), styles.image, {transform: [{rotate: `${file.rotation}deg`}]}]}>
                        <Picture uri={file.url} placeholderUri={placeholderUri} fallback={failureText} />
                    </View>
                    <View style={[StyleSheet.absoluteFill, styles.shade, shadeWidths]} />
                    <View style={[styles.frame, rect]} testID="crop-frame">
                        {CORNERS.map((corner, index) => (
                            <View key={index} style={[styles.corner, getCornerStyle(corner)]} />
                        ))}
                    </View>
                </View>
            </DragArea>
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    stage: {alignItems: 'center', paddingVertical: MARGIN, borderRadius: RADII.card, backgroundColor: colors.bezel},
    picture: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.panel, pointerEvents: 'none'},
    image: {justifyContent: 'center'},
    shade: {borderColor: colors.panel, opacity: 0.6},
    frame: {position: 'absolute', borderWidth: 1, borderColor: colors.onMedia},
    corner: {position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE, borderColor: colors.onMedia},
}));
