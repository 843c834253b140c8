import {fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions, RefreshControl} from 'react-native';
import {runAndFlush} from '../../../dev/testing/renderApp';

/** Does not wait for the handler's own promise, which can depend on a later press. */
export function pressControl(testID, queryOptions) {
    return runAndFlush(() => {
        fireEvent.press(screen.getByTestId(testID, queryOptions));
    });
}

export async function pressControls(...testIDs) {
    for (const testID of testIDs) {
        await pressControl(testID);
    }
}

export function enterText(testID, text) {
    return runAndFlush(() => fireEvent.changeText(screen.getByTestId(testID), text));
}

export function pullToRefresh(pageTestID) {
    return runAndFlush(within(screen.getByTestId(pageTestID)).UNSAFE_getByType(RefreshControl).props.onRefresh);
}

export async function signIn({email, password}) {
    await enterText('sign-in-email', email);
    await enterText('sign-in-password', password);
    await pressControl('sign-in-submit');
}

export async function returnFromBackground(device, backgroundDurationMs) {
    await runAndFlush(() => device.setForeground(false));

    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + backgroundDurationMs);

    await runAndFlush(() => device.setForeground(true));
    clock.mockRestore();
}

export function setWindowWidth(width) {
    Dimensions.set({window: {width, height: 844, scale: 1, fontScale: 1}});
}

export function expectToast(text) {
    expect(screen.getByTestId('toast')).toHaveTextContent(text, {exact: false});
}
