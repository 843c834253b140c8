import {fireEvent, screen} from '@testing-library/react-native';
import {expectToast, pressControls} from 'app/__tests__/interactions';
import {buildScreen} from '../../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../../dev/testing/renderApp';
import {poster, renderMediaPath, video} from '../../__tests__/mediaFixtures';

const LEFT_HALF = {x: 0, y: 0, width: 0.5, height: 1};

const emitEvent = (testID, name, event) => runAndFlush(() => fireEvent(screen.getByTestId(testID), name, event));

test('crops to the shape of a rotated screen, and Undo restores the original', async () => {
    const screens = [buildScreen({name: 'Window', resolution: '1920x1080', rotation: 90})];
    const {server} = await renderMediaPath(`media/${poster.id}`, {data: {screens}});

    await pressControls('media-edit', 'crop-shape-0', 'crop-buttons', 'crop-x-decrease');
    expect(screen.getByTestId('crop-size')).toHaveTextContent('608 × 1080');
    expect(screen.getByTestId('crop-height-increase')).toBeDisabled();

    await pressControls('edit-save');
    expect(server.getRecord('media', poster.id).edits.crop).toEqual({x: 0.291796875, y: 0, width: 0.31640625, height: 1});
    expect(screen.getByTestId('media-fact-edits')).toHaveTextContent('EditsCropped');

    await pressControls('toast-action');
    expect(server.getRecord('media', poster.id).edits).toBeUndefined();

    await pressControls('media-edit', 'crop-shape-0', 'edit-save', 'media-edit');
    expect(screen.getByTestId('crop-shape-0')).toBeChecked();
});

test("shows someone else's edit instead of overwriting it, and Undo leaves a later one", async () => {
    const {server} = await renderMediaPath(`media/${poster.id}`);
    const headers = {authorization: `Bearer ${server.createSession().accessToken}`};
    const editElsewhere = (crop) =>
        runAndFlush(() => server.sendRequest({method: 'PATCH', path: `/media/${poster.id}/edits`, headers, body: {crop}}));

    await pressControls('media-edit', 'crop-buttons', 'crop-height-decrease');
    await editElsewhere(LEFT_HALF);
    await pressControls('edit-save');
    expect(screen.getByTestId('edit-conflict')).toBeOnTheScreen();
    expect(screen.getByTestId('crop-size')).toHaveTextContent('960 × 1080');
    expect(server.getRecord('media', poster.id).edits.crop).toEqual(LEFT_HALF);

    await pressControls('edit-reset', 'edit-save');
    expect(server.getRecord('media', poster.id).edits).toBeUndefined();

    await editElsewhere({...LEFT_HALF, x: 0.5});
    await pressControls('toast-action');
    expectToast('Not undone, because it has changed since.');
    expect(server.getRecord('media', poster.id).edits.crop.x).toBe(0.5);
});

test('trims and mutes without a drag, and previews only the selected part', async () => {
    const {server} = await renderMediaPath(`media/${video.id}`);

    await pressControls('media-edit', 'trim-startSec-increase', 'trim-mute');
    await emitEvent('trim-handle-endSec', 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
    expect(screen.getByTestId('trim-length')).toHaveTextContent('Plays 28 s of 30 s');
    expect(screen.getByTestId('trim-video')).toHaveProp('seekTarget', {positionSec: 28.5});
    expect(server.getRecord('media', video.id).frameStripUrl).toBeDefined();

    await pressControls('trim-play');
    // The position from before the seek.
    await emitEvent('trim-video', 'progress', {currentTime: 28.5});
    expect(screen.getByTestId('trim-video').props).toMatchObject({paused: false, muted: true, seekTarget: {positionSec: 0.5}});

    await emitEvent('trim-video', 'progress', {currentTime: 1});
    await emitEvent('trim-video', 'progress', {currentTime: 28.6});
    expect(screen.getByTestId('trim-video')).toHaveProp('paused', true);

    await pressControls('edit-save');
    expect(server.getRecord('media', video.id).edits).toEqual({crop: null, trim: {startSec: 0.5, endSec: 28.5}, isMuted: true});
});
