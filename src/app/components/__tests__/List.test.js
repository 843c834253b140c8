/* eslint-disable @react-native/no-deep-imports -- The native commands have no public export. */
import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Commands as androidCommands} from 'react-native/Libraries/Components/RefreshControl/AndroidSwipeRefreshLayoutNativeComponent';
import {Commands as iosCommands} from 'react-native/Libraries/Components/RefreshControl/PullToRefreshViewNativeComponent';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {CardSegment, List, Text} from 'app/components';
import {useCollectionStatus} from 'app/store';
import {createInMemoryServer} from '../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../dev/testing/renderApp';

// The preset's mock omits the code that synchronizes the native spinner.
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl');

const NAMES = ['Lobby', 'Terrace', 'Till'];
const renderName = ({item}) => <Text>{item}</Text>;

function RefreshableList() {
    return <List data={NAMES} renderItem={renderName} loadState={useCollectionStatus('screens')} />;
}

test.each([
    ['ios', iosCommands],
    ['android', androidCommands],
])('on %s, the native spinner runs from a pull until the response', async (platform, commands) => {
    const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
    const setNativeRefreshing = jest.spyOn(commands, 'setNativeRefreshing').mockImplementation(() => {});
    const server = createInMemoryServer();
    const getNativeProps = () => screen.UNSAFE_root.find(({type, props}) => typeof type === 'string' && 'refreshing' in props).props;

    await renderWithProviders(<RefreshableList />, server);

    const releaseRequest = server.holdRequest('GET /screens');

    await runAndFlush(getNativeProps().onRefresh);
    expect(getNativeProps().refreshing).toBe(true);
    expect(setNativeRefreshing.mock.calls.map(([, isRefreshing]) => isRefreshing)).toEqual([]);

    await runAndFlush(releaseRequest);
    expect(getNativeProps().refreshing).toBe(false);
    platformProperty.restore();
});

test("the card's corners follow rows that change their order", async () => {
    const listNames = (flag) =>
        screen
            .UNSAFE_getAllByType(CardSegment)
            .filter(({props}) => props[flag])
            .map(({props}) => props.children.props.children);

    await renderWithProviders(<List data={NAMES} renderItem={renderName} />);
    await runAndFlush(() => screen.rerender(<List data={['Till', 'Lobby', 'Terrace']} renderItem={renderName} />));

    expect([listNames('isFirst'), listNames('isLast')]).toEqual([['Till'], ['Terrace']]);
});
