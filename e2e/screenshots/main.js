import {rm} from 'node:fs/promises';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/paths.js';
import {writeContactSheets} from './contactSheets.js';
import {startFixture} from './fixture.js';
import {FLOWS} from './flows/index.js';
import {parseOptions, USAGE} from './options.js';
import {writeReadmeStrips} from './readmeStrips.js';
import {runFlow} from './runFlow.js';

/** Replaces the pictures and contact sheets of one locale and width. A problem sets the exit code. */
async function captureVariant({flowNames, ...options}) {
    const variantName = `${options.locale}-${options.width}`;
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', variantName);
    const variantPictures = [];

    await rm(outputDirectory, {recursive: true, force: true});

    for (const flowName of flowNames) {
        const {pictures, failures} = await runFlow(FLOWS[flowName], {...options, outputDirectory: path.join(outputDirectory, flowName)});

        variantPictures.push(...pictures);
        console.log(`screenshots/${variantName}/${flowName}: ${pictures.length} pictures, ${failures.length} failures`);

        if (failures.length > 0) {
            console.error(failures.join('\n\n'));
            process.exitCode = 1;
        }
    }

    for (const group of new Set(variantPictures.map((picture) => picture.group))) {
        const groupPictures = variantPictures.filter((picture) => picture.group === group);

        await writeContactSheets(groupPictures, path.join(outputDirectory, `sheet-${group}`));
    }
}

async function runCommand({showsHelp, writesReadmeStrips, locales, widths, ...options}) {
    if (showsHelp) {
        console.log(USAGE);

        return;
    }

    const fixture = await startFixture();

    try {
        if (writesReadmeStrips) {
            console.log(`Wrote ${await writeReadmeStrips(fixture)}`);

            return;
        }

        for (const locale of locales) {
            for (const width of widths) {
                await captureVariant({...options, fixture, locale, width});
            }
        }
    } finally {
        await fixture.stop();
    }
}

let options;

try {
    options = parseOptions();
} catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(2);
}

await runCommand(options);
