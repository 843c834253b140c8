import {useOverlays} from 'app/hooks';
import {PlaysReport} from './PlaysReport';
import {RangeSheet} from './RangeSheet';
import {UptimeReport} from './uptime/UptimeReport';

/**
 * Also takes ReportProps, except `onPickRange`.
 *
 * @param {{view?: 'plays' | 'uptime', onChangeRange: (selection: RangeSelection) => void}} props
 */
export function ReportsScreen({view, onChangeRange, ...reportProps}) {
    const {query, preset} = reportProps;
    const {showOverlay} = useOverlays();
    const Report = view === 'uptime' ? UptimeReport : PlaysReport;

    async function pickRange() {
        const selection = await showOverlay(RangeSheet, {selectedPreset: preset, initialRange: {from: query.from, to: query.to}});

        if (selection) {
            onChangeRange(selection);
        }
    }

    return <Report {...reportProps} onPickRange={pickRange} />;
}
