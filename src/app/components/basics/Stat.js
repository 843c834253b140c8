import {View} from 'react-native';
import {Text} from './Text';

/**
 * A labelled figure, such as "Storage: 4.6 of 5 GB".
 *
 * @param {{label: string, value: string, suffix?: string, large?: boolean, testID?: string}} props `testID` marks value and suffix.
 */
export function Stat({label, value, suffix, large, testID}) {
    return (
        <View>
            <Text variant="caption" color="textSecondary">
                {label}
            </Text>
            <Text variant={large ? 'display' : 'figure'} testID={testID}>
                {value}
                {suffix ? <Text variant="bodyStrong" color="textSecondary">{` ${suffix}`}</Text> : null}
            </Text>
        </View>
    );
}
