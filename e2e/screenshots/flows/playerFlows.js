import {MS_PER_HOUR} from '@vitrina/contract';
import {createPosterAccount} from '../posterAccount.js';

async function disconnectPlayer({page}) {
    await page.routeWebSocket('**/player/socket', (socket) => socket.close());
    await page.reload();
}

export async function capturePlayback({openApp, openPlayer, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const player = await openPlayer();
    const {id} = await player.pairScreen(user, {playlistId: playlist.id});
    const contentOverride = {mediaId: mediaItems[1].id, expiresAt: new Date(Date.now() + MS_PER_HOUR).toISOString()};

    await player.captureState('playing', 'current-item');
    await user.patch(`/screens/${id}`, {contentOverride});

    const app = await openApp({user, path: `/screens?selectedId=${id}`});

    await app.captureState('content-override');
    await disconnectPlayer(player);
    await player.captureState('playing-disconnected', 'current-item');

    const unpairedPlayer = await openPlayer();

    await unpairedPlayer.readPairingCode();

    const message = unpairedPlayer.page.getByRole('status');
    const instruction = await message.textContent();

    await disconnectPlayer(unpairedPlayer);
    await message.filter({hasText: /\S/, hasNotText: instruction}).waitFor();
    await unpairedPlayer.captureState('pairing-disconnected', 'pairing-screen');
}

export async function capturePlayerSetup({openPlayer, harness, locale}) {
    const {database} = harness.server;
    const {user, playlist} = await createPosterAccount(harness, {locale});
    const player = await openPlayer();
    const {id} = await player.pairScreen(user, {playlistId: playlist.id});
    const sendCommand = (command, body) => user.post(`/screens/${id}/${command}?confirm=true`, body);

    await player.page.getByTestId('current-item').waitFor();
    await sendCommand('calibrate', {});
    await player.captureState('calibration-frames', 'calibration-screen');
    await sendCommand('calibrate', {insets: {top: 0.05, right: 0.05, bottom: 0.05, left: 0.05}});
    await player.captureState('calibration-outline', 'calibration-outline');
    await sendCommand('stop-calibrate');

    // Without its revocation the replaced token is unknown, as after the loss of the database.
    player.allowError(/status of 401/);
    await database.query('UPDATE players SET token_hash = sha256(token_hash) WHERE screen_id = $1', [id]);
    await database.query('DELETE FROM revoked_player_tokens');
    await player.page.reload();
    await player.captureState('recovery-code', 'pairing-code');
}
