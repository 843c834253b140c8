import {MEDIA_TYPE_NAMES} from '@vitrina/contract';
import {getTypeView} from '../types';

test.each(MEDIA_TYPE_NAMES)('the type %s has an icon and a preview', (type) => {
    expect(getTypeView({type})).toMatchObject({icon: {iconName: expect.any(String)}, Preview: expect.any(Function)});
});
