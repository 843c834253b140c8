import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useReportSummary} from 'app/store';
import {SCREEN_DIMENSION} from '../reportDimensions';
import {ReportPage} from '../ReportPage';
import {useReportExport} from '../useReportExport';
import {useReportFilter} from '../useReportFilter';
import {UptimeBody} from './UptimeBody';

const ICON_BY_EXPORT_NAME = {uptime: faTv, outages: faClockRotateLeft};

/** @param {ReportProps} props */
export function UptimeReport(props) {
    const {onChangeFilters, onPickRange} = props;
    const {from, to, screenId, groupId} = props.query;
    const query = {from, to, screenId, groupId};
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const {data: report, invalidateData, ...loadState} = useReportSummary({...query, isUptime: true});
    const screenFilter = useReportFilter(SCREEN_DIMENSION, {query, summary: null, onChangeFilters});
    const filters = [screenFilter];
    const [exportCsv, isExporting] = useReportExport({query, filters, refreshReport: invalidateData, onPickRange});

    async function pickExport() {
        const exportName = await showActionSheet({
            title: t('reports.export.action'),
            actions: Object.entries(ICON_BY_EXPORT_NAME).map(([value, icon]) => ({
                value,
                icon,
                label: t(`reports.uptime.exports.${value}`),
            })),
        });

        if (exportName) {
            exportCsv(exportName);
        }
    }

    return (
        <ReportPage {...props} view="uptime" filters={filters} loadState={loadState} isExporting={isExporting} onExport={pickExport}>
            {report && <UptimeBody report={report} onSelectScreen={screenFilter.selectId} onPickRange={onPickRange} />}
        </ReportPage>
    );
}
