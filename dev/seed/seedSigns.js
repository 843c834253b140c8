import pMap from 'p-map';
import {waitUntilProcessed} from '../../server/testing/testMedia.js';

export const CAFE_PRICE_LIST = {
    template: 'priceList',
    headline: 'Coffee and cake',
    soldOutLabel: 'Sold out',
    rows: [
        {label: 'Espresso', price: '9 lei'},
        {label: 'Cappuccino', price: '13 lei'},
        {label: 'Linden tea', price: '10 lei'},
        {label: 'Lemonade', price: '14 lei'},
        {label: 'Croissant 🥐', price: '8 lei'},
        {label: 'Papanași', price: '22 lei', isSoldOut: true},
        {label: 'Cheese pie', price: '12 lei'},
        {label: 'Kürtőskalács', price: '18 lei'},
    ],
};

/** Writes a sign of each template in the folder of `photo`, and resolves to them once they are ready. */
export function seedSigns(client, {id: photoMediaId, folderId}) {
    const signs = [
        {template: 'offer', headline: 'Cheese pie', body: 'Warm from the oven at ten', price: '12 lei', photoMediaId},
        {template: 'notice', headline: 'Terrace closed on Monday', body: 'The café is open as usual'},
        {template: 'caption', headline: 'Baked in our kitchen', body: 'Ask for a slice', photoMediaId},
        CAFE_PRICE_LIST,
    ];

    return pMap(signs, async (sign) => waitUntilProcessed(client, await client.post('/media', {type: 'sign', folderId, sign})));
}
