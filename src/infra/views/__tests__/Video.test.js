import {render, screen} from '@testing-library/react-native';
import {Video} from '../Video';

jest.mock('react-native-video', () => 'RCTVideo');

test.each([
    [true, {disableFocus: true, mixWithOthers: 'mix'}],
    [false, {disableFocus: false, mixWithOthers: 'inherit'}],
])('takes the audio focus only with sound (muted: %s)', (muted, expectedAudioProps) => {
    render(<Video uri="file:///a.mov" muted={muted} repeat testID="video" />);

    expect(screen.getByTestId('video').props).toMatchObject({
        source: {uri: 'file:///a.mov'},
        resizeMode: 'contain',
        repeat: true,
        muted,
        ...expectedAudioProps,
    });
});

test('seeks once for each seekTarget', () => {
    const seek = jest.fn();
    const seekTarget = {positionSec: 4.5};

    render(<Video uri="file:///a.mov" />, {createNodeMock: () => ({seek})});
    screen.rerender(<Video uri="file:///a.mov" seekTarget={seekTarget} />);
    screen.rerender(<Video uri="file:///a.mov" seekTarget={seekTarget} paused />);
    screen.rerender(<Video uri="file:///a.mov" seekTarget={{positionSec: 4.5}} />);
    expect(seek.mock.calls).toEqual([[4.5], [4.5]]);
});
