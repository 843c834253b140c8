import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getMediaType, MEDIA_TYPE_NAMES} from '@vitrina/contract';
import {findTypeByExtension, TYPE_MODULES} from '../types/index.js';

for (const type of MEDIA_TYPE_NAMES) {
    test(`the module of the type ${type} has what its entry in the contract requires`, () => {
        const {isFile, editableFields} = getMediaType({type});
        const {extensions = [], conversionTasks = [], prepareCreation, prepareChanges} = TYPE_MODULES[type];

        assert.ok(isFile ? extensions.length > 0 && conversionTasks.length > 0 : prepareCreation);
        assert.ok(editableFields.length === 0 || prepareChanges);
        extensions.forEach((extension) => assert.equal(findTypeByExtension(extension), type));
    });
}
