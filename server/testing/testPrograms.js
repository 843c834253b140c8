import os from 'node:os';
import path from 'node:path';

const PROGRAMS_DIRECTORY =
    process.env.TEST_PROGRAMS_DIRECTORY || path.join(process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache'), 'vitrina');

/** Returns the directory of the executables that `.ci/run` installs under `prefixName`. */
export const getBinaryDirectory = (prefixName) => path.resolve(PROGRAMS_DIRECTORY, prefixName, 'bin');

export const formatSkipReason = (prefixName) => `TEST_PROGRAMS_DIRECTORY (${PROGRAMS_DIRECTORY}) has no ${prefixName}; .ci/run installs it`;
