import {StyleSheet} from 'react-native';
import {useNow} from 'app/hooks/useNow';
import {useFormatters} from 'app/i18n';
import {SPACING} from 'app/theme';
import {Text} from './Text';

/** The `day` row of `groupRecordsByDay`. */
export function DayHeading({dayMs}) {
    const {formatDay} = useFormatters();

    return (
        <Text variant="captionStrong" color="textSecondary" headingLevel={3} style={styles.heading}>
            {formatDay(dayMs, useNow())}
        </Text>
    );
}

const styles = StyleSheet.create({heading: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm}});
