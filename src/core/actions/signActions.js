import {deduplicateActions} from 'core/actions/deduplicateActions';
import {createRecordWriter} from 'core/actions/recordWriter';
import {applyEditsOnRetry} from 'core/actions/retryAttempts';
import {mergeSigns} from 'core/signs/signMerge';

export function createSignActions(store) {
    const {api} = store;
    const mediaWriter = createRecordWriter(store, 'media');

    /**
     * Saves the changes from `base` to `local` on top of the stored sign. Resolves to the item, or to null when `chooseSide(conflicts)`
     * resolves to neither 'local' nor 'remote'.
     */
    async function updateSign(id, {base, local, chooseSide}) {
        try {
            return await mediaWriter.writeRecord(id, () => api.updateRecord('media', id, {sign: local, baseSign: base}));
        } catch (error) {
            if (error.code !== 'sign_conflict') {
                throw error;
            }

            const signs = {base, local, remote: error.details.sign};
            const {conflicts} = mergeSigns(signs);
            const side = conflicts.length > 0 ? await chooseSide(conflicts) : 'local';

            return side ? updateSign(id, {base: signs.remote, local: mergeSigns(signs, side).sign, chooseSide}) : null;
        }
    }

    return {
        updateSign,
        previewSign: api.previewSign,
        ...deduplicateActions({
            createSign: applyEditsOnRetry((request, key) => mediaWriter.createRecord({...request, type: 'sign'}, key), {
                updateRecord: mediaWriter.updateRecord,
                fields: ['sign'],
            }),
        }),
    };
}
