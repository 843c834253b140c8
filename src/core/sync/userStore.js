import {COLLECTION_SCHEMAS, dashboardSchema, notificationPrefsSchema, userSchema} from '@vitrina/contract';
import {createAlertReadQueue} from 'core/alerts/alertReadQueue';
import {createSessionEndedError} from 'core/api/ApiError';
import {createObservable} from 'core/primitives/observable';
import {createTaskQueue} from 'core/primitives/tasks';
import {createCollection} from 'core/sync/collection';
import {createPeopleSource} from 'core/sync/peopleSource';
import {createReportResources} from 'core/sync/reportResources';
import {createResource} from 'core/sync/resource';

/** All server data of one user. Each sign-in gets a new store, so a late response never reaches the next user. */
export function createUserStore({userId, api: sharedApi, cache}) {
    let isClosed = false;

    // Work that is still queued when the store closes must not be sent with the next user's token.
    const api = Object.fromEntries(
        Object.entries(sharedApi).map(([functionName, callApi]) => [
            functionName,
            (...args) => (isClosed ? Promise.reject(createSessionEndedError()) : callApi(...args)),
        ]),
    );
    const enqueueWrite = createTaskQueue();
    const collections = Object.fromEntries(Object.keys(COLLECTION_SCHEMAS).map((name) => [name, createCollection({name, api, cache})]));
    const {screens, alerts} = collections;
    const alertReadQueue = createAlertReadQueue({alerts, api, cache});
    const defineResource = (name, schema, fetchValue) => createResource({name, schema, fetchValue, cache, enqueueWrite});
    const resources = {
        dashboard: defineResource('dashboard', dashboardSchema, fetchDashboard),
        me: defineResource('me', userSchema, api.getUser),
        notificationPrefs: defineResource('notificationPrefs', notificationPrefsSchema, api.getNotificationPrefs),
    };
    const {getReport, prefetchDefaultReport, discardReports, listWatchedReports} = createReportResources({api, cache, screens});
    const people = createPeopleSource(api);
    const listSources = () => [
        ...Object.values(resources),
        ...Object.values(collections),
        ...listWatchedReports(),
        ...people.listWatchedSources(),
    ];

    // The dashboard's records join their collections, where newer copies replace them and from where their detail screens open.
    async function fetchDashboard() {
        const screensRequestTime = screens.recordSet.beginRead();
        const alertsRequestTime = alerts.recordSet.beginRead();
        const dashboard = await api.getDashboard();

        screens.recordSet.mergeRead(dashboard.screens, screensRequestTime);
        alerts.recordSet.mergeRead(dashboard.latestAlerts, alertsRequestTime);

        return dashboard;
    }

    resources.dashboard.loader.state.subscribe(({data, isFromCache}) => {
        if (isFromCache && !screens.loader.state.getValue().hasData) {
            screens.recordSet.mergeCached(data.screens);
            alerts.recordSet.mergeCached(data.latestAlerts);
        }
    });

    return {
        userId,
        api,
        collections,
        resources,
        people,
        alertReadQueue,
        getReport,
        prefetchDefaultReport,
        discardReports,
        listSources,
        /** Returns the collection or resource called `name`. */
        getSource: (name) => collections[name] ?? resources[name] ?? people.findWatchedSource(name),
        /** True while the event socket delivers every change. */
        isLive: createObservable(false),
        enqueueWrite,
        flushCache: cache.flushWrites,

        /** Reads the small resources first, so that the Dashboard does not wait for the collections. */
        async hydrateStore() {
            await Promise.all([...Object.values(resources), alertReadQueue].map((source) => source.hydrateFromCache()));
            await Promise.all(Object.values(collections).map((collection) => collection.hydrateFromCache()));
        },
        closeStore() {
            isClosed = true;
            listSources().forEach((source) => source.loader.cancelFetch());
            cache.closeCache();
        },
    };
}
