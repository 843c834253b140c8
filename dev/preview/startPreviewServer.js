import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import {FONT_DIRECTORY} from '../paths.js';
import {registerMailboxRoutes} from './mailboxRoutes.js';
import {renderPage} from './renderPage.js';

export const APP_PAGE = {title: 'Vitrina', entry: 'dev/preview/index', stylesheet: 'app.css'};
export const DEV_TOOLS_PAGE = {title: 'Vitrina dev tools', entry: 'dev/devTools/index', stylesheet: 'devTools.css'};

/**
 * Serves the app at every path, and the dev tools page at /dev-tools.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {Function} options.serveBundle The Fastify handler of the bundles and their source maps.
 * @param {boolean} [options.hasDevTools]
 * @param {object[]} [options.mailMessages] What the dev tools' mailbox shows.
 */
export async function startPreviewServer({apiUrl, serveBundle, hasDevTools = false, mailMessages = [], host = '127.0.0.1', port = 0}) {
    const app = Fastify({forceCloseConnections: true});

    function addPage(routePath, page) {
        const html = renderPage({...page, config: {apiUrl}});

        app.get(routePath, (request, reply) => reply.type('text/html; charset=utf-8').send(html));
        app.get(`/${page.entry}.bundle`, serveBundle);
        app.get(`/${page.entry}.map`, serveBundle);
    }

    app.register(fastifyStatic, {root: fileURLToPath(new URL('public', import.meta.url)), wildcard: false});
    app.register(fastifyStatic, {root: FONT_DIRECTORY, prefix: '/fonts/', maxAge: '1d', decorateReply: false});
    addPage('/*', APP_PAGE);

    if (hasDevTools) {
        addPage('/dev-tools', DEV_TOOLS_PAGE);
        registerMailboxRoutes(app, mailMessages);
    }

    return {url: await app.listen({host, port}), close: () => app.close()};
}
