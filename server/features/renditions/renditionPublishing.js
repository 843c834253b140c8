import {raiseConfigVersions} from '../screens/screenConfigs.js';
import {readDemands} from './renditionDemand.js';
import {runRenditionCommand} from './renditionPlanning.js';
import {enqueuePlan} from './renditionQueue.js';
import {listScreenUsages} from './screenUsage.js';

const listMediaIds = (requests) => requests.map((request) => request.media_id);

/** Sends a new config to the screens that need one of the account's rendered files. */
export async function publishRenditions(command) {
    const {transaction, accountId, context, now} = command;
    const requests = await transaction.queryRows(
        "UPDATE rendition_requests SET status = 'published' WHERE account_id = $1 AND status = 'rendered' RETURNING id, media_id",
        [accountId],
    );
    const demands = await readDemands({...context, database: transaction}, {accountId, mediaIds: listMediaIds(requests)});
    const upgradeFilter = {accountId, mediaIds: listMediaIds(requests.filter(({id}) => id.endsWith('upgrade')))};
    let usages = requests.flatMap(({id}) => demands.get(id)?.usages ?? []);

    // An upgrade changes the item for all of its screens, and records the size from which their demands follow.
    if (upgradeFilter.mediaIds.length > 0) {
        usages = usages.concat((await listScreenUsages(transaction, upgradeFilter, now)).filter(({entries}) => entries.length > 0));
        await enqueuePlan(transaction, upgradeFilter);
    }

    const screenIds = new Set([...new Set(usages)].flatMap((usage) => usage.screenIds));

    await raiseConfigVersions(command, {condition: 'id = ANY($4)', values: [[...screenIds]]});
}

export async function publishAllRenditions(context) {
    for (const row of await context.database.queryRows("SELECT DISTINCT account_id FROM rendition_requests WHERE status = 'rendered'")) {
        await runRenditionCommand(context, row.account_id, publishRenditions);
    }
}
