import isEqual from 'fast-deep-equal/es6';
import {refetchUnlessLive} from 'core/actions/recordWriter';

/** @typedef {{contentOverride: ContentOverride, screenIds: string[]}} StoppedOverride */

/** Neither action is optimistic, because only the server knows which screens have another override by now. */
export function createOverrideActions(store, writer) {
    const {api, resources} = store;

    return {
        /** @returns {Promise<StoppedOverride[]>} */
        async stopOverrides(contentOverrides) {
            // `not_found` means that a file or playlist was deleted, which has already ended or changed its overrides.
            const {items} = await api
                .stopOverrides(contentOverrides)
                .catch((error) => (error.code === 'not_found' ? {items: []} : Promise.reject(error)));

            refetchUnlessLive(store, 'screens');
            await resources.dashboard.loader.refreshData();

            return items;
        },

        /** Reverts `stopOverrides`. Resolves to the number of screens that keep a newer override. */
        async restoreOverrides(stoppedOverrides) {
            let skippedCount = 0;

            for (const {contentOverride, screenIds} of stoppedOverrides) {
                const sendRequest = async () => (await api.updateScreens(screenIds, {contentOverride, keepRunningOverride: true})).items;
                const screens = await writer.writeRecords(screenIds, sendRequest);

                skippedCount += screens.filter((screen) => !isEqual(screen.contentOverride, contentOverride)).length;
            }

            await resources.dashboard.loader.refreshData();

            return skippedCount;
        },
    };
}
