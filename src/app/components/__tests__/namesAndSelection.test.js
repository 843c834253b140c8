import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text as NativeText, TextInput} from 'react-native';
import {enterText, pressControl, pressControls, setWindowWidth} from 'app/__tests__/interactions';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {NameText} from 'app/components';
import {TYPOGRAPHY} from 'app/theme';
import {runAndFlush} from '../../../../dev/testing/renderApp';

async function openOverlay(methodName, props) {
    const {overlays} = await renderWithProviders();
    const onClose = jest.fn();

    await runAndFlush(() => {
        overlays[methodName](props).then(onClose);
    });

    return onClose;
}

describe('NameText with 16 characters per line', () => {
    beforeAll(() => {
        setWindowWidth(390);
        Object.defineProperty(NativeText.prototype, 'offsetHeight', {
            configurable: true,
            get() {
                return Math.ceil(this.props.children.length / 16) * TYPOGRAPHY.body.lineHeight;
            },
        });
    });
    afterAll(() => delete NativeText.prototype.offsetHeight);

    test.each([
        ['Old Town menu board left', /^Old Town menu board left$/],
        ['Old Town bakery, ground floor, menu board left', /^Old Town.{0,8}….{0,5}board left$/],
        [`Old Town ${'bakery '.repeat(14)}board right`, /^Old Town.{0,8}….{0,5}board right$/],
    ])('shows both ends of %j, and announces all of it', async (name, expectedText) => {
        await renderWithProviders(<NameText headingLevel={1}>{name}</NameText>);

        expect(screen.getByRole('heading', {name})).toHaveTextContent(expectedText);
    });

    test('truncates each name of a recycled row independently of the previous one', async () => {
        const longName = `Old Town ${'bakery '.repeat(14)}board right`;
        const fittingName = 'Old Town menu board at the left';

        function EditableName() {
            const [name, setName] = useState(longName);

            return (
                <>
                    <NameText headingLevel={1}>{name}</NameText>
                    <TextInput onChangeText={setName} testID="name" />
                </>
            );
        }

        await renderWithProviders(<EditableName />);
        await enterText('name', fittingName);
        expect(screen.getByRole('heading')).toHaveTextContent(fittingName);

        await enterText('name', `New ${longName}`);
        expect(screen.getByRole('heading')).toHaveTextContent(/^New Old.{0,8}….{0,5}board right$/);
    });
});

describe('PromptDialog', () => {
    test('selects its text at the automatic focus on iOS, and not at a later one', async () => {
        await openOverlay('prompt', {title: 'Rename', initialValue: 'Lunch'});

        const input = Object.assign(screen.UNSAFE_getByType(TextInput).instance, {setSelection: jest.fn()});

        for (const eventName of ['focus', 'blur', 'focus']) {
            await runAndFlush(() => fireEvent(screen.getByTestId('dialog-input'), eventName));
        }

        expect(input.setSelection.mock.calls).toEqual([[0, 5]]);
    });

    test('submits despite a warning', async () => {
        const onClose = await openOverlay('prompt', {title: 'Rename', getWarning: (text) => text === 'Lunch' && 'In use'});

        expect(screen.queryByTestId('dialog-input-warning')).toBeNull();

        await enterText('dialog-input', 'Lunch');
        expect(screen.getByTestId('dialog-input-warning')).toHaveTextContent('In use');

        await pressControl('dialog-confirm');
        expect(onClose).toHaveBeenCalledWith('Lunch');
    });
});

test.each([
    ['till 2', ['picker-select-all'], [1, 2]],
    ['till 2', ['picker-select-all', 'picker-select-all'], []],
    ['no match', ['picker-select-all'], []],
])('with a checked option that the search %j hides, %j leaves %j checked', async (query, testIDs, expectedValues) => {
    const options = Array.from({length: 9}, (_, value) => ({value, label: `Till ${value}`}));
    const onClose = await openOverlay('pickOptions', {title: 'Screens', options, selectedValues: [1]});

    await enterText('picker-search', query);
    await pressControls(...testIDs, 'picker-confirm');

    expect(onClose).toHaveBeenCalledWith(expectedValues);
});
