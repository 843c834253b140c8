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
