import readline from 'node:readline';
import {parseArgs} from 'node:util';
import {newPasswordSchema} from '@vitrina/contract';
import {loadEnvironmentFile, parseConfig} from '../config.js';
import {createDatabase} from '../platform/database/database.js';
import {migrateDatabase} from '../platform/database/migrate.js';
import {openMediaStore} from '../platform/storage/fileStore.js';
import {COMMANDS} from './commands.js';

function formatUsage() {
    const formatOption = ([name, schema]) => (schema.safeParse(undefined).success ? `[--${name} VALUE]` : `--${name} VALUE`);
    const lines = Object.entries(COMMANDS).map(([name, {options}]) => `  ${name} ${Object.entries(options).map(formatOption).join(' ')}`);

    return ['Usage: npm run admin -- COMMAND', ...lines, 'Passwords are read from standard input.'].join('\n');
}

function parseValue(label, schema, value) {
    const {data, error} = schema.safeParse(value);

    if (error) {
        throw new Error(`${label}: ${value === undefined ? 'is required' : error.issues[0].message}`);
    }

    return data;
}

/** Reads the first line of standard input. On a terminal it prompts, and does not echo. */
async function readPassword() {
    const isTerminal = Boolean(process.stdin.isTTY);
    const reader = readline.createInterface({input: process.stdin, terminal: isTerminal});

    if (isTerminal) {
        console.error('Password:');
    }

    const {value: line} = await reader[Symbol.asyncIterator]().next();

    reader.close();

    return parseValue('password on standard input', newPasswordSchema, line);
}

async function runCommandLine([commandName, ...args]) {
    if (!Object.hasOwn(COMMANDS, commandName)) {
        throw new Error(formatUsage());
    }

    const command = COMMANDS[commandName];
    const optionSchemas = Object.entries(command.options);
    const {values} = parseArgs({args, options: Object.fromEntries(optionSchemas.map(([name]) => [name, {type: 'string'}]))});
    const options = Object.fromEntries(optionSchemas.map(([name, schema]) => [name, parseValue(`--${name}`, schema, values[name])]));
    const config = parseConfig(process.env);

    if (!command.skipsMigration) {
        await migrateDatabase(config.databaseUrl);
    }

    const mediaStore = await openMediaStore(config);
    const database = createDatabase(config.databaseUrl);

    return command.executeCommand({config, database, mediaStore, options, readPassword}).finally(() => database.close());
}

loadEnvironmentFile();

try {
    console.log(await runCommandLine(process.argv.slice(2)));
} catch (error) {
    const causeMessage = error.cause?.message;

    console.error(error.code === 'storage_unavailable' ? `${error.message}: ${causeMessage}` : causeMessage || error.message);
    process.exitCode = 1;
}
