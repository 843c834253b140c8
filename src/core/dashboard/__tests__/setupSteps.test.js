import {listSetupSteps} from '../setupSteps';

const EMPTY_DASHBOARD = {screensTotal: 0, mediaCount: 0, assignedScreenCount: 0, playsLast24h: 0};

test.each([
    [{}, ['pair', 'upload']],
    [{screensTotal: 1}, ['upload']],
    [{mediaCount: 1}, ['pair']],
    [{screensTotal: 1, mediaCount: 1}, ['show']],
    [{mediaCount: 1, playsLast24h: 9}, ['pair']],
    [{screensTotal: 1, mediaCount: 1, assignedScreenCount: 1}, undefined],
    [{screensTotal: 1, mediaCount: 1, playsLast24h: 9}, undefined],
])('%j leaves the steps %j open', (counts, expectedNames) => {
    const openSteps = listSetupSteps({...EMPTY_DASHBOARD, ...counts})?.filter(({isDone, isAvailable}) => isAvailable && !isDone);

    expect(openSteps?.map(({name}) => name)).toEqual(expectedNames);
});
