import {waitUntil} from '../../../testing/waitUntil.js';

const formatRendition = ({width, height, rotation}) => `${width}x${height}@${rotation}`;

export function listConfigItems({overrideItem, playlists}) {
    return [overrideItem ?? [], ...playlists.map(({items}) => items)].flat();
}

export function listFormats(item) {
    return item.renditions.map(formatRendition).sort();
}

/** Resolves to `{item, rendition}` from the first config whose first item has a rendition in `format`, such as "1920x1080@90". */
export async function takeRendition(player, format) {
    const findRendition = (config) => listConfigItems(config)[0]?.renditions.find((rendition) => formatRendition(rendition) === format);
    const config = findRendition(player.config) ? player.config : await player.takeConfig(findRendition);

    return {item: listConfigItems(config)[0], rendition: findRendition(config)};
}

export function showMedia(operator, player, {id}, settings) {
    return operator.patch(`/screens/${player.screen.id}`, {...settings, contentOverride: {mediaId: id}});
}

/** Resolves once no job is left and every rendered file is published. */
export function waitUntilIdle(database) {
    return waitUntil(
        async () =>
            !(await database.queryRow(
                "SELECT FROM graphile_worker.jobs UNION ALL SELECT FROM rendition_requests WHERE status = 'rendered'",
            )),
    );
}

export async function runSweep(server) {
    await server.context.scheduler.runTask('enqueueRenditionSweeps');
    await waitUntilIdle(server.database);
}
