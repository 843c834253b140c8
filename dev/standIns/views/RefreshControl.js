import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {trackPullGesture} from './trackPullGesture.js';

const REFRESH_DISTANCE = 90;
const INDICATOR_SIZE = 40;
const INDICATOR_MAX_OFFSET = 56;
const MAX_PULL_RATIO = 1.6;

/** Pull-to-refresh in Android's style. react-native-web passes the scroll view as `children`, and a copy of its style as `style`. */
export function RefreshControl({
    refreshing,
    onRefresh,
    enabled = true,
    colors,
    tintColor,
    progressBackgroundColor = '#fff',
    style,
    children,
}) {
    const containerRef = useRef(null);
    const [pullDistance, setPullDistance] = useState(0);
    const pullRatio = refreshing ? 1 : Math.min(pullDistance / REFRESH_DISTANCE, MAX_PULL_RATIO);
    const {flex, flexGrow, flexShrink} = StyleSheet.flatten(style);

    const releasePull = useEffectEvent((distance) => {
        setPullDistance(0);

        if (distance >= REFRESH_DISTANCE && !refreshing) {
            onRefresh();
        }
    });

    useEffect(() => {
        if (enabled) {
            return trackPullGesture(containerRef.current.firstElementChild, {
                onPull: setPullDistance,
                onRelease: (distance) => releasePull(distance),
            });
        }
    }, [enabled]);

    return (
        <View ref={containerRef} style={[styles.container, {flex, flexGrow, flexShrink}]} testID="refresh-control">
            {children}
            {pullRatio > 0 && (
                <View
                    style={[
                        styles.indicator,
                        {
                            backgroundColor: progressBackgroundColor,
                            opacity: pullRatio,
                            top: pullRatio * INDICATOR_MAX_OFFSET - INDICATOR_SIZE,
                        },
                    ]}
                    testID="refresh-indicator">
                    <ActivityIndicator
                        aria-label="Refreshing"
                        color={colors?.[0] ?? tintColor}
                        animating={refreshing}
                        hidesWhenStopped={false}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {overflowY: 'clip'},
    indicator: {
        position: 'absolute',
        alignSelf: 'center',
        justifyContent: 'center',
        width: INDICATOR_SIZE,
        height: INDICATOR_SIZE,
        borderRadius: INDICATOR_SIZE / 2,
        boxShadow: '0 1px 6px rgba(0, 0, 0, 0.25)',
        pointerEvents: 'none',
    },
});
