import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {createUseStyles, RADII, TRANSITION_DURATION_MS} from 'app/theme';
import {ListRow} from './ListRow';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/**
 * A row that is one switch. Also takes ListRow's props.
 *
 * @param {{checked: boolean, onChange: (checked: boolean) => void}} props
 */
export function SwitchRow({checked, onChange, ...rowProps}) {
    const styles = useStyles();
    const isDisabled = useIsDisabled(rowProps);
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{translateX: withTiming(checked ? THUMB_OFFSET : 0, {duration: TRANSITION_DURATION_MS})}],
    }));

    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-checked={checked}
            onPress={() => onChange(!checked)}
            chevron="none"
            trailing={
                <>
                    {rowProps.trailing}
                    <View style={[styles.track, checked && styles.checkedTrack, isDisabled && styles.disabled]}>
                        <Animated.View style={[styles.thumb, checked && styles.checkedThumb, thumbPosition]} />
                    </View>
                </>
            }
        />
    );
}

const useStyles = createUseStyles((colors) => ({
    track: {width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.pill, backgroundColor: colors.controlBorder},
    checkedTrack: {backgroundColor: colors.accent},
    thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill, backgroundColor: colors.onMedia},
    checkedThumb: {backgroundColor: colors.onAccent},
    disabled: {opacity: 0.4},
}));
