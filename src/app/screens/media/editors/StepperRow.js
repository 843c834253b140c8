import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {StyleSheet} from 'react-native';
import {IconButton, Row, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';

/** A row of a RowGroup. `getStep(direction)`, for -1 and 1, returns the function that takes that step, or a falsy value at the limit. */
export function StepperRow({label, value, getStep, testID}) {
    const {t} = useTranslation();

    function renderButton(direction, icon, name) {
        const applyStep = getStep(direction);

        return (
            <IconButton
                icon={icon}
                size={14}
                color="textPrimary"
                label={t(`mediaEditing.${name}`, {label})}
                disabled={!applyStep}
                onPress={() => applyStep()}
                testID={`${testID}-${name}`}
            />
        );
    }

    return (
        <Row gap="none" style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            {renderButton(-1, faMinus, 'decrease')}
            <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value} testID={testID}>
                {value}
            </Text>
            {renderButton(1, faPlus, 'increase')}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: 2},
    label: {flex: 1},
    value: {minWidth: 64, flexShrink: 1},
});
