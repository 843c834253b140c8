import {EDGE_MARKS, IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Grid, Notice, Sheet, Text, Tile} from 'app/components';
import {OverlayEntryContext} from 'app/components/overlays/OverlayFrame';
import {useOverlays} from 'app/hooks';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {ignoreError} from 'core/primitives/tasks';
import {formatRotation} from './screenText';

const MARK_SIZE = 44;
// The command is repeated before the player hides the marks.
const IDENTIFY_INTERVAL_MS = IDENTIFY_DURATION_MS / 2;

/** Keeps the edge marks on the TV while `isEnabled`. Returns the result of the latest command, and a function that repeats it. */
function useEdgeMarks(screenId, isEnabled) {
    const {identifyScreen, stopIdentifyingScreen} = useActions();
    const [result, setResult] = useState({});
    const commandPromiseRef = useRef(null);

    const showMarks = useCallback(() => {
        commandPromiseRef.current = identifyScreen(screenId);
        commandPromiseRef.current.then(
            () => setResult({isConfirmed: true}),
            (error) => setResult({error}),
        );
    }, [identifyScreen, screenId]);

    // Waits for the previous command, so that the two cannot arrive out of order. After an error the player's own timeout applies.
    const hideMarks = useCallback(
        () => commandPromiseRef.current.then(() => stopIdentifyingScreen(screenId)).catch(ignoreError),
        [stopIdentifyingScreen, screenId],
    );

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }

        const identifyTimer = setInterval(showMarks, IDENTIFY_INTERVAL_MS);

        showMarks();

        return () => {
            clearInterval(identifyTimer);
            hideMarks();
        };
    }, [isEnabled, showMarks, hideMarks]);

    function retryCommand() {
        setResult({});
        showMarks();
    }

    return {...result, retryCommand};
}

function OrientationSheet({screenId, onClose}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {isConfirmed, error, retryCommand} = useEdgeMarks(screenId, useContext(OverlayEntryContext).isOpen);

    return (
        <Sheet title={t('screenSettings.orientation.title')} testID="orientation-sheet">
            {error ? (
                <Notice
                    tone="error"
                    message={getErrorMessage(t, error)}
                    action={error.code !== 'forbidden' && {label: t('common.retry'), onPress: retryCommand, testID: 'orientation-retry'}}
                />
            ) : (
                <Text color="textSecondary">
                    {isConfirmed ? t('screenSettings.orientation.instructions') : t('screenSettings.orientation.waiting')}
                </Text>
            )}
            <Grid columnCount={2}>
                {EDGE_MARKS.map(({rotation, shape, color, path}) => (
                    <Tile
                        key={shape}
                        isWrite
                        disabled={!isConfirmed}
                        label={t(`screenSettings.orientation.shapes.${shape}`)}
                        onPress={() => onClose(rotation)}
                        testID={`edge-mark-${shape}`}>
                        <View aria-hidden style={styles.mark}>
                            <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 100 100">
                                <Path d={path} fill={color} />
                            </Svg>
                        </View>
                    </Tile>
                ))}
            </Grid>
        </Sheet>
    );
}

/**
 * Returns a function that asks which edge mark is at the top of the TV, saves the rotation that follows, and resolves to true once saved.
 *
 * @param {Function} saveChanges From `useScreenUpdates`.
 */
export function useOrientationSheet(screenId, saveChanges) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();

    return async () => {
        const rotation = await showOverlay(OrientationSheet, {screenId});

        return (
            rotation !== undefined &&
            saveChanges([screenId], {rotation}, t('screenSettings.orientation.saved', {rotation: formatRotation(rotation)}))
        );
    };
}

const useStyles = createUseStyles((colors) => ({mark: {padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.panel}}));
