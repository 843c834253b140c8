import {execSync} from 'node:child_process';
import {PROJECT_DIRECTORY} from './paths.js';

export function buildPlayer() {
    execSync('npm run build:player', {cwd: PROJECT_DIRECTORY, stdio: 'pipe'});
}
