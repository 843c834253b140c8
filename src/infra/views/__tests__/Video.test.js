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
