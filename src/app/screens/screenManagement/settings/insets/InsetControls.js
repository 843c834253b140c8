import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {Grid, IconButton, ListRow, RowGroup, Text, TextField} from 'app/components';
import {useTranslation} from 'app/i18n';
import {computeInsetPixels, stepInset} from 'core/screens/insetEditing';

const ROW_EDGES = ['top', 'bottom', 'left', 'right'];
const PIXEL_FIELDS = ['width', 'height', 'x', 'y'];
const STEP_BUTTONS = [
    {name: 'decrease', direction: -1, icon: faMinus},
    {name: 'increase', direction: 1, icon: faPlus},
];

/** `insets` and `panelSize` are upright. */
export function EdgeSteppers({insets, panelSize, onChange}) {
    const {t} = useTranslation();

    function renderStepButton(edge, {name, direction, icon}) {
        const steppedInsets = stepInset(insets, {edge, direction, panelSize});

        return (
            <IconButton
                key={name}
                icon={icon}
                size={14}
                label={t(`screenSettings.insets.steps.${name}`, {edge: t(`screenSettings.edges.${edge}`)})}
                disabled={steppedInsets[edge] === insets[edge]}
                onPress={() => onChange(steppedInsets)}
                testID={`inset-${edge}-${name}`}
            />
        );
    }

    return (
        <RowGroup>
            {ROW_EDGES.map((edge) => (
                <ListRow
                    key={edge}
                    label={t(`screenSettings.edges.${edge}`)}
                    value={`${computeInsetPixels(insets, edge, panelSize)} px`}
                    actions={STEP_BUTTONS.map((button) => renderStepButton(edge, button))}
                    aria-live="polite"
                    testID={`inset-${edge}`}
                />
            ))}
        </RowGroup>
    );
}

function formatRange(t, range) {
    return range.max > 0 ? t('screenSettings.insets.pixelRange', range) : t('screenSettings.insets.noRoom');
}

/** Repeats the first field's error beside the button that it disables, because the keyboard can leave no room below the field. */
export function PixelErrorSummary({rangeByInvalidField}) {
    const {t} = useTranslation();
    const field = PIXEL_FIELDS.find((name) => rangeByInvalidField[name]);

    // The line is always there, so that an error does not grow the footer over the focused field.
    return (
        <Text aria-hidden variant="caption" color="error" align="center">
            {field ? `${t(`screenSettings.insets.pixelFields.${field}`)}: ${formatRange(t, rangeByInvalidField[field])}` : ' '}
        </Text>
    );
}

/** `texts` is the result of `formatPixelArea`, and `rangeByInvalidField` is from `parsePixelArea`. */
export function PixelFields({texts, rangeByInvalidField, onChange}) {
    const {t} = useTranslation();

    return (
        <Grid columnCount={2}>
            {PIXEL_FIELDS.map((field) => (
                <TextField
                    key={field}
                    selectTextOnFocus
                    inputMode="numeric"
                    label={t(`screenSettings.insets.pixelFields.${field}`)}
                    value={texts[field]}
                    error={rangeByInvalidField[field] && formatRange(t, rangeByInvalidField[field])}
                    onChangeText={(text) => onChange({...texts, [field]: text})}
                    testID={`inset-pixels-${field}`}
                />
            ))}
        </Grid>
    );
}
