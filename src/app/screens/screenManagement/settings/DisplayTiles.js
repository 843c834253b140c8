import {RESIZE_MODES, ROTATIONS} from '@vitrina/contract';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {Grid, Tile} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';
import {formatRotation} from '../screenText';
import {ViewportPreview} from './PreviewPicture';

const MINIATURE_BOUNDS = {width: 76, height: 44};

function ChoiceTiles({label, choices, formatChoice, renderPicture, value, onChange, testID}) {
    const {haptics} = useAdapters();

    function selectChoice(choice) {
        haptics.triggerFeedback('selection');
        onChange(choice);
    }

    return (
        <Grid columnCount={choices.length} gap="sm" role="radiogroup" aria-label={label}>
            {choices.map((choice) => (
                <Tile
                    key={choice}
                    isWrite
                    label={formatChoice(choice)}
                    selected={choice === value}
                    onPress={() => selectChoice(choice)}
                    testID={`${testID}-${choice}`}>
                    {renderPicture(choice)}
                </Tile>
            ))}
        </Grid>
    );
}

/** A panel with an arrow that points to where the top of the content goes. */
function RotationDiagram({rotation, isSelected}) {
    const {colors} = useTheme();

    return (
        <View aria-hidden>
            <Svg width={36} height={24} viewBox="-18 -12 36 24">
                <G
                    fill="none"
                    stroke={isSelected ? colors.accent : colors.textPrimary}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round">
                    <Rect x={-17} y={-11} width={34} height={22} rx={3} />
                    <Path d="M0 5V-5M-4 -1L0 -5L4 -1" transform={`rotate(${rotation})`} />
                </G>
            </Svg>
        </View>
    );
}

function PanelMiniature({preview, resizeMode}) {
    return (
        <View aria-hidden style={styles.miniature}>
            <ViewportPreview preview={{...preview, layout: {...preview.layout, resizeMode}}} bounds={MINIATURE_BOUNDS} />
        </View>
    );
}

export function RotationTiles(fieldProps) {
    const {t} = useTranslation();

    return (
        <ChoiceTiles
            {...fieldProps}
            label={t('screenSettings.fields.rotation')}
            choices={ROTATIONS}
            formatChoice={formatRotation}
            renderPicture={(rotation) => <RotationDiagram rotation={rotation} isSelected={rotation === fieldProps.value} />}
            testID="rotation"
        />
    );
}

/** Each tile shows `preview`, the result of `createPreview`, in its own mode. */
export function ResizeModeTiles({preview, ...fieldProps}) {
    const {t} = useTranslation();

    return (
        <ChoiceTiles
            {...fieldProps}
            label={t('screenSettings.fields.resizeMode')}
            choices={RESIZE_MODES}
            formatChoice={(resizeMode) => t(`screenSettings.resizeModes.${resizeMode}`)}
            renderPicture={(resizeMode) => <PanelMiniature preview={preview} resizeMode={resizeMode} />}
            testID="resize-mode"
        />
    );
}

const styles = StyleSheet.create({miniature: {height: MINIATURE_BOUNDS.height, justifyContent: 'center'}});
