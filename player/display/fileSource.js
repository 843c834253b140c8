/** Sets the `src` of an image or video element to the result of `urlPromise`. Returns a function that removes and revokes it. */
export function attachSource(element, urlPromise) {
    let isAttached = true;

    urlPromise.then((url) => isAttached && (element.src = url));

    return function detachSource() {
        isAttached = false;
        element.removeAttribute('src');
        urlPromise.then((url) => URL.revokeObjectURL(url));
    };
}
