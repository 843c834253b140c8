/** Sets the `src` of an image or video element to the result of `urlPromise`. Returns a function that cancels this and revokes the URL. */
export function attachSource(element, urlPromise) {
    let isAttached = true;

    urlPromise.then((url) => isAttached && (element.src = url));

    return function detachSource() {
        isAttached = false;
        urlPromise.then((url) => URL.revokeObjectURL(url));
    };
}
