import {secondsInHour} from 'date-fns/constants';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Row, Stack, Stat, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {SPACING, useIsWideLayout} from 'app/theme';

export function TotalCard({detail, isHalfWidth, testID, ...statProps}) {
    return (
        <Card accessible style={[styles.card, isHalfWidth ? styles.halfWidthCard : styles.centeredCard]} testID={testID}>
            <Stat {...statProps} testID={`${testID}-value`} />
            {detail ? (
                <Text variant="captionStrong" color="textSecondary">
                    {detail}
                </Text>
            ) : null}
        </Card>
    );
}

/** The exact totals. A card whose figure is too long for half of a phone's width takes a whole row. */
export const ReportTotals = memo(function MemoizedReportTotals({summary: {totals, screens}}) {
    const {t} = useTranslation();
    const {formatNumber, formatDuration} = useFormatters();
    const isWideLayout = useIsWideLayout();
    const Container = isWideLayout ? Stack : Row;
    const remainderSec = totals.secondsPlayed > secondsInHour ? totals.secondsPlayed % secondsInHour : 0;

    return (
        <Container align="stretch" style={isWideLayout ? styles.column : styles.row}>
            <TotalCard
                large={isWideLayout}
                isHalfWidth={!isWideLayout}
                label={t('reports.totals.plays')}
                value={formatNumber(totals.plays)}
                detail={screens.length > 0 && t('reports.totals.screenCount', {count: screens.length})}
                testID="report-plays"
            />
            <TotalCard
                large={isWideLayout}
                isHalfWidth={!isWideLayout}
                label={t('reports.totals.time')}
                value={formatDuration(totals.secondsPlayed - remainderSec)}
                detail={remainderSec > 0 && t('reports.totals.remainder', {duration: formatDuration(remainderSec)})}
                testID="report-time"
            />
        </Container>
    );
});

const styles = StyleSheet.create({
    row: {flexWrap: 'wrap'},
    column: {minWidth: 220},
    card: {flexGrow: 1, gap: 0, paddingVertical: SPACING.md},
    halfWidthCard: {minWidth: '47%'},
    centeredCard: {justifyContent: 'center'},
});
