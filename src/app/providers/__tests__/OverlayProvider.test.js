import {screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {Sheet, Text} from 'app/components';
import {runAndFlush} from '../../../../dev/testing/renderApp';

const CONFIRM_PROPS = {title: 'Restart?', confirmLabel: 'Restart'};
const OPTIONS = Array.from({length: 10_000}, (_, index) => ({value: index, label: `Kijelző ${index}`, disabled: index === 9_991}));

/** Returns a mock that receives the overlay's result. */
async function openOverlay(functionName, ...args) {
    const {overlays} = await renderWithProviders(<Text>Page</Text>);
    const onResult = jest.fn();

    await runAndFlush(() => {
        overlays[functionName](...args).then(onResult);
    });

    return onResult;
}

test.each([
    ['dialog-confirm', true],
    ['dialog-cancel', false],
])('confirm hides the page from screen readers until %s resolves it to %s', async (testID, expectedResult) => {
    const onResult = await openOverlay('confirm', CONFIRM_PROPS);

    expect(screen.queryByText('Page')).toBeNull();
    await pressControl(testID);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
    expect(screen.getByText('Page')).toBeOnTheScreen();
});

test('the backdrop dismisses an overlay, except at the second tap of the double tap that opened it', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    const onResult = await openOverlay('confirm', CONFIRM_PROPS);

    nowSpy.mockReturnValue(150);
    await pressControl('overlay-backdrop', {includeHiddenElements: true});
    expect(onResult).not.toHaveBeenCalled();

    nowSpy.mockRestore();
    await pressControl('overlay-backdrop', {includeHiddenElements: true});
    expect(onResult).toHaveBeenCalledWith(false);
    expect(screen.getByText('Page')).toBeOnTheScreen();
});

test('prompt validates, keeps its text when the submit fails, and resolves to the parsed value', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce({code: 'forbidden'});
    const onResult = await openOverlay('prompt', {title: 'New folder', onSubmit});

    await pressControl('dialog-confirm');
    expect(screen.getByTestId('dialog-input-error')).toHaveTextContent('Enter a name.');
    expect(onSubmit).not.toHaveBeenCalled();

    await enterText('dialog-input', ' Menus ');
    await pressControl('dialog-confirm');
    expect(screen.getByTestId('dialog-input-error')).toHaveTextContent("You don't have permission for this.");
    expect(onResult).not.toHaveBeenCalled();

    await pressControl('dialog-confirm');
    expect(onResult).toHaveBeenCalledWith('Menus');
});

test('showActionSheet resolves to the value of the pressed action', async () => {
    const onResult = await openOverlay('showActionSheet', {title: 'Menus', actions: [{value: 'rename', label: 'Rename'}]});

    await pressControl('action-rename');

    expect(onResult).toHaveBeenCalledWith('rename');
});

test('pickOption can resolve to null', async () => {
    const onResult = await openOverlay('pickOption', {
        title: 'Playlist',
        options: [{value: null, label: 'None'}, OPTIONS[0]],
        selectedValue: 0,
    });

    expect(screen.getByTestId('option-0')).toBeChecked();
    await pressControl('option-null');

    expect(onResult).toHaveBeenCalledWith(null);
});

test('pickOptions mounts few of 10,000 rows, and "Select all" adds the enabled matches of the search', async () => {
    const onResult = await openOverlay('pickOptions', {title: 'Assign', options: OPTIONS, selectedValues: [0, 1]});

    expect(screen.getAllByTestId(/^option-/).length).toBeLessThan(50);
    await pressControl('option-0');
    await enterText('picker-search', 'KIJELZO 991 9 19');
    await pressControl('picker-select-all');
    await enterText('picker-search', '9991');
    expect(screen.getByTestId('picker-select-all')).toHaveTextContent('Deselect all');
    await pressControl('picker-confirm');

    expect(onResult).toHaveBeenCalledWith([1, 1_991, 9_919]);
});

test("Android's back action closes only the top overlay, and a dirty sheet asks first", async () => {
    const backHandlers = new Set();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const pressBack = () => runAndFlush([...backHandlers].at(-1));

    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        backHandlers.add(handler);

        return {remove: () => backHandlers.delete(handler)};
    });

    const onResult = await openOverlay('showOverlay', Sheet, {title: 'Schedule', isDirty: true});

    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await pressBack();
    expect(screen.getByText('Schedule')).toBeOnTheScreen();

    await pressBack();
    await pressControl('dialog-confirm');
    expect(onResult).toHaveBeenCalledWith(undefined);
    expect(backHandlers.size).toBe(0);
    platform.restore();
});

test("a toast's action runs and closes it", async () => {
    const {overlays} = await renderWithProviders();
    const onPress = jest.fn();

    await runAndFlush(() => overlays.showToast({message: 'Removed', action: {label: 'Undo', onPress}}));
    await pressControl('toast-action');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('toast')).toBeNull();
});
