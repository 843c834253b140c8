import {groupScreenUpdates, hasValues, planScreenRestoration} from '@vitrina/contract';
import {readScreenBatches} from '../../screens/screenBatches.js';
import {updateScreens} from '../../screens/screenChanges.js';

/** @type {import('./revertEntry.js').Restorer} */
export async function restoreScreens(command, {ids, before, after}) {
    const batches = await readScreenBatches(command, {condition: 'id = ANY($2)', values: [ids], extraFields: after.name && {name: 'name'}});
    const screens = batches
        .filter(({screen}) => hasValues(screen, after))
        .flatMap((batch) => batch.ids.map((id) => ({id, ...batch.screen})));

    for (const update of groupScreenUpdates(screens, (screen) => planScreenRestoration(screen, before, command.now))) {
        await updateScreens(command, update);
    }

    return screens.map(({id}) => id);
}
