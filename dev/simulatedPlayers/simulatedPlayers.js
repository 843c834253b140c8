import pMap from 'p-map';
import {startSimulatedPlayer} from './simulatedPlayer.js';

/** Stores the players in the database that they are paired with, as a real player keeps its token in its browser. */
export async function saveSimulatedPlayers(database, players) {
    await database.query(
        `CREATE TABLE dev.simulated_players AS
         SELECT * FROM json_to_recordset($1)
             AS players("playerToken" text, "playerVersion" text, resolution text, "firstItemIndex" integer, fault text)`,
        [JSON.stringify(players)],
    );
}

/** Starts the players of a seeded database. Resolves when each has uploaded a screenshot. */
export async function startSimulatedPlayers(server) {
    const {database} = server;
    const players = await pMap(await database.queryRows('SELECT * FROM dev.simulated_players'), (player) =>
        startSimulatedPlayer(server, {
            ...player,
            onUpdate: (playerVersion) =>
                database.query('UPDATE dev.simulated_players SET "playerVersion" = $2 WHERE "playerToken" = $1', [
                    player.playerToken,
                    playerVersion,
                ]),
        }),
    );

    return {stop: () => pMap(players, (player) => player.stop())};
}
