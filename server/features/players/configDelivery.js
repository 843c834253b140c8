import {getOrCreate, PLAYER_SETTING_NAMES} from '@vitrina/contract';
import {formatScreenFieldsSql} from '../screens/screenConfigs.js';
import {readSharedConfigs} from './playerConfigs.js';
import {createSerialTask} from './serialTask.js';

const RETRY_INTERVAL_MS = 500;
const TOKENS = `(SELECT "tokenHash", decode("tokenHash", 'hex') AS token_hash FROM unnest($1::text[]) AS "tokenHash") AS tokens`;
// The tokens that the database knows. A clone's has the screen that it was copied from, and an unpaired player's has none.
const KNOWN_TOKENS = `(
    SELECT "tokenHash", coalesce(screen_id, cloned_screen_id) AS screen_id, CASE WHEN is_pending THEN last_seen_at END AS "pairedAt",
        CASE WHEN cloned_screen_id IS NOT NULL THEN pairing_code END AS "cloneCode"
    FROM ${TOKENS} LEFT JOIN players USING (token_hash) LEFT JOIN player_registrations USING (token_hash)
    WHERE screen_id IS NOT NULL OR pairing_code IS NOT NULL
) AS known_tokens`;

/** Returns a function from a shared config and a `versionStep` to their `configUpdate`, as one Buffer for all players that get it. */
function createUpdateSerializer(now) {
    const buffersByConfig = new Map();

    return (sharedConfig, versionStep) => {
        const buffersByStep = getOrCreate(buffersByConfig, sharedConfig, () => ({}));

        return (buffersByStep[versionStep] ??= Buffer.from(
            JSON.stringify({type: 'configUpdate', serverTime: now.toISOString(), versionStep, ...sharedConfig}),
        ));
    };
}

