import {applyScreenChanges} from '@vitrina/contract';
import {createObservable} from 'core/primitives/observable';

/**
 * Returns the actions `updateScreen` and `updateScreens`, and the observable `failedScreenVersions`, which maps the id of each screen whose
 * latest update failed to its configVersion before that update.
 */
export function createScreenUpdateActions({api, collections: {screens}}, writer) {
    const failedScreenVersions = createObservable(new Map());

    async function trackFailure(ids, sendRequest) {
        const versionById = new Map(ids.map((id) => [id, screens.recordSet.getRecord(id)?.configVersion]));

        failedScreenVersions.setValue(new Map([...failedScreenVersions.getValue()].filter(([id]) => !versionById.has(id))));

        try {
            return await sendRequest();
        } catch (error) {
            failedScreenVersions.setValue(new Map([...failedScreenVersions.getValue(), ...versionById]));

            throw error;
        }
    }

    function writeScreens(ids, changes, sendRequest) {
        // The server computes each screen's list, so an addition or a removal shows only with its response.
        const {addPlaylistIds, removePlaylistIds, addGroupIds, removeGroupIds, ...fieldChanges} = changes;
        // The configVersion rises only with the response, so without `isSaving` the changes would count as applied meanwhile.
        const optimisticChanges = {...applyScreenChanges({}, fieldChanges), isSaving: true};

        return writer.writeRecords(ids, () => trackFailure(ids, sendRequest), optimisticChanges);
    }

    return {
        failedScreenVersions,
        updateScreen: async (id, changes, activityId) =>
            (await writeScreens([id], changes, async () => [await api.updateRecord('screens', id, changes, activityId)]))[0],
        updateScreens: (ids, changes, activityId) =>
            writeScreens(ids, changes, async () => (await api.updateScreens(ids, changes, activityId)).items),
    };
}
