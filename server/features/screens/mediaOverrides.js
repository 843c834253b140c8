import {isFailedFile, removeOverrideMedia} from '@vitrina/contract';
import {readScreenBatches, writeScreenBatches} from './screenBatches.js';
import {OVERRIDE_MEDIA_IDS} from './screenConfigs.js';

const isRemoval = ({before, after}) => !after || (isFailedFile(after) && !isFailedFile(before));

/** Takes the media that `command` deleted or failed out of every override, and raises the configVersion where an override's media changed. */
export async function updateOverridesUsingMedia(command) {
    const changes = command.listChanges('media').filter((change) => change.before && (change.affectsPlayers || isRemoval(change)));

    if (changes.length === 0) {
        return;
    }

    const removedIds = changes.filter(isRemoval).flatMap(({ids}) => ids);
    const batches = await readScreenBatches(command, {
        // The first term selects the partial index.
        condition: `content_override IS NOT NULL AND ${OVERRIDE_MEDIA_IDS} ?| $2::text[]`,
        values: [changes.flatMap(({ids}) => ids)],
    });

    await writeScreenBatches(
        command,
        batches.map((batch) => ({...batch, nextScreen: removeOverrideMedia(batch.screen, removedIds), isContentChanged: true})),
    );
}
