import {useEffect, useState} from 'react';
import {useActions, useConnection} from 'app/store';
import {computePreviewSize} from 'core/signs/previewSizes';

const DEBOUNCE_MS = 200;
const EMPTY_PREVIEW = {pictureUrls: [], unsupportedCharacters: []};

/**
 * Asks the server for a picture of `sign` in each of `aspectRatios`. The previous pictures stay until the next ones arrive, and while `sign`
 * is null. `isCurrent` is true when they are those of the arguments, and `isOutdated` when no newer ones are expected.
 */
export function useSignPreview(sign, aspectRatios) {
    const {previewSign} = useActions();
    const {status} = useConnection();
    const [preview, setPreview] = useState(EMPTY_PREVIEW);
    const [error, setError] = useState(null);
    const [retryCount, setRetryCount] = useState(0);
    const requestJson = sign && JSON.stringify({sign, sizes: aspectRatios.map(computePreviewSize)});

    useEffect(() => {
        let isLatest = true;

        function loadPreview() {
            previewSign(JSON.parse(requestJson)).then(
                (response) => {
                    if (isLatest) {
                        setPreview({...response, requestJson});
                        setError(null);
                    }
                },
                (previewError) => isLatest && setError(previewError),
            );
        }

        const timer = requestJson && setTimeout(loadPreview, DEBOUNCE_MS);

        return () => {
            isLatest = false;
            clearTimeout(timer);
        };
    }, [previewSign, requestJson, status, retryCount]);

    return {
        ...preview,
        error,
        isCurrent: preview.requestJson === requestJson,
        isOutdated: !sign || error !== null,
        retryPreview: () => setRetryCount(retryCount + 1),
    };
}
