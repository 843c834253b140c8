import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {View} from 'react-native';
import {createUseStyles} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const SIZE = 40;

function getInitials(name) {
    const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));

    return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** A user's initials, or `icon` without a `name`. It is decorative: the row beside it has the name. */
export function Avatar({name, icon = faUser}) {
    const styles = useStyles();

    return (
        <View style={styles.circle} aria-hidden>
            {name ? (
                <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.3}>
                    {getInitials(name)}
                </Text>
            ) : (
                <Icon icon={icon} size={16} color="accent" />
            )}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    circle: {
        width: SIZE,
        height: SIZE,
        borderRadius: SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accentSubtle,
    },
}));
