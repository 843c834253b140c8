import {STRIP_FRAME_COUNT} from '@vitrina/contract';
import {View} from 'react-native';
import {Picture} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII} from 'app/theme';
import {getEdgeRange, TRIM_EDGES} from 'core/media/trimRange';
import {DragArea} from './DragArea';

const HEIGHT = 56;
const HANDLE_WIDTH = 18;
// A screen reader's swipe moves a handle by this share of the video.
const SWIPE_STEP_RATIO = 0.05;
const SWIPE_DIRECTIONS = {increment: 1, decrement: -1};

/** Each cell shows the middle of its frame in the picture at `uri`. */
function Frames({uri, cellWidth, aspectRatio}) {
    const styles = useStyles();
    const frameWidth = Math.max(cellWidth, HEIGHT * aspectRatio);
    const stripSize = {width: frameWidth * STRIP_FRAME_COUNT, height: frameWidth / aspectRatio};

    return Array.from({length: STRIP_FRAME_COUNT}, (_, index) => (
        <View key={index} style={styles.cell}>
            <View style={[stripSize, {left: (cellWidth - frameWidth) / 2 - index * frameWidth}]}>
                <Picture uri={uri} resizeMode="stretch" />
            </View>
        </View>
    ));
}

/** Shows `trim` on the frames of `file`, the result of getUneditedFile. A drag moves the nearer handle. */
export function TrimStrip({file, stripUrl, trim, playheadSec, formatPosition, onMoveEdge}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const [width, measurementProps] = useMeasuredWidth();
    const trackWidth = Math.max(0, width - 2 * HANDLE_WIDTH);
    const getOffset = (positionSec) => HANDLE_WIDTH + (positionSec / file.durationSec) * trackWidth;
    const [startOffset, endOffset] = TRIM_EDGES.map((edge) => getOffset(trim[edge]));

    function handleDragStart({x}) {
        const edge = x < (startOffset + endOffset) / 2 ? 'startSec' : 'endSec';

        return ({dx}) => onMoveEdge(edge, trim[edge] + (dx / trackWidth) * file.durationSec);
    }

    function renderHandle(edge, style) {
        const [minSec, maxSec] = getEdgeRange(trim, edge, file.durationSec);
        const stepSec = Math.max(1, file.durationSec * SWIPE_STEP_RATIO);

        return (
            <View
                accessible
                role="slider"
                aria-label={t(`mediaEditing.trim.${edge}`)}
                aria-valuemin={Math.floor(minSec)}
                aria-valuemax={Math.ceil(maxSec)}
                aria-valuenow={Math.round(trim[edge])}
                aria-valuetext={formatPosition(trim[edge])}
                accessibilityActions={Object.keys(SWIPE_DIRECTIONS).map((name) => ({name}))}
                onAccessibilityAction={({nativeEvent}) => onMoveEdge(edge, trim[edge] + SWIPE_DIRECTIONS[nativeEvent.actionName] * stepSec)}
                style={[styles.overlay, styles.handle, style]}
                testID={`trim-handle-${edge}`}>
                <View style={styles.grip} />
            </View>
        );
    }

    return (
        <View {...measurementProps}>
            <DragArea onDragStart={handleDragStart} style={styles.strip} testID="trim-strip">
                <View style={styles.track}>
                    {stripUrl && (
                        <Frames uri={stripUrl} cellWidth={trackWidth / STRIP_FRAME_COUNT} aspectRatio={file.width / file.height} />
                    )}
                </View>
                <View style={[styles.overlay, styles.shade, {width: startOffset}]} />
                <View style={[styles.overlay, styles.shade, {left: endOffset, width: width - endOffset}]} />
                <View style={[styles.overlay, styles.selection, {left: startOffset, width: endOffset - startOffset}]} />
                {playheadSec !== null && <View style={[styles.overlay, styles.playhead, {left: getOffset(playheadSec)}]} />}
                {renderHandle('startSec', [styles.startHandle, {left: startOffset - HANDLE_WIDTH}])}
                {renderHandle('endSec', [styles.endHandle, {left: endOffset}])}
            </DragArea>
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    strip: {height: HEIGHT, overflow: 'hidden', borderRadius: RADII.thumbnail, backgroundColor: colors.bezel},
    track: {flex: 1, flexDirection: 'row', marginHorizontal: HANDLE_WIDTH, pointerEvents: 'none'},
    cell: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
    overlay: {position: 'absolute', top: 0, bottom: 0},
    shade: {backgroundColor: colors.panel, opacity: 0.6},
    selection: {borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent},
    playhead: {width: 2, backgroundColor: colors.onMedia},
    handle: {width: HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent},
    startHandle: {borderTopLeftRadius: RADII.thumbnail, borderBottomLeftRadius: RADII.thumbnail},
    endHandle: {borderTopRightRadius: RADII.thumbnail, borderBottomRightRadius: RADII.thumbnail},
    grip: {width: 3, height: 18, borderRadius: RADII.pill, backgroundColor: colors.onAccent},
}));
