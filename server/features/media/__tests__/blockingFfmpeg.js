import {createReadStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {runCommand} from '../../../testing/testMedia.js';

// A transcode that finds the named pipe reports 0.5 s of output, and holds the pipe open until it is killed.
// Every other command goes to the real ffmpeg.
const WRAPPER_SCRIPT = `#!/bin/sh
case "$*" in *libx264*)
    if [ -p "$0.fifo" ]; then
        echo out_time_us=500000
        exec >"$0.fifo"
        rm "$0.fifo"
        echo $$
        exec sleep 600
    fi
esac
PATH="\${PATH#*:}"
exec ffmpeg "$@"
`;

/** Writes a wrapper of ffmpeg to `directory`. A server process that has `environment` runs it. */
export async function createBlockingFfmpeg(directory) {
    const wrapperPath = path.join(directory, 'ffmpeg');

    await fs.writeFile(wrapperPath, WRAPPER_SCRIPT, {mode: 0o755});

    return {
        environment: {PATH: `${directory}:${process.env.PATH}`},

        async blockNextTranscode() {
            const transcode = {pid: undefined, hasExited: false};

            await runCommand('mkfifo', [`${wrapperPath}.fifo`]);
            createReadStream(`${wrapperPath}.fifo`)
                .on('data', (line) => (transcode.pid = Number(line)))
                .on('end', () => (transcode.hasExited = true));

            return transcode;
        },
    };
}
