import {CALIBRATION_FRAMES, computeViewportSize, parseResolution, rotateInsets} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {useContext, useState} from 'react';
import {View} from 'react-native';
import {Button, Grid, SectionHeader, SegmentedControl, Sheet, Stack, Text, Tile} from 'app/components';
import {OverlayEntryContext} from 'app/components/overlays/OverlayFrame';
import {useFormatters, useTranslation} from 'app/i18n';
import {createUseStyles} from 'app/theme';
import {formatPixelArea, parsePixelArea} from 'core/screens/insetEditing';
import {CommandInstructions} from '../../useRepeatedCommand';
import {DisplayPreview} from '../DisplayPreview';
import {useScreenPreview} from '../useScreenPreview';
import {EdgeSteppers, PixelErrorSummary, PixelFields} from './InsetControls';
import {useCalibration} from './useCalibration';

function FrameTiles({selectedInsets, onChange}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatNumber} = useFormatters();

    return (
        <Grid columnCount={CALIBRATION_FRAMES.length} gap="xs" role="radiogroup" aria-label={t('screenSettings.fields.insets')}>
            {CALIBRATION_FRAMES.map(({number, color, insets}) => (
                <Tile
                    key={number}
                    label={`${formatNumber(insets.top * 100)}%`}
                    selected={isEqual(insets, selectedInsets)}
                    onPress={() => onChange(insets)}
                    testID={`inset-frame-${number}`}>
                    <View style={[styles.frame, {borderColor: color}]}>
                        <Text variant="bodyStrong" color="onMedia" align="center">
                            {number}
                        </Text>
                    </View>
                </Tile>
            ))}
        </Grid>
    );
}

/**
 * Closes with the edited insets, or with undefined when none was touched.
 *
 * @param {object} props
 * @param {Screen} props.screen With its unsaved settings.
 * @param {string} [props.screenId] The screen whose TV follows the edits. Absent for several screens.
 * @param {boolean} [props.hasMixedPanels] The screens differ in resolution or rotation, so only equal insets fit them all.
 */
export function InsetsSheet({screen, screenId, hasMixedPanels, enqueueTask, onClose}) {
    const {t} = useTranslation();
    const [editedInsets, setEditedInsets] = useState();
    const [showsFrames, setShowsFrames] = useState(true);
    // Null while the edges are stepped.
    const [pixelTexts, setPixelTexts] = useState(null);
    const insets = editedInsets ?? screen.insets;
    const screenPreview = useScreenPreview({...screen, insets});
    const {isOpen} = useContext(OverlayEntryContext);
    const calibration = useCalibration({screenId, insets: showsFrames ? undefined : insets, isEnabled: isOpen, enqueueTask});
    const panelSize = parseResolution(screen.resolution);
    const uprightSize = computeViewportSize(panelSize, screen.rotation);
    const uprightInsets = rotateInsets(insets, screen.rotation);
    // An LED controller addresses the video signal, so its area does not follow the rotation.
    const pixelArea = pixelTexts && parsePixelArea(pixelTexts, panelSize);

    function editInsets(newInsets) {
        setEditedInsets(newInsets);
        setShowsFrames(false);
    }

    function selectFrame(frameInsets) {
        editInsets(frameInsets);
        setPixelTexts(null);
    }

    function editPixelTexts(texts) {
        const {insets: typedInsets} = parsePixelArea(texts, panelSize);

        setPixelTexts(texts);

        if (typedInsets) {
            editInsets(typedInsets);
        }
    }

    const viewOptions = [
        {value: true, label: t('screenSettings.insets.frames')},
        {value: false, label: t('screenSettings.insets.result')},
    ];
    const modeAction = {
        label: pixelTexts ? t('screenSettings.insets.edgesTitle') : t('screenSettings.insets.ledPanel'),
        onPress: () => setPixelTexts(pixelTexts ? null : formatPixelArea(insets, panelSize)),
        testID: 'insets-mode',
    };

    return (
        <Sheet
            title={t('screenSettings.insets.title')}
            isDirty={!isEqual(insets, screen.insets)}
            footer={
                <>
                    {pixelArea && <PixelErrorSummary rangeByInvalidField={pixelArea.rangeByInvalidField} />}
                    <Button
                        label={t('common.done')}
                        disabled={pixelArea?.insets === null}
                        onPress={() => onClose(editedInsets)}
                        testID="insets-done"
                    />
                </>
            }
            testID="insets-sheet">
            <DisplayPreview isCompact {...screenPreview} />
            <Stack gap="sm">
                {calibration.isAvailable && (
                    <SegmentedControl
                        label={t('screenSettings.insets.tvShows')}
                        options={viewOptions}
                        value={showsFrames}
                        onChange={setShowsFrames}
                        testID="insets-shows-frames"
                    />
                )}
                {calibration.isAvailable ? (
                    <CommandInstructions
                        command={calibration}
                        instructions={showsFrames ? t('screenSettings.insets.instructions') : t('screenSettings.insets.previewing')}
                        retryTestID="insets-retry"
                    />
                ) : (
                    <Text color="textSecondary">
                        {screenId ? t('screenSettings.insets.unavailable') : t('screenSettings.insets.bulkHint')}
                    </Text>
                )}
                <FrameTiles selectedInsets={screenId ? insets : editedInsets} onChange={selectFrame} />
            </Stack>
            {!hasMixedPanels && (
                <Stack>
                    <SectionHeader
                        title={pixelTexts ? t('screenSettings.insets.pixelsTitle') : t('screenSettings.insets.edgesTitle')}
                        action={modeAction}
                    />
                    {pixelTexts && screen.rotation !== 0 && (
                        <Text variant="caption" color="textSecondary">
                            {t('screenSettings.insets.pixelsUnrotated')}
                        </Text>
                    )}
                    {pixelTexts ? (
                        <PixelFields texts={pixelTexts} rangeByInvalidField={pixelArea.rangeByInvalidField} onChange={editPixelTexts} />
                    ) : (
                        <EdgeSteppers
                            insets={uprightInsets}
                            panelSize={uprightSize}
                            onChange={(newInsets) => editInsets(rotateInsets(newInsets, 360 - screen.rotation))}
                        />
                    )}
                </Stack>
            )}
        </Sheet>
    );
}

const useStyles = createUseStyles((colors) => ({
    frame: {minWidth: 32, borderWidth: 3, borderRadius: 4, backgroundColor: colors.panel, boxShadow: `0 0 0 1px ${colors.panel}`},
}));
