import {waitForContent} from '../capture.js';

const AREAS = [
    {area: 'screens'},
    {area: 'media', pageTestId: 'media-library'},
    {area: 'playlists'},
    {area: 'reports'},
    {area: 'alerts'},
    {area: 'uptime', path: '/reports?view=uptime', pageTestId: 'reports'},
    {area: 'activity'},
    {area: 'people', path: '/settings/people'},
    {area: 'phones', path: '/settings/phones'},
];

/** Calls `onVisit(area, pageTestId)` on the Dashboard and on each area that it leads to. */
async function visitAreas(app, onVisit) {
    await onVisit('dashboard', 'dashboard');

    for (const {area, path = `/${area}`, pageTestId = area} of AREAS) {
        await app.openPath(path);
        await app.getByTestId(pageTestId).waitFor();
        await onVisit(area, pageTestId);
    }
}

/** Opens the app with an empty cache. `handleRoute` gets every request to the server. */
function openInterceptedApp({openApp, users, harness}, handleRoute) {
    return openApp({user: users.operator, preparePage: (page) => page.route(`${harness.server.url}/**`, handleRoute)});
}

export async function captureEmptyStates({openApp, users}) {
    const app = await openApp({user: users.empty});

    await visitAreas(app, (area, pageTestId) => app.captureState(`${area}-empty`, pageTestId));
}

export async function captureLoadingStates(context) {
    const app = await openInterceptedApp(context, () => {});

    await visitAreas(app, async (area) => {
        // Restarts the requests, whose timeout would end the loading state.
        await app.page.reload();
        await app.captureState(`${area}-loading`, 'skeleton');
    });
}

export async function captureErrorStates(context) {
    const app = await openInterceptedApp(context, (route) => route.fulfill({status: 500, headers: {'access-control-allow-origin': '*'}}));

    app.allowError(/status of 500/);
    await visitAreas(app, (area) => app.captureState(`${area}-error`, 'error-state'));
}

export async function captureOfflineStates({openApp, users, ids}) {
    const app = await openApp({user: users.operator});

    await visitAreas(app, (area, pageTestId) => waitForContent(app, pageTestId));
    await app.setControls({isAirplaneMode: true});
    await app.openPath('/');
    await visitAreas(app, (area) => app.captureState(`${area}-offline`, 'connection-banner'));
    await app.openPath(`/screens?selectedId=${ids.screens.Lobby}`);
    await app.captureState('screen-detail-offline', 'screen-detail');
}
