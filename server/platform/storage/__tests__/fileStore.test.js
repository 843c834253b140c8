import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {test} from 'node:test';
import '../../../admin/commands.js';
import {parseConfig} from '../../../config.js';
import '../../../startServer.js';
import {openMediaStore} from '../fileStore.js';

const DATABASE_URL = 'unused';
const BUCKET_ENVIRONMENT = {
    S3_BUCKET: 'media',
    S3_ENDPOINT: 'http://127.0.0.1:9',
    AWS_ACCESS_KEY_ID: 'id',
    AWS_SECRET_ACCESS_KEY: 'secret',
};

process.env.AWS_EC2_METADATA_DISABLED = 'true';

test('the AWS SDK is loaded only with S3_BUCKET', async () => {
    const isSdkLoaded = () => Object.keys(createRequire(import.meta.url).cache).some((filePath) => filePath.includes('@aws-sdk'));

    assert.match((await openMediaStore(parseConfig({DATABASE_URL}))).location, /^MEDIA_DIRECTORY/);
    assert.equal(isSdkLoaded(), false);
    assert.equal((await openMediaStore(parseConfig({DATABASE_URL, ...BUCKET_ENVIRONMENT}))).location, 'S3_BUCKET (media)');
    assert.equal(isSdkLoaded(), true);
});

test('incomplete bucket settings are refused with the cause', () => {
    for (const [changes, expectedMessage] of [
        [{S3_BUCKET: ''}, /S3_ENDPOINT requires S3_BUCKET/],
        [{S3_BUCKET: 's3://media'}, /S3_BUCKET: must be the name of a bucket/],
        [{S3_ENDPOINT: 'storage.example.com'}, /S3_ENDPOINT: must be an http/],
        [{S3_ENDPOINT: 'http://127.0.0.1:9/media/'}, /S3_ENDPOINT must not end with the name of S3_BUCKET/],
        [{AWS_SECRET_ACCESS_KEY: ''}, /must be set together/],
    ]) {
        assert.throws(() => parseConfig({DATABASE_URL, ...BUCKET_ENVIRONMENT, ...changes}), expectedMessage);
    }
});
