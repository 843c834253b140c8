import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useWindowDimensions} from 'react-native';
import {IconButton, LoadFallback, Notice, Page} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {RangeSheet} from './RangeSheet';
import {ReportBody} from './ReportBody';
import {ReportControls} from './ReportControls';
import {MEDIA_DIMENSION, SCREEN_DIMENSION} from './reportDimensions';
import {useCsvExport} from './useCsvExport';
import {useReportFilter} from './useReportFilter';

// The window height, divided by the font scale, from which the controls can stay above the scrolling report.
const FIXED_CONTROLS_MIN_HEIGHT = 560;

/**
 * @param {object} props
 * @param {{from: string, to: string, groupId?: string, screenId?: string, mediaId?: string}} props.query
 * @param {string} [props.preset] The preset of the query's range; undefined for a custom range.
 * @param {DisplayedReport} props.report
 * @param {(selection: RangeSelection) => void} props.onChangeRange
 * @param {(changes: {groupId?: string, screenId?: string, mediaId?: string}) => void} props.onChangeFilters
 */
export function ReportsScreen({query, preset, report, onChangeRange, onChangeFilters, onBack}) {
    const {summary, isPending, cachedRange, loadState} = report;
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const {showOverlay} = useOverlays();
    const {height, fontScale} = useWindowDimensions();
    const hasFixedControls = height / fontScale >= FIXED_CONTROLS_MIN_HEIGHT;
    const screenFilter = useReportFilter(SCREEN_DIMENSION, {query, summary, onChangeFilters});
    const mediaFilter = useReportFilter(MEDIA_DIMENSION, {query, summary, onChangeFilters});
    const filters = [screenFilter, mediaFilter];
    const group = useRecord('groups', query.groupId);
    const filterNames = [group?.name, ...filters.map(({selectedName}) => selectedName)].filter(Boolean);
    const [exportCsv, isExporting] = useCsvExport({query, filterNames, refreshReport: report.invalidateData, onPickRange: pickRange});
    const rangeName = preset ? t(`reports.range.presets.${preset}`) : t('reports.range.custom');

    async function pickRange() {
        const selection = await showOverlay(RangeSheet, {selectedPreset: preset, initialRange: {from: query.from, to: query.to}});

        if (selection) {
            onChangeRange(selection);
        }
    }

    const exportButton = (
        <IconButton
            isWrite
            icon={faArrowUpFromBracket}
            label={t('reports.export.action')}
            busy={isExporting}
            onPress={exportCsv}
            testID="report-export"
        />
    );

    const controls = (
        <ReportControls
            rangeName={cachedRange ? t('reports.range.saved') : rangeName}
            range={cachedRange ?? query}
            filters={filters}
            groupId={query.groupId}
            onChangeGroup={(groupId) => onChangeFilters({groupId, screenId: undefined})}
            onPickRange={pickRange}
        />
    );

    return (
        <Page
            wide
            title={t('reports.title')}
            onBack={onBack}
            actions={exportButton}
            toolbar={hasFixedControls && controls}
            loadState={{...loadState, hasData: true}}
            testID="reports">
            {!hasFixedControls && controls}
            {!summary && <LoadFallback loadState={loadState} variant="cards" />}
            {summary && loadState.error && (
                <Notice message={t('reports.outdated', {time: formatTimestamp(loadState.updatedAt)})} testID="report-outdated" />
            )}
            {summary && (
                <ReportBody
                    summary={summary}
                    isPending={isPending}
                    screenFilter={screenFilter}
                    mediaFilter={mediaFilter}
                    onPickRange={pickRange}
                />
            )}
        </Page>
    );
}
