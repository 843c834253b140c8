import {TIMELINE_CODES} from '@vitrina/contract';
import {View} from 'react-native';
import {createUseStyles, SPACING} from 'app/theme';

const RUN_PATTERN = /(.)\1*/g;

/** Draws an uptime item's `timeline`. The row's text has the same facts, so screen readers skip it. */
export function Timeline({segments}) {
    const styles = useStyles();

    return (
        <View aria-hidden style={styles.timeline}>
            {segments.map((codes, segmentIndex) => (
                <View key={segmentIndex} style={styles.segment}>
                    {codes.match(RUN_PATTERN)?.map((run, runIndex) => (
                        <View key={runIndex} style={[styles[run[0]], {flexGrow: run.length}]} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    timeline: {flexDirection: 'row', gap: 2, height: 10, marginVertical: SPACING.xs},
    segment: {flex: 1, flexDirection: 'row', overflow: 'hidden', borderRadius: 2, backgroundColor: colors.border},
    [TIMELINE_CODES.online]: {backgroundColor: colors.success, opacity: 0.6},
    [TIMELINE_CODES.offline]: {backgroundColor: colors.error},
    [TIMELINE_CODES.failing]: {backgroundColor: colors.warningFill},
}));
