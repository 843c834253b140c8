import {faChartColumn} from '@fortawesome/free-solid-svg-icons/faChartColumn';
import {ActivityIndicator, View} from 'react-native';
import {Deferred, EmptyState, Row, Stack, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SPACING, useIsWideLayout, useTheme} from 'app/theme';
import {getSummaryRange} from 'core/reports/reportRange';
import {PlaysChart} from './chart/PlaysChart';
import {Ranking} from './Ranking';
import {ReportTotals} from './ReportTotals';

function PendingIndicator() {
    const styles = useStyles();
    const {t} = useTranslation();
    const {colors} = useTheme();

    return (
        <View style={styles.overlay}>
            <Row gap="sm" role="status" aria-live="polite" style={styles.indicator} testID="report-pending">
                <ActivityIndicator aria-hidden color={colors.textInverse} />
                <Text variant="captionStrong" color="textInverse">
                    {t('reports.updating')}
                </Text>
            </Row>
        </View>
    );
}

/** While `isPending`, the previous summary holds the layout, dimmed and out of reach of touches and screen readers. */
export function ReportBody({summary, isPending, screenFilter, mediaFilter, fileReport, onPickRange}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatCalendarRange} = useFormatters();
    const isWideLayout = useIsWideLayout();
    const {from, to} = getSummaryRange(summary);
    const rankingProps = {summary, rangeText: formatCalendarRange(from, to), fill: isWideLayout};
    const isFiltered = Boolean(screenFilter.selectedId ?? mediaFilter.selectedId);

    return (
        <View>
            <Stack aria-hidden={isPending} style={isPending && styles.pending}>
                <Stack style={isWideLayout && styles.columns}>
                    <ReportTotals summary={summary} />
                    <PlaysChart days={summary.days} />
                </Stack>
                {summary.totals.plays > 0 && fileReport}
                {summary.totals.plays > 0 ? (
                    <Stack gap={isWideLayout ? 'xl' : 'md'} style={isWideLayout && styles.columns}>
                        {!summary.versions && (
                            <Ranking {...rankingProps} dimension={mediaFilter.dimension} onSelect={mediaFilter.selectId} />
                        )}
                        <Deferred>
                            <Ranking {...rankingProps} dimension={screenFilter.dimension} onSelect={screenFilter.selectId} />
                        </Deferred>
                    </Stack>
                ) : (
                    <EmptyState
                        icon={faChartColumn}
                        title={t('reports.empty.title')}
                        message={isFiltered ? t('reports.empty.filteredMessage') : t('reports.empty.message')}
                        action={{label: t('reports.range.change'), variant: 'subtle', onPress: onPickRange}}
                    />
                )}
            </Stack>
            {isPending && <PendingIndicator />}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    columns: {flexDirection: 'row'},
    pending: {opacity: 0.3},
    overlay: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center', paddingTop: SPACING.xl},
    indicator: {
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.pill,
        backgroundColor: colors.surfaceInverse,
    },
}));
