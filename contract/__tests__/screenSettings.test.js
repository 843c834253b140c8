import {buildScreen} from '../../dev/inMemoryServer/index.js';
import {diffScreens, SCREEN_SETTINGS, screenChangesSchema, screenConfigSchema, screenSchema} from '../index.js';

describe.each(Object.entries(SCREEN_SETTINGS))('the setting %s', (name, {defaultValue, isSentToPlayers}) => {
    test('has its default in a record that was stored without it', () => {
        expect(screenSchema.parse(buildScreen({[name]: undefined}))[name]).toEqual(defaultValue);
    });

    test('is in a write only when the request has it', () => {
        expect(screenChangesSchema.parse({[name]: defaultValue})).toEqual({[name]: defaultValue});
    });

    test('is in the config, and raises its version, only when players get it', () => {
        expect(name in screenConfigSchema.shape).toBe(isSentToPlayers);
        expect(diffScreens({closedBehavior: 'black', [name]: defaultValue}, {closedBehavior: 'black', [name]: 'other'})).toEqual({
            before: {[name]: defaultValue},
            after: {[name]: 'other'},
            isChanged: true,
            affectsPlayers: isSentToPlayers,
        });
    });
});
