import {createSequencer} from '../sequencer.js';

export const LOAD_DELAY_MS = 100;

export function createContent(mediaIds, {id = 'playlist', ...itemFields} = {}) {
    return {
        id,
        items: [...mediaIds].map((mediaId) => ({
            mediaId,
            url: `/files/${mediaId}`,
            file: {path: `/files/${mediaId}`},
            durationSec: 10,
            ...itemFields,
        })),
    };
}

/** `outcomes` maps a mediaId to "error" or "stall". Other media load after LOAD_DELAY_MS. */
export function createHarness(outcomes = {}) {
    const harness = {layers: new Set(), visibleLayer: null, loadedIds: [], playedIds: [], visibleIds: []};

    function createLayer(item, events) {
        const layer = {
            item,
            events,
            updateItem: (nextItem) => Object.assign(layer, {item: nextItem}),
            playItem: () => Object.assign(harness, {visibleLayer: layer}),
            dispose() {
                harness.layers.delete(layer);
                harness.visibleLayer = harness.visibleLayer === layer ? null : harness.visibleLayer;
            },
        };

        if (outcomes[item.mediaId] !== 'stall') {
            setTimeout(outcomes[item.mediaId] === 'error' ? events.onError : events.onLoad, LOAD_DELAY_MS);
        }

        harness.layers.add(layer);
        harness.loadedIds.push(item.mediaId);

        return layer;
    }

    // "-" stands for an empty panel.
    function recordVisibleId() {
        const visibleId = harness.visibleLayer?.item.mediaId ?? '-';

        if (harness.visibleIds.at(-1) !== visibleId) {
            harness.visibleIds.push(visibleId);
        }
    }

    const playLog = {
        startPlay: (mediaId) => harness.playedIds.push(mediaId),
        setPaused: (isPaused) => Object.assign(harness, {isPaused}),
        endPlay() {},
    };

    return Object.assign(harness, createSequencer({createLayer, getTime: () => Date.now(), playLog, onChange: recordVisibleId}));
}

export function playFor(harness, content, durationMs) {
    harness.setContent(content);
    jest.advanceTimersByTime(durationMs);

    return harness;
}
