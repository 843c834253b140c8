import {useState} from 'react';
import {useNow} from 'app/hooks';
import {ReportsScreen} from 'app/screens/reports/ReportsScreen';
import {useDisplayedReport} from 'app/screens/reports/useDisplayedReport';
import {DEFAULT_RANGE_SELECTION, resolveRange} from 'core/reports/reportRange';

function ReportsRoute({navigation, route}) {
    const {screenId, mediaId} = route.params ?? {};
    const [rangeSelection, setRangeSelection] = useState(DEFAULT_RANGE_SELECTION);
    const query = {...resolveRange(rangeSelection, useNow()), screenId, mediaId};

    return (
        <ReportsScreen
            query={query}
            preset={rangeSelection.preset}
            report={useDisplayedReport(query)}
            onChangeRange={setRangeSelection}
            onChangeFilters={navigation.setParams}
            onBack={navigation.goBack}
        />
    );
}

export const reportRoutes = [{name: 'Reports', path: 'reports', component: ReportsRoute}];
