import {startBundler} from '../preview/startBundler.js';
import {APP_PAGE, DEV_TOOLS_PAGE, startPreviewServer} from '../preview/startPreviewServer.js';

const PROGRESS_INTERVAL_MS = 4_000;

/** Starts the preview in watch mode, and resolves when its bundles are built, so that the first visit does not wait for them. */
export async function startPreview({mode, onProgress, ...serverOptions}) {
    let reportedAtMs = performance.now();
    let reportedFileCount = 0;

    function reportProgress({transformedFileCount}) {
        if (transformedFileCount > reportedFileCount && performance.now() - reportedAtMs > PROGRESS_INTERVAL_MS) {
            reportedFileCount = transformedFileCount;
            reportedAtMs = performance.now();
            onProgress(`${transformedFileCount} modules compiled`);
        }
    }

    const bundler = await startBundler({mode, onProgress: reportProgress, onError: (error) => console.error(error.message)});
    const server = await startPreviewServer({...serverOptions, serveBundle: bundler.serveBundle, hasDevTools: true});

    for (const {entry} of [APP_PAGE, DEV_TOOLS_PAGE]) {
        const response = await fetch(`${server.url}/${entry}.bundle`);

        await response.arrayBuffer();

        if (!response.ok) {
            throw new Error(`Metro could not build ${entry}.js`);
        }
    }

    return {url: server.url, stop: () => Promise.all([server.close(), bundler.close()])};
}
