import {fireEvent, screen} from '@testing-library/react-native';
import {startTransition, use, useImperativeHandle, useState} from 'react';
import {Image, RefreshControl} from 'react-native';
import {pressControl} from 'app/__tests__/interactions';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {Button, List, SwitchRow, Text, Thumbnail} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {renderApp, runAndFlush} from '../../../../dev/testing/renderApp';
import {RecyclingKeyContext} from '../basics/Picture';

const listImages = () => screen.UNSAFE_queryAllByType(Image);
const listUris = () => listImages().map(({props}) => props.source.uri);

test('Button ignores presses until the promise of onPress settles', async () => {
    let resolvePress;
    const onPress = jest.fn(() => new Promise((resolve) => (resolvePress = resolve)));

    await renderWithProviders(<Button label="Save" onPress={onPress} testID="save" />);
    await pressControl('save');
    await pressControl('save');
    expect(onPress).toHaveBeenCalledTimes(1);

    await runAndFlush(resolvePress);
    await pressControl('save');
    expect(onPress).toHaveBeenCalledTimes(2);
});

test('only controls with isWrite are disabled offline', async () => {
    const {device} = await renderWithProviders(
        <>
            <SwitchRow isWrite label="Sound" checked onChange={jest.fn()} />
            <Button label="Open" onPress={jest.fn()} />
        </>,
    );

    await runAndFlush(() => device.setConnected(false));
    expect(screen.getByRole('switch', {name: 'Sound', checked: true})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Open'})).toBeEnabled();

    await runAndFlush(() => device.setConnected(true));
    expect(screen.getByRole('switch')).toBeEnabled();
});

test('useWriteAction is pending during the write and shows its error as a toast', async () => {
    let rejectWrite;

    function SaveButton() {
        const [save, isSaving] = useWriteAction(() => new Promise((_, reject) => (rejectWrite = reject)));

        return <Button label="Save" onPress={save} busy={isSaving} testID="save" />;
    }

    await renderWithProviders(<SaveButton />);
    await pressControl('save');
    expect(screen.getByTestId('save')).toBeBusy();

    await runAndFlush(() => rejectWrite({code: 'forbidden'}));
    expect(screen.getByTestId('toast')).toHaveTextContent("You don't have permission for this.");
    expect(screen.getByTestId('save')).toBeEnabled();
});

test("Thumbnail keeps the previous picture until the next one loads, but never a recycled row's", async () => {
    const buildThumbnail = (itemKey, uri) => (
        <RecyclingKeyContext value={itemKey}>
            <Thumbnail uri={uri} />
        </RecyclingKeyContext>
    );

    await renderWithProviders(buildThumbnail('a', 'first'));
    fireEvent(listImages()[0], 'load');
    screen.rerender(buildThumbnail('a', 'second'));
    expect(listUris()).toEqual(['first', 'second']);

    fireEvent(listImages()[1], 'load');
    expect(listUris()).toEqual(['second']);

    screen.rerender(buildThumbnail('b', 'third'));
    expect(listUris()).toEqual(['third']);

    fireEvent(listImages()[0], 'error');
    expect(listUris()).toEqual([]);
});

test('a picture and its placeholder that both fail are not requested again', async () => {
    await renderWithProviders(<Thumbnail uri="full" placeholderUri="small" />);
    fireEvent(listImages()[0], 'error');
    expect(listUris()).toEqual(['full']);

    fireEvent(listImages()[0], 'error');
    expect(listUris()).toEqual([]);
});

test('List shows a skeleton, an error with Retry, its empty state, and keeps its rows when a refresh fails', async () => {
    const error = {code: 'timeout'};
    const refreshData = jest.fn(async () => error);
    const buildList = (data, loadState) => (
        <List
            data={data}
            renderItem={({item}) => <Text>{item}</Text>}
            loadState={{refreshData, isRefreshing: false, ...loadState}}
            emptyState={<Text>No screens</Text>}
        />
    );

    await renderWithProviders(buildList([], {hasData: false}));
    expect(screen.getByTestId('skeleton')).toBeOnTheScreen();

    screen.rerender(buildList([], {hasData: false, error}));
    await pressControl('retry');
    expect(refreshData).toHaveBeenCalledTimes(1);

    screen.rerender(buildList([], {hasData: true}));
    expect(screen.getByText('No screens')).toBeOnTheScreen();

    screen.rerender(buildList(['Lobby'], {hasData: true, error}));
    await runAndFlush(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
    expect(screen.getByText('Lobby')).toBeOnTheScreen();
    expect(screen.getByTestId('toast')).toHaveTextContent('The server took too long to answer. Try again.');
});

describe('connection state of a Page', () => {
    const LAST_UPDATED_PATTERN = /Last updated .*\d\d:\d\d/;

    test('an offline launch shows cached data below the banner, which goes when the connection returns', async () => {
        const {device, relaunchApp} = await renderApp();

        await relaunchApp(() => device.setConnected(false));
        expect(screen.getByText("You're offline.")).toBeOnTheScreen();
        expect(screen.getByTestId('connection-banner')).toHaveTextContent(LAST_UPDATED_PATTERN);
        expect(screen.queryByTestId('skeleton')).toBeNull();

        await runAndFlush(() => device.setConnected(true));
        expect(screen.queryByTestId('last-updated')).toBeNull();
    });

    test('an unreachable server has its own banner', async () => {
        const {server, relaunchApp} = await renderApp();

        await relaunchApp(() => server.setReachable(false));

        expect(screen.getByText("Can't reach the server.")).toBeOnTheScreen();
    });

    test('cached data has a note, and no banner, until its refresh ends', async () => {
        const {server, relaunchApp} = await renderApp();
        const releaseRequest = server.holdRequest('GET /dashboard');

        await relaunchApp();
        expect(screen.getByTestId('last-updated')).toHaveTextContent(LAST_UPDATED_PATTERN);
        expect(screen.queryByTestId('connection-banner')).toBeNull();

        await runAndFlush(releaseRequest);
        expect(screen.queryByTestId('last-updated')).toBeNull();
    });
});

describe('with a low-priority render that never commits', () => {
    const pendingPromise = new Promise(() => {});
    const stateRef = {current: null};

    function SuspendedContent() {
        return use(pendingPromise);
    }

    function StateOwner({renderState}) {
        const [state, setState] = useState({});

        useImperativeHandle(stateRef, () => ({patchState: (changes) => setState((current) => ({...current, ...changes}))}));

        return renderState(state);
    }

    const patchState = (changes) => stateRef.current.patchState(changes);

    test('List keeps rendering the committed data', async () => {
        const committedNames = ['Lobby'];
        const renderState = ({names = committedNames, suffix = ''}) => (
            <>
                <List data={names} renderItem={({item}) => <Text>{item + suffix}</Text>} />
                {names !== committedNames && <SuspendedContent />}
            </>
        );

        await renderWithProviders(<StateOwner renderState={renderState} />);
        await runAndFlush(() => startTransition(() => patchState({names: ['Lobby', 'Terrace', 'Till']})));
        await runAndFlush(() => patchState({suffix: ' 2'}));

        expect(screen.getByText('Lobby 2')).toBeOnTheScreen();
        expect(screen.queryByText(/Terrace/)).not.toBeOnTheScreen();
    });
});
