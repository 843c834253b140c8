import {EDGE_MARKS, IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {useCallback, useContext, useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Grid, Sheet, Tile} from 'app/components';
import {OverlayEntryContext} from 'app/components/overlays/OverlayFrame';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {createTaskQueue} from 'core/primitives/tasks';
import {formatRotation} from './screenText';
import {CommandInstructions, useRepeatedCommand} from './useRepeatedCommand';

const MARK_SIZE = 44;

/** Keeps the edge marks on the TV while `isEnabled`. */
function useEdgeMarks(screenId, isEnabled) {
    const {identifyScreen, stopIdentifyingScreen} = useActions();
    const [enqueueTask] = useState(createTaskQueue);

    return useRepeatedCommand({
        startCommand: useCallback(() => identifyScreen(screenId), [identifyScreen, screenId]),
        stopCommand: useCallback(() => stopIdentifyingScreen(screenId), [stopIdentifyingScreen, screenId]),
        timeoutMs: IDENTIFY_DURATION_MS,
        isEnabled,
        enqueueTask,
    });
}

function OrientationSheet({screenId, onClose}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const command = useEdgeMarks(screenId, useContext(OverlayEntryContext).isOpen);

    return (
        <Sheet title={t('screenSettings.orientation.title')} testID="orientation-sheet">
            <CommandInstructions
                command={command}
                instructions={t('screenSettings.orientation.instructions')}
                retryTestID="orientation-retry"
            />
            <Grid columnCount={2}>
                {EDGE_MARKS.map(({rotation, shape, color, path}) => (
                    <Tile
                        key={shape}
                        isWrite
                        disabled={!command.isConfirmed}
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
