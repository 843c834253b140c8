import {SIGN_PALETTES} from '@vitrina/contract';
import {View} from 'react-native';
import {Field, Row, Touchable} from 'app/components';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES} from 'app/theme';

export function PalettePicker({selectedName, error, onSelect}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const palettes = Object.entries(SIGN_PALETTES);
    // Where the swatches need two lines, the second half wraps as a whole.
    const halves = [palettes.slice(0, palettes.length / 2), palettes.slice(palettes.length / 2)];

    return (
        <Field label={t('signs.fields.palette')} error={error}>
            <Row wrap gap="none" role="radiogroup" aria-label={t('signs.fields.palette')}>
                {halves.map((half, halfIndex) => (
                    <Row key={halfIndex} gap="none">
                        {half.map(([name, {background, accent}]) => (
                            <Touchable
                                key={name}
                                role="radio"
                                aria-checked={name === selectedName}
                                aria-label={t(`signs.palettes.${name}`)}
                                onPress={() => onSelect(name)}
                                style={[styles.target, name === selectedName && styles.selected]}
                                testID={`sign-palette-${name}`}>
                                <View style={[styles.swatch, {backgroundColor: background}]}>
                                    <View style={[styles.accent, {backgroundColor: accent}]} />
                                </View>
                            </Touchable>
                        ))}
                    </Row>
                ))}
            </Row>
        </Field>
    );
}

const useStyles = createUseStyles((colors) => ({
    target: {
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        padding: 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADII.pill,
    },
    selected: {borderColor: colors.accent},
    swatch: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.controlBorder,
        borderRadius: RADII.pill,
    },
    accent: {width: 10, height: 10, borderRadius: RADII.pill},
}));
