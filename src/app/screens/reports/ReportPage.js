import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useWindowDimensions} from 'react-native';
import {Chip, ChipGroup, IconButton, LoadFallback, Notice, Page, Stack} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {ReportControls} from './ReportControls';

const VIEWS = ['plays', 'uptime'];
// The window height, divided by the font scale, from which the controls can stay above the scrolling report.
const FIXED_CONTROLS_MIN_HEIGHT = 700;

/**
 * @typedef {object} ReportProps
 * @property {{from: string, to: string, groupId?: string, screenId?: string, mediaId?: string}} query
 * @property {string} [preset] The preset of the query's range; undefined for a custom range.
 * @property {() => void} onPickRange
 * @property {(changes: {view?: string, groupId?: string, screenId?: string, mediaId?: string}) => void} onChangeFilters
 * @property {() => void} onBack
 */

/** The frame of both reports. Also takes ReportProps. `children` is the report, or nothing until it has loaded. */
export function ReportPage({view, filters, loadState, cachedRange, isExporting, onExport, children, ...reportProps}) {
    const {query, preset, onPickRange, onChangeFilters, onBack} = reportProps;
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const {height, fontScale} = useWindowDimensions();
    const hasFixedControls = height / fontScale >= FIXED_CONTROLS_MIN_HEIGHT;
    const rangeName = preset ? t(`reports.range.presets.${preset}`) : t('reports.range.custom');
    const time = loadState.error && children && formatTimestamp(loadState.updatedAt);

    const exportButton = (
        <IconButton
            isWrite
            icon={faArrowUpFromBracket}
            label={t('reports.export.action')}
            busy={isExporting}
            onPress={onExport}
            testID="report-export"
        />
    );

    const controls = (
        <Stack>
            <ChipGroup label={t('reports.title')}>
                {VIEWS.map((name) => (
                    <Chip
                        key={name}
                        label={t(`reports.views.${name}`)}
                        selected={name === view}
                        onPress={() => onChangeFilters({view: name})}
                        testID={`report-view-${name}`}
                    />
                ))}
            </ChipGroup>
            <ReportControls
                rangeName={cachedRange ? t('reports.range.saved') : rangeName}
                range={cachedRange ?? query}
                filters={filters}
                groupId={query.groupId}
                onChangeGroup={(groupId) => onChangeFilters({groupId, screenId: undefined})}
                onPickRange={onPickRange}
            />
        </Stack>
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
            {time ? (
                <Notice
                    message={view === 'plays' ? t('reports.outdated', {time}) : t('reports.uptime.outdated', {time})}
                    testID="report-outdated"
                />
            ) : null}
            {children || <LoadFallback loadState={loadState} variant="cards" />}
        </Page>
    );
}
