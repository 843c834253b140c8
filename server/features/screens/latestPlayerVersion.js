import fs from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../config.js';

/** The version of the player that this server serves at `/player`. */
export const LATEST_PLAYER_VERSION = JSON.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, 'player/package.json'), 'utf8')).version;
