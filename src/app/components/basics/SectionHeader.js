import {StyleSheet} from 'react-native';
import {SPACING} from 'app/theme';
import {Button} from '../controls/Button';
import {Row} from './Stack';
import {Text} from './Text';

/** @param {{title: string, detail?: string, action?: object, testID?: string}} props `action` holds the props of a link Button. */
export function SectionHeader({title, detail, action, style, testID}) {
    return (
        <Row wrap justify="space-between" style={[styles.header, style]} testID={testID}>
            <Text variant="bodyStrong" headingLevel={2}>
                {title}
            </Text>
            {detail ? (
                <Text variant="bodyStrong" color="textSecondary" align="right">
                    {detail}
                </Text>
            ) : null}
            {action && <Button variant="link" {...action} style={styles.action} />}
        </Row>
    );
}

// The padding holds the action's touch target, and the margins cancel it, so a header has the same height with or without one.
const styles = StyleSheet.create({
    header: {paddingVertical: SPACING.md, marginTop: -SPACING.sm, marginBottom: -SPACING.md},
    action: {marginVertical: -SPACING.md, marginHorizontal: -SPACING.sm},
});
