import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {View} from 'react-native';
import {createUseStyles, RADII} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Dot} from '../feedback/Status';
import {ListRow} from './ListRow';

/** The picture of a checkbox or, with `radio`, of a radio button. The control around it carries the role and the state. */
export function CheckMark({checked, radio, style}) {
    const styles = useStyles();

    return (
        <View style={[styles.mark, radio && styles.radio, checked && styles.checked, style]}>
            {checked &&
                (radio ? <Dot color="onAccent" /> : <Icon icon={checked === 'mixed' ? faMinus : faCheck} size={13} color="onAccent" />)}
        </View>
    );
}

/**
 * Also takes ListRow's props.
 *
 * @param {{checked: boolean | 'mixed', onChange: (checked: boolean) => void}} props
 */
export function CheckboxRow({checked, onChange, ...rowProps}) {
    const styles = useStyles();
    const mark = <CheckMark checked={checked} style={rowProps.disabled && styles.disabled} />;

    return (
        <ListRow {...rowProps} role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} chevron="none" trailing={mark} />
    );
}

/**
 * Also takes ListRow's props.
 *
 * @param {{checked: boolean, onPress: () => void}} props
 */
export function RadioRow({checked, ...rowProps}) {
    return <ListRow {...rowProps} role="radio" aria-checked={checked} chevron="none" trailing={<CheckMark radio checked={checked} />} />;
}

const useStyles = createUseStyles((colors) => ({
    mark: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.thumbnail,
        borderWidth: 2,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surface,
    },
    radio: {borderRadius: RADII.pill},
    checked: {borderColor: colors.accent, backgroundColor: colors.accent},
    disabled: {opacity: 0.4},
}));
