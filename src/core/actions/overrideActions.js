import {refetchUnlessLive} from 'core/actions/recordWriter';

export function createOverrideActions(store) {
    return {
        /**
         * Not optimistic, because only the server knows which screens have another override by now.
         *
         * @returns {Promise<Array<{contentOverride: ContentOverride, screenIds: string[]}>>}
         */
        async stopOverrides(contentOverrides, activityId) {
            // `not_found` means that a file or playlist was deleted, which has already ended or changed its overrides.
            const {items} = await store.api
                .stopOverrides(contentOverrides, activityId)
                .catch((error) => (error.code === 'not_found' ? {items: []} : Promise.reject(error)));

            refetchUnlessLive(store, 'screens');
            await store.resources.dashboard.loader.refreshData();

            return items;
        },
    };
}
