import {createContext, useCallback, useContext, useReducer, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

/** The key of the list item that a recycled cell shows. A Picture discards its previous image when the key changes. */
export const RecyclingKeyContext = createContext(null);

function ImageLayer({uri, resizeMode, onLoaded, onFailed}) {
    const handleLoad = useCallback(() => onLoaded(uri), [onLoaded, uri]);
    const handleError = useCallback(() => onFailed(uri), [onFailed, uri]);

    return (
        <Image
            source={{uri}}
            resizeMode={resizeMode}
            fadeDuration={0}
            onLoad={handleLoad}
            onError={handleError}
            style={StyleSheet.absoluteFill}
        />
    );
}

// One entry for each of the two layers.
const appendFailedUri = (failedUris, uri) => [...failedUris, uri].slice(-2);

function ImageLayers({uri, placeholderUri, resizeMode = 'contain', fallback = null}) {
    // The image beneath `uri` while that loads. It starts as `uri` itself, so that the first load causes no render.
    const [baseUri, setBaseUri] = useState(placeholderUri ?? uri);
    const [failedUris, addFailedUri] = useReducer(appendFailedUri, []);
    const layerUris = [...new Set([baseUri ?? placeholderUri, uri])].filter((layerUri) => layerUri && !failedUris.includes(layerUri));

    if (!uri || layerUris.length === 0) {
        return fallback;
    }

    return layerUris.map((layerUri) => (
        <ImageLayer key={layerUri} uri={layerUri} resizeMode={resizeMode} onLoaded={setBaseUri} onFailed={addFailedUri} />
    ));
}

/**
 * An image that fills its parent. When `uri` changes, the previous image stays until the new one has loaded.
 *
 * @param {object} props
 * @param {?string} props.uri
 * @param {?string} [props.placeholderUri] A smaller version that shows first.
 * @param {'contain' | 'cover' | 'stretch'} [props.resizeMode]
 * @param {ReactNode} [props.fallback] Rendered when `uri` is null or fails to load.
 */
export function Picture(props) {
    return <ImageLayers key={useContext(RecyclingKeyContext)} {...props} />;
}
