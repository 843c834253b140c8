import {EventEmitter} from 'node:events';
import pg from 'pg';

const CHANNEL = 'vitrina';
// PostgreSQL refuses a payload of 8,000 bytes or more, and an id takes 39.
const IDS_PER_NOTIFICATION = 180;

/** Delivers each message to the subscribers of `topic` in every process, this one included, when `executor`'s transaction commits. */
export async function publishMessages(executor, topic, messages) {
    if (messages.length > 0) {
        const statements = messages.map((message) => `NOTIFY ${CHANNEL}, ${pg.escapeLiteral(JSON.stringify([topic, message]))}`);

        await executor.queryAtCommit(statements.join(';'));
    }
}

/** Publishes `{...fields, ids}`, split into as many messages as the payload limit requires. */
export function publishIds(executor, topic, {ids, ...fields}) {
    const messages = [];

    for (let startIndex = 0; startIndex < ids.length; startIndex += IDS_PER_NOTIFICATION) {
        messages.push({...fields, ids: ids.slice(startIndex, startIndex + IDS_PER_NOTIFICATION)});
    }

    return publishMessages(executor, topic, messages);
}

/** Announces created, updated or deleted records on the topic `recordsChanged`. Subscribers read the rows themselves. */
export function publishRecordChanges(executor, {accountId, collection, ids, isForLimitedUsers}) {
    return publishIds(executor, 'recordsChanged', {accountId, collection, ids, isForLimitedUsers});
}

/** Tells the account's apps, or only those of `userId` or of users limited to groups, to fetch `resource` again. */
export function publishInvalidation(executor, {accountId, userId, resource, isForLimitedUsers}) {
    return publishMessages(executor, 'resourceInvalidated', [{accountId, userId, resource, isForLimitedUsers}]);
}

/** Messages published while the connection is down are lost, so the local topic `reconnected` tells subscribers to resynchronize. */
export function createChangeBus({connection, logger}) {
    const emitter = new EventEmitter({captureRejections: true});

    emitter.on('error', (error) => logger.error({err: error}, 'A change bus subscriber failed'));
    connection.onNotification(({payload}) => emitter.emit(...JSON.parse(payload)));
    connection.addInitializer(async () => {
        if (await connection.executeStatement(`LISTEN ${CHANNEL}`)) {
            emitter.emit('reconnected');
        }
    });

    return {subscribe: (topic, listener) => emitter.on(topic, async (message) => listener(message))};
}
