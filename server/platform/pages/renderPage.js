import fs from 'node:fs';
import {BRAND_MARK_PATH} from '@vitrina/contract';
import mustache from 'mustache';
import {FORM_MESSAGES} from './messages.js';

/**
 * @typedef {object} Page Every text is escaped.
 * @property {string} title
 * @property {string} description
 * @property {'success' | 'locked' | 'expired' | 'mail'} [icon] Centres the page below this icon.
 * @property {{heading?: string, paragraphs?: string[], items?: string[], steps?: string[]}[]} [sections]
 * @property {boolean} [isDocument] Widens the page for a long text.
 * @property {Form} [form] Posts to the page's own URL, with its query.
 * @property {{label: string, url: string}} [action] A link that looks like a button.
 * @property {string} [footnote]
 * @property {{label: string, url: string}[]} [links] Shown in the footer.
 *
 * @typedef {object} Form
 * @property {Object<string, 'name' | 'email' | 'password' | 'newPassword'>} [fields] The type of each field, by name.
 * @property {string} submit
 * @property {boolean} [isDestructive]
 * @property {Object<string, string>} [labels] By field name. The default is the label of the field's type.
 * @property {Object<string, string>} [values] The submitted fields. A password is never sent back.
 * @property {Object<string, string>} [errors] A validation reason or error code for each invalid field, or for `form` as a whole.
 * @property {Object<string, string>} [errorMessages] Texts by reason or code, which add to and replace the shared ones.
 */

const [TEMPLATE, STYLESHEET] = ['page.mustache', 'page.css'].map((name) => fs.readFileSync(new URL(name, import.meta.url), 'utf8'));
const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path fill="#1d4ad1" fill-rule="evenodd" d="${BRAND_MARK_PATH}"/></svg>`;

const ICON_PATHS = {
    success: 'M5 12.5l4.5 4.5L19 7.5',
    locked: 'M8 11V7.5a4 4 0 0 1 8 0V11M5.5 11h13v9h-13z',
    expired: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2',
    mail: 'M3 5.5h18v13H3zM3.5 6.5L12 13l8.5-6.5',
};

const VERBATIM_ATTRIBUTES = 'autocapitalize="none" autocorrect="off" spellcheck="false"';
const ATTRIBUTES_BY_FIELD_TYPE = {
    name: 'autocomplete="name" autocapitalize="words"',
    // type="email" would refuse or rewrite the non-ASCII addresses that sign-in accepts.
    email: `autocomplete="email" inputmode="email" ${VERBATIM_ATTRIBUTES}`,
    password: `type="password" autocomplete="current-password" ${VERBATIM_ATTRIBUTES}`,
    newPassword: `type="password" autocomplete="new-password" ${VERBATIM_ATTRIBUTES}`,
};

function createFormView({fields = {}, labels = {}, values = {}, errors = {}, errorMessages, ...form}, messages) {
    const getErrorMessage = (name) => ({...messages.errors, ...errorMessages})[errors[name]];

    return {
        ...form,
        formError: getErrorMessage('form'),
        showPasswordLabel: messages.showPassword,
        fields: Object.entries(fields).map(([name, type]) => {
            const isPassword = type === 'password' || type === 'newPassword';

            return {
                name,
                isPassword,
                attributes: ATTRIBUTES_BY_FIELD_TYPE[type],
                label: labels[name] ?? messages.labels[type],
                error: getErrorMessage(name),
                value: isPassword ? '' : values[name],
                hint: type === 'newPassword' ? messages[values[name] ? 'passwordRepeatHint' : 'passwordHint'] : '',
            };
        }),
    };
}

/** @param {Page} page */
export function renderPage(locale, page) {
    return mustache.render(TEMPLATE, {
        ...page,
        locale,
        stylesheet: STYLESHEET,
        brandMarkPath: BRAND_MARK_PATH,
        iconData: encodeURIComponent(ICON_SVG),
        iconPath: ICON_PATHS[page.icon],
        form: page.form && createFormView(page.form, FORM_MESSAGES[locale]),
    });
}
