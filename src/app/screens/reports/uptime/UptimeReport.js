import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useReportSummary} from 'app/store';
import {SCREEN_DIMENSION} from '../reportDimensions';
import {ReportPage} from '../ReportPage';
import {useReportExport} from '../useReportExport';
import {useReportFilter} from '../useReportFilter';
import {UptimeBody} from './UptimeBody';

const EXPORT_NAMES = ['uptime', 'outages'];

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
            actions: EXPORT_NAMES.map((value) => ({value, label: t(`reports.uptime.exports.${value}`)})),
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
