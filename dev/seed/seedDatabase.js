import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {runAdminCommand} from '../../server/admin/runAdminCommand.js';
import {addAccountUser} from '../../server/features/accounts/accounts.js';
import {createAccountFactory} from '../../server/testing/testAccounts.js';
import {HAS_FFMPEG} from '../../server/testing/testMedia.js';
import {saveSimulatedPlayers} from '../simulatedPlayers/simulatedPlayers.js';
import {TEST_LOGINS} from '../testLogins.js';
import {CAFE_POSTERS} from './artwork/cafePosters.js';
import {PIE_PHOTO} from './artwork/photos.js';
import {LIBRARY} from './hotel.js';
import {seedActivity} from './seedActivity.js';
import {seedAlerts} from './seedAlerts.js';
import {seedDocument} from './seedDocument.js';
import {seedLibrary} from './seedLibrary.js';
import {seedOutages} from './seedOutages.js';
import {seedPlays} from './seedPlays.js';
import {seedPlaylists, seedScreens} from './seedScreens.js';
import {seedSigns} from './seedSigns.js';

function createOperator({database, url}, {email, password, displayName}, quotaMegabytes) {
    return createAccountFactory(database, url).createOperator({
        credentials: {email, password},
        displayName,
        quotaBytes: quotaMegabytes * BYTES_PER_MEGABYTE,
    });
}

async function seedUsers(database, client) {
    const diningGroup = (await client.listAll('/groups')).find(({name}) => name === 'Dining');
    const accessByLogin = {viewer: {role: 'viewer'}, editor: {role: 'editor'}, limited: {role: 'operator', groupIds: [diningGroup.id]}};

    for (const [loginName, access] of Object.entries(accessByLogin)) {
        const {email, password, displayName} = TEST_LOGINS[loginName];

        await runAdminCommand({database}, {accountId: client.accountId, action: 'users.create'}, (command) =>
            addAccountUser(command, {email, password, displayName, ...access}),
        );
    }
}

async function seedHotel(server, onProgress) {
    const {database} = server;
    const client = await createOperator(server, TEST_LOGINS.operator, 1_000);

    onProgress('drawing and uploading the media');

    const media = await seedLibrary({database, client, library: LIBRARY, usedBytes: 486 * BYTES_PER_MEGABYTE, includesVideo: HAS_FFMPEG});

    const piePhoto = media.find(({name}) => name === PIE_PHOTO.name);

    await Promise.all([seedSigns(client, piePhoto), seedDocument(client, piePhoto.folderId)]);
    onProgress('pairing the screens');

    const screens = await seedScreens(server, client, await seedPlaylists(client, media));
    const now = new Date();

    await seedUsers(database, client);
    onProgress('recording a month of plays');
    await seedActivity({database, client, now});
    await seedAlerts({database, client, screens, now});
    await seedPlays(database, screens, now);
    await seedOutages(database, screens, now);

    return screens;
}

async function seedLowStorageAccount(server) {
    const client = await createOperator(server, TEST_LOGINS.lowStorage, 125);

    await seedLibrary({
        database: server.database,
        client,
        library: {artwork: CAFE_POSTERS.slice(0, 4)},
        usedBytes: 115 * BYTES_PER_MEGABYTE,
    });
}

/** A seed first creates the schema `dev` and last the table in it, so a schema without the table marks an interrupted one. */
async function deleteInterruptedSeed(database) {
    const {accountIds} = await database.queryRow(
        `SELECT array_agg(account_id) AS "accountIds" FROM users WHERE email = ANY($1)
         AND to_regnamespace('dev') IS NOT NULL AND to_regclass('dev.simulated_players') IS NULL`,
        [Object.values(TEST_LOGINS).map((login) => login.email)],
    );

    await database.query('DELETE FROM accounts WHERE id = ANY($1)', [accountIds]);
}

/**
 * Seeds a database that has no accounts, and leaves any other unchanged.
 *
 * @param {{url: string, database: object}} server
 * @returns {Promise<boolean>} Whether the database holds the seed, from this call or an earlier one.
 */
export async function seedDatabase(server, onProgress = () => {}) {
    const {database} = server;

    await deleteInterruptedSeed(database);

    if (!(await database.queryRow('SELECT FROM accounts LIMIT 1'))) {
        await database.query('CREATE SCHEMA IF NOT EXISTS dev; DROP TABLE IF EXISTS dev.simulated_players');
        await createOperator(server, TEST_LOGINS.empty, 5_000);
        await seedLowStorageAccount(server);

        const onlineScreens = (await seedHotel(server, onProgress)).filter((screen) => !screen.offlineMinutes);

        await saveSimulatedPlayers(
            database,
            onlineScreens.flatMap((screen) => screen.players),
        );
    }

    return Boolean(await database.queryRow("SELECT WHERE to_regclass('dev.simulated_players') IS NOT NULL"));
}
