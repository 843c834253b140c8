import {useCallback, useState} from 'react';
import {useNow} from 'app/hooks';
import {useExistingGroupId} from 'app/screens/groups/groupHooks';
import {ReportsScreen} from 'app/screens/reports/ReportsScreen';
import {useDerivedValue} from 'app/store';
import {filterByGroup} from 'core/groups/membership';
import {DEFAULT_RANGE_SELECTION, resolveRange} from 'core/reports/reportRange';

function ReportsRoute({navigation, route}) {
    const {view, screenId, mediaId} = route.params ?? {};
    const groupId = useExistingGroupId(route.params?.groupId);
    const [rangeSelection, setRangeSelection] = useState(DEFAULT_RANGE_SELECTION);
    const nowMs = useNow();
    const computeRange = useCallback(
        (screens) =>
            resolveRange(rangeSelection, nowMs, screenId ? screens.filter(({id}) => id === screenId) : filterByGroup(screens, groupId)),
        [rangeSelection, nowMs, screenId, groupId],
    );
    const query = {...useDerivedValue('screens', computeRange), screenId, mediaId, groupId};

    return (
        <ReportsScreen
            query={query}
            preset={rangeSelection.preset}
            view={view}
            onChangeRange={setRangeSelection}
            onChangeFilters={navigation.setParams}
            onBack={navigation.goBack}
        />
    );
}

export const reportRoutes = [{name: 'Reports', path: 'reports', component: ReportsRoute, writePermission: null}];
