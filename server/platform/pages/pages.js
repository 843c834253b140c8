import path from 'node:path';
import {fileURLToPath} from 'node:url';
import accepts from '@fastify/accepts';
import formBody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import {LOCALES} from '@vitrina/contract';
import {z} from 'zod';
import {ROOT_DIRECTORY} from '../../config.js';
import {renderPage} from './renderPage.js';

export const PAGE_ROUTE_OPTIONS = {config: {access: 'public'}, schema: {hide: true}};

/** Makes the routes of the plugin `app` take forms instead of JSON. Register pages in a plugin apart from the API's routes. */
export async function enablePages(app) {
    app.removeAllContentTypeParsers();
    await app.register(formBody);
    await app.register(accepts);
}

/** The query's `lang` precedes Accept-Language. */
export function getPageLocale(request) {
    return LOCALES.find((locale) => locale === request.query.lang) ?? (request.language([...LOCALES]) || LOCALES[0]);
}

/** @param {(locale: string) => import('./renderPage.js').Page} createPage */
export function sendPage(reply, statusCode, createPage) {
    const locale = getPageLocale(reply.request);

    return reply
        .code(statusCode)
        .type('text/html; charset=utf-8')
        .send(renderPage(locale, createPage(locale)));
}

/** Redirects after a successful POST, and keeps the query's `lang`. */
export function redirectToPage(reply, pagePath) {
    return reply.redirect(reply.request.query.lang ? `${pagePath}?lang=${getPageLocale(reply.request)}` : pagePath, 303);
}

/** Returns the string `name` of a query or a form. A missing or repeated one counts as empty. */
export function getTextField(fields, name) {
    return typeof fields?.[name] === 'string' ? fields[name] : '';
}

/** Returns the submitted `values`, and either the parsed `data` or the first reason of each invalid field in `errors`. */
export function parseForm(request, objectSchema) {
    const values = Object.fromEntries(Object.keys(objectSchema.shape).map((name) => [name, getTextField(request.body, name)]));
    const {data, error} = objectSchema.safeParse(values);

    return {values, data, errors: error && Object.fromEntries(error.issues.map((issue) => [issue.path[0], issue.params.reason]).reverse())};
}

/** Serves the fonts and the script that every page loads. */
export async function registerPageAssets(app) {
    await app.register(fastifyStatic, {root: path.join(ROOT_DIRECTORY, 'assets/fonts'), serve: false, maxAge: '30d'});

    app.get(
        '/pages/fonts/:name',
        {...PAGE_ROUTE_OPTIONS, schema: {hide: true, params: z.object({name: z.string().regex(/^Manrope-[A-Za-z]+\.ttf$/)})}},
        (request, reply) => reply.sendFile(request.params.name),
    );

    app.get('/pages/revealPassword.js', PAGE_ROUTE_OPTIONS, (_request, reply) =>
        reply.sendFile('revealPassword.js', fileURLToPath(new URL('assets', import.meta.url)), {maxAge: 0}),
    );
}
