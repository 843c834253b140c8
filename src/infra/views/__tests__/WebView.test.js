import {render, screen} from '@testing-library/react-native';
import {WebView} from '../WebView';

jest.mock('react-native-webview', () => ({WebView: 'RNCWebView'}));

function createElement(props) {
    return <WebView url="https://menu.test" accessibilityLabel="Menu" {...props} />;
}

function queryNativeView() {
    return screen.queryByLabelText('Menu');
}

test.each([
    ['https://menu.test/lunch', true],
    ['about:srcdoc', true],
    ['http://menu.test', false],
    ['tel:123', false],
    ['file:///data', false],
    ['vitrina://screens', false],
])('a request for %s is allowed: %s', (url, isAllowed) => {
    render(createElement());

    expect(queryNativeView().props.originWhitelist).toEqual(['*']);
    expect(queryNativeView().props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

test('a source that is not https is not loaded, and reports one error', () => {
    const onError = jest.fn();

    render(createElement({url: 'http://menu.test', onError}));
    screen.rerender(createElement({url: 'http://menu.test', onError: () => onError()}));

    expect(queryNativeView()).toBeNull();
    expect(onError).toHaveBeenCalledTimes(1);
});

test('injects the script before and after the load, and remounts when it changes', () => {
    render(createElement());

    const initialView = queryNativeView();

    screen.rerender(createElement({injectedScript: 'hideOverlays()'}));

    expect(queryNativeView() === initialView).toBe(false);
    expect(queryNativeView().props).toMatchObject({
        injectedJavaScript: 'hideOverlays()\n;true;',
        injectedJavaScriptBeforeContentLoaded: 'hideOverlays()\n;true;',
    });
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])('%s reports an error', (eventName) => {
    const onError = jest.fn();

    render(createElement({onError}));
    queryNativeView().props[eventName]({nativeEvent: {}});

    expect(onError.mock.calls).toEqual([[]]);
});