/** Brings connections up to date with the database, in batches: sends each its current config, or the reason why its token is refused. */
export function createConfigDelivery(context, {registry, presence}) {
    const {clock, database, logger, scheduler} = context;
    const staleConnections = new Set();

    async function queryRowsOfTokens(statement, connections) {
        return connections.length > 0 ? database.queryRows(statement, [connections.map(({tokenHash}) => tokenHash)]) : [];
    }

    async function queryRowsByTokenHash(statement, connections) {
        const rows = await queryRowsOfTokens(statement, connections);

        return new Map(rows.map(({tokenHash, ...row}) => [tokenHash, row]));
    }

    /** Only a revoked token gets `unpaired`, on which a player erases its content. Any other may belong to a database that will be restored. */
    async function refuseConnections(connections) {
        const revokedTokens = await queryRowsByTokenHash(
            `SELECT "tokenHash" FROM ${TOKENS} JOIN revoked_player_tokens USING (token_hash)`,
            connections,
        );

        connections.forEach((connection) => connection.refuseToken(revokedTokens.has(connection.tokenHash) ? 'unpaired' : 'unknownToken'));
    }

    /** Precedes the read of the configs: once a connection is indexed by its screen, every later change of that screen reaches it. */
    async function resolveTokens(connections) {
        const ownersByTokenHash = await queryRowsByTokenHash(
            `SELECT "tokenHash", screen_id AS "screenId", account_id AS "accountId", "pairedAt", "cloneCode"
             FROM ${KNOWN_TOKENS} LEFT JOIN screens ON id = screen_id`,
            connections,
        );
        const refusedConnections = [];

        for (const connection of connections) {
            const owner = ownersByTokenHash.get(connection.tokenHash);

            if (!owner) {
                refusedConnections.push(connection);
            } else if (!owner.screenId) {
                connection.isRegistered = true;
                connection.acknowledgeHeartbeats(clock.now());
            } else {
                connection.screenId = owner.screenId;
                connection.accountId = owner.accountId;
                connection.cloneCode = owner.cloneCode;
                registry.indexConnection(connection, owner.screenId);

                // A message from before the pairing does not end the status `pending`.
                if (connection.isRegistered && connection.seenAtMs <= owner.pairedAt?.getTime()) {
                    connection.seenAtMs = null;
                }
            }
        }

        await refuseConnections(refusedConnections);
    }

    /** Screens with equal settings and content share one row, and so one `sharedFields` object. */
    async function readScreensByTokenHash(connections) {
        const batches = await queryRowsOfTokens(
            `SELECT locale, ${formatScreenFieldsSql(PLAYER_SETTING_NAMES)},
                    json_agg(json_build_array("tokenHash", "cloneCode", name, config_version)) AS screens
             FROM ${KNOWN_TOKENS} JOIN screens ON id = screen_id
             GROUP BY locale, settings, playlist_id, additional_playlist_ids, content_override, group_ids, group_playlist_ids`,
            connections,
        );

        return new Map(
            batches.flatMap(({screens, ...sharedFields}) =>
                screens.map(([tokenHash, cloneCode, name, configVersion]) => [tokenHash, {cloneCode, name, configVersion, sharedFields}]),
            ),
        );
    }

    function sendConfig(connection, {name, configVersion, cloneCode}, sharedConfig) {
        const now = clock.now();
        const isFirstConfig = connection.sentConfigVersion === 0;

        connection.sendConfig({
            type: 'config',
            serverTime: now.toISOString(),
            name,
            configVersion,
            cloneCode: cloneCode ?? undefined,
            ...sharedConfig,
        });

        if (isFirstConfig) {
            connection.acknowledgeHeartbeats(now);
            presence.reportConnection(connection);
        }
    }

    async function refreshConfigs(connections) {
        const screensByTokenHash = await readScreensByTokenHash(connections);
        const getScreen = ({tokenHash}) => screensByTokenHash.get(tokenHash);
        // A clone has been paired, or a player has become a clone.
        const hasChangedRole = (connection) => getScreen(connection) && getScreen(connection).cloneCode !== connection.cloneCode;
        const outdatedConnections = connections.filter(
            (connection) => getScreen(connection)?.configVersion > connection.sentConfigVersion && !hasChangedRole(connection),
        );
        const sharedConfigs = await readSharedConfigs(context, [
            ...new Set(outdatedConnections.map((connection) => getScreen(connection).sharedFields)),
        ]);
        const serializeUpdate = createUpdateSerializer(clock.now());

        for (const connection of outdatedConnections.filter((other) => registry.connections.has(other))) {
            const screen = getScreen(connection);
            const {name, configVersion, sharedFields} = screen;
            const sharedConfig = sharedConfigs.get(sharedFields);

            if (connection.canReceiveConfigUpdate(name)) {
                connection.sendConfigText(serializeUpdate(sharedConfig, configVersion - connection.sentConfigVersion), configVersion);
            } else {
                sendConfig(connection, screen, sharedConfig);
            }
        }

        connections.filter(hasChangedRole).forEach((connection) => connection.requestReconnect());
        await refuseConnections(connections.filter((connection) => !getScreen(connection)));
    }

    const refreshStaleConnections = createSerialTask(async () => {
        const connections = [...staleConnections].filter((connection) => connection.tokenHash && registry.connections.has(connection));

        staleConnections.clear();

        try {
            await resolveTokens(connections.filter(({screenId}) => !screenId));
            await refreshConfigs(connections.filter(({screenId}) => screenId));
        } catch (error) {
            logger.warn({err: error}, 'Could not read player configs');
            connections.forEach((connection) => staleConnections.add(connection));
        }
    });

    scheduler.addTask('retryPlayerConfigs', RETRY_INTERVAL_MS, refreshStaleConnections);

    return {
        /** Resolves after the first attempt. A failed attempt is repeated until it succeeds. */
        refreshConnections(connections) {
            connections.forEach((connection) => staleConnections.add(connection));

            return refreshStaleConnections();
        },
    };
}
