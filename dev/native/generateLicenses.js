// Writes the list of Settings > Open-source licences. Run it after a change to the app's dependencies: node dev/native/generateLicenses.js
import {readFile, writeFile} from 'node:fs/promises';
import {getProjectLicenses} from 'generate-license-file';
import {resolveProjectPath} from './projectPaths.js';
import {LICENSES_PATH, listShippedPackages} from './shippedPackages.js';

const readProjectFile = (filePath) => readFile(resolveProjectPath(filePath), 'utf8');

// The app's font, and what the server draws signs with.
const ARTWORK = [
    {name: 'Manrope', text: await readProjectFile('assets/fonts/OFL.txt')},
    {name: 'DejaVu Sans', text: await readProjectFile('node_modules/dejavu-fonts-ttf/LICENSE')},
    {
        name: 'Twemoji',
        text: 'Graphics by Twitter, Inc. and other contributors (https://github.com/jdecked/twemoji), licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).',
    },
];

/** Joins the lines of each paragraph and drops horizontal rules, which are set for a wider page than a phone's. */
function unwrapText(text) {
    const paragraphs = text
        .replace(/^[-=*]{4,}\s*$/gm, '')
        .trim()
        .split(/\n\s*\n/);

    return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

const licenses = await getProjectLicenses(resolveProjectPath('package.json'));
const packages = listShippedPackages().map((id) => {
    const license = licenses.find(({dependencies}) => dependencies.includes(id));
    const [name, version] = id.split(/(?<=.)@/);

    if (!license) {
        throw new Error(`generate-license-file found no license for ${id}`);
    }

    return {name, version, text: [license.content, ...license.notices].join('\n\n')};
});
const works = [...ARTWORK, ...packages].map((work) => ({...work, text: unwrapText(work.text)}));
const texts = [...new Set(works.map(({text}) => text))];
const entries = works.map(({text, ...work}) => ({...work, textIndex: texts.indexOf(text)}));

await writeFile(LICENSES_PATH, `${JSON.stringify({works: entries, texts}, null, 4)}\n`);
