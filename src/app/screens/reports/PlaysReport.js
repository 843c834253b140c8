import {getMediaType} from '@vitrina/contract';
import {useRecord} from 'app/store';
import {FileReport} from './FileReport';
import {ReportBody} from './ReportBody';
import {MEDIA_DIMENSION, SCREEN_DIMENSION} from './reportDimensions';
import {ReportPage} from './ReportPage';
import {useDisplayedReport} from './useDisplayedReport';
import {useReportExport} from './useReportExport';
import {useReportFilter} from './useReportFilter';

/** @param {ReportProps} props */
export function PlaysReport(props) {
    const {query, onChangeFilters, onPickRange} = props;
    const {summary, isPending, cachedRange, loadState, invalidateData} = useDisplayedReport(query);
    const screenFilter = useReportFilter(SCREEN_DIMENSION, {query, summary, onChangeFilters});
    const mediaFilter = useReportFilter(MEDIA_DIMENSION, {query, summary, onChangeFilters});
    const media = useRecord('media', query.mediaId);
    const filters = [screenFilter, mediaFilter];
    const exportOptions = {query, filters, refreshReport: invalidateData, onPickRange};
    const [exportCsv, isExporting] = useReportExport(exportOptions);
    const [exportProof, isExportingProof] = useReportExport(exportOptions);
    // The look of a sign or a web page changes without a new version, so its picture would prove nothing.
    const isFileReport = Boolean(query.mediaId) && (!media || getMediaType(media).isFile);

    return (
        <ReportPage
            {...props}
            view="plays"
            filters={filters}
            loadState={loadState}
            cachedRange={cachedRange}
            isExporting={isExporting}
            onExport={() => exportCsv('plays')}>
            {summary && (
                <ReportBody
                    summary={summary}
                    isPending={isPending}
                    screenFilter={screenFilter}
                    mediaFilter={mediaFilter}
                    fileReport={
                        isFileReport && (
                            <FileReport
                                media={media}
                                versions={summary.versions}
                                isExporting={isExportingProof}
                                onExport={() => exportProof('proof')}
                            />
                        )
                    }
                    onPickRange={onPickRange}
                />
            )}
        </ReportPage>
    );
}
