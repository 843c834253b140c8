import {LIMITS} from '@vitrina/contract';
import {useTranslation} from 'react-i18next';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions} from 'app/store';
import {createCsvFileName} from 'core/reports/csvExport';

/**
 * Returns `[exportCsv, isExporting]`.
 *
 * @param {{query: object, filterNames: string[], onPickRange: () => void}} options `onPickRange` is offered for an export that is too large.
 */
export function useCsvExport({query, filterNames, onPickRange}) {
    const {t} = useTranslation();
    const {fileSharer} = useAdapters();
    const {downloadPlaysCsv} = useActions();
    const {confirm} = useOverlays();

    async function showSizeRefusal() {
        const isConfirmed = await confirm({
            title: t('reports.export.tooLarge.title'),
            message: t('reports.export.tooLarge.message', {limit: LIMITS.reportExportRows}),
            confirmLabel: t('reports.range.change'),
        });

        if (isConfirmed) {
            onPickRange();
        }
    }

    return useWriteAction(async () => {
        const text = await downloadPlaysCsv(query);

        if (text === null) {
            showSizeRefusal();
        } else {
            const fileName = createCsvFileName([t('reports.export.fileName'), ...filterNames], query);

            await fileSharer.shareTextFile({fileName, mimeType: 'text/csv', text});
        }
    });
}
