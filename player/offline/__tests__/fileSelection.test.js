import fc from 'fast-check';
import {selectFiles} from '../fileSelection.js';

const sumBytes = (files) => files.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);

test('selects the preferred files when they fit, files that fit when any do, and never another rotation', () => {
    const fileArbitrary = fc.record({sizeBytes: fc.nat(100), rotation: fc.constantFrom(0, 90)});

    fc.assert(
        fc.property(fc.array(fc.array(fileArbitrary, {minLength: 1})), fc.nat(500), (fileLists, capacityBytes) => {
            const selectedFiles = selectFiles(fileLists, capacityBytes);
            const preferredFiles = fileLists.map(([file]) => file);
            const smallestFiles = fileLists.map(
                (files) =>
                    files.filter(({rotation}) => rotation === files[0].rotation).sort((left, right) => left.sizeBytes - right.sizeBytes)[0],
            );

            expect(selectedFiles.map(({rotation}) => rotation)).toEqual(preferredFiles.map(({rotation}) => rotation));
            expect(sumBytes(selectedFiles) <= capacityBytes).toBe(sumBytes(smallestFiles) <= capacityBytes);
            expect(sumBytes(preferredFiles) > capacityBytes || selectedFiles.every((file) => preferredFiles.includes(file))).toBe(true);
        }),
        {seed: 1, numRuns: 500},
    );
});
