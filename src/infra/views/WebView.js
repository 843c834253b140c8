import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';

// The library hands a URL outside this list to the system, which would let a page open other apps.
const ALL_ORIGINS = ['*'];
const HTTPS_URL_PATTERN = /^https:\/\//i;
// iOS also asks about a page's inline frames.
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

function isRequestAllowed({url}) {
    return HTTPS_URL_PATTERN.test(url) || INLINE_FRAME_URLS.includes(url);
}

/** Without a handler, Android opens a page's new window in the browser. */
function ignoreNewWindow() {}

/** The library's default error view is untranslated. */
function renderEmptyErrorView() {
    return <View />;
}

/** @param {WebViewProps} props */
export function WebView({url, injectedScript, onLoad, onError, accessibilityLabel, style, testID}) {
    const isHttps = HTTPS_URL_PATTERN.test(url);
    // iOS reports an error when the script's last value is not serializable.
    const script = injectedScript ? `${injectedScript}\n;true;` : undefined;
    const reportError = () => onError?.();
    const reportRefusedUrl = useEffectEvent(reportError);

    useEffect(() => {
        if (!isHttps) {
            reportRefusedUrl();
        }
    }, [isHttps, url]);

    return (
        <View style={style} testID={testID}>
            {isHttps && (
                <NativeWebView
                    key={script}
                    source={{uri: url}}
                    accessibilityLabel={accessibilityLabel}
                    incognito
                    // Without it, a scroll view around the page takes every drag on Android.
                    nestedScrollEnabled
                    allowsInlineMediaPlayback
                    mediaCapturePermissionGrantType="deny"
                    originWhitelist={ALL_ORIGINS}
                    injectedJavaScriptBeforeContentLoaded={script}
                    injectedJavaScript={script}
                    onShouldStartLoadWithRequest={isRequestAllowed}
                    onOpenWindow={ignoreNewWindow}
                    onLoad={() => onLoad?.()}
                    onError={reportError}
                    onRenderProcessGone={reportError}
                    onContentProcessDidTerminate={reportError}
                    renderError={renderEmptyErrorView}
                />
            )}
        </View>
    );
}
