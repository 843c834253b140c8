import {addCalendarDays, getZonedDateEndMs, getZonedTime} from '@vitrina/contract';
import pMap from 'p-map';
import {LATEST_PLAYER_VERSION} from '../../server/features/screens/latestPlayerVersion.js';
import {registerClone} from '../../server/features/screens/registrations.js';
import {createToken, hashToken} from '../../server/platform/http/tokens.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {startSimulatedPlayer} from '../simulatedPlayers/simulatedPlayer.js';
import {
    ALL_DAY,
    createDailySchedule,
    DURATIONS_SEC_BY_MEDIA_NAME,
    END_DAY_OFFSETS_BY_MEDIA_NAME,
    PLAYLISTS,
    SCREENS,
    TIME_ZONE,
} from './hotel.js';
import {seedGroups} from './seedGroups.js';

function selectByNames(records, names) {
    return names.flatMap((name) => records.filter((record) => record.name === name));
}

function getLocalDate(dayOffset) {
    return addCalendarDays(getZonedTime(Date.now(), TIME_ZONE).date, dayOffset);
}

function createItemSchedule(endDayOffset) {
    return endDayOffset && {...createDailySchedule(ALL_DAY), endDate: getLocalDate(endDayOffset)};
}

function createAppendedOverride(playlist) {
    return playlist && {playlistId: playlist.id, mode: 'append', expiresAt: new Date(getZonedDateEndMs(getLocalDate(2), TIME_ZONE))};
}

export function seedPlaylists(client, media) {
    return pMap(PLAYLISTS, ({name, hours, mediaNames}) =>
        client.post('/playlists', {
            name,
            schedule: hours && createDailySchedule(hours),
            items: selectByNames(media, mediaNames).map((item) => ({
                mediaId: item.id,
                durationSec: DURATIONS_SEC_BY_MEDIA_NAME[item.name],
                schedule: createItemSchedule(END_DAY_OFFSETS_BY_MEDIA_NAME[item.name]),
            })),
        }),
    );
}

/** Resolves to a simulated player whose storage was copied from `player`. */
async function seedClone({database}, screenId, player) {
    const playerToken = createToken();

    await registerClone(database, {
        screenId,
        copiedTokenHash: hashToken(player.playerToken),
        tokenHash: hashToken(playerToken),
        now: new Date(),
    });

    return {...player, playerToken};
}

/** Pairs and configures each of SCREENS. Resolves to them with their `id`, `playlists` and simulated `players`. */
export async function seedScreens(server, client, allPlaylists) {
    const allGroups = await seedGroups(client, allPlaylists);

    async function seedScreen(screen) {
        const {name, resolution = '1920x1080', playerVersion = LATEST_PLAYER_VERSION, firstItemIndex = 0} = screen;
        const playlists = selectByNames(allPlaylists, screen.playlistNames);
        const groups = allGroups.filter(({screenNames}) => screenNames.includes(name));
        const groupIds = groups.map((group) => group.id);
        const ownPlaylists = playlists.filter((playlist) => !groups.some((group) => group.playlistId === playlist.id));
        const [playlistId, ...additionalPlaylistIds] = ownPlaylists.map((playlist) => playlist.id);
        const {playerToken, pairingCode} = await client.post('/player/register', {playerVersion, resolution});
        const {id} = await client.post('/screens/pair', {code: pairingCode, name, playlistId, groupIds, timeZone: TIME_ZONE});
        const player = {playerToken, playerVersion, resolution, firstItemIndex, fault: screen.fault};
        const contentOverride = createAppendedOverride(selectByNames(allPlaylists, [screen.appendedPlaylistName])[0]);

        await client.patch(`/screens/${id}`, {additionalPlaylistIds, contentOverride, ...screen.settings});

        // An offline screen runs once, to apply its config and leave a screenshot.
        if (screen.offlineMinutes) {
            const simulatedPlayer = await startSimulatedPlayer(server, player);

            // offlineCapable is in the player's last message, so no later write changes lastSeenAt.
            await waitUntil(async () => (await client.get(`/screens/${id}`)).offlineCapable).finally(simulatedPlayer.stop);
        }

        return {...screen, id, playlists, players: screen.hasClone ? [player, await seedClone(server, id, player)] : [player]};
    }

    return pMap(SCREENS, seedScreen, {concurrency: 3});
}
