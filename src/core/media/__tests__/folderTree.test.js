import {LIMITS} from '@vitrina/contract';
import fc from 'fast-check';
import {countFolderItems, findParentError, getFolderTree} from 'core/media/folderTree';

function buildChain(prefix, length) {
    return Array.from({length}, (_, index) => ({id: `${prefix}${index + 1}`, parentId: index === 0 ? null : `${prefix}${index}`}));
}

test('a move is refused exactly when the deepest descendant would pass the depth limit', () => {
    const depthArbitrary = fc.integer({min: 1, max: LIMITS.folderDepth});

    fc.assert(
        fc.property(depthArbitrary, depthArbitrary, (parentDepth, subtreeHeight) => {
            const tree = getFolderTree([...buildChain('target', parentDepth), ...buildChain('moved', subtreeHeight)]);
            const expectedCode = parentDepth + subtreeHeight > LIMITS.folderDepth ? 'limit_exceeded' : undefined;

            expect(findParentError(tree, `target${parentDepth}`, 'moved1')?.code).toBe(expectedCode);
            expect(findParentError(tree, `moved${subtreeHeight}`, 'moved1').code).toBe('folder_cycle');
            expect(findParentError(tree, null, 'moved1')).toBeNull();
        }),
        {seed: 1},
    );
});

test('a new folder fits on the tenth level and not below it', () => {
    const tree = getFolderTree(buildChain('level', 10));

    expect(findParentError(tree, 'level9')).toBeNull();
    expect(findParentError(tree, 'level10')).toEqual({code: 'limit_exceeded', details: {limitName: 'folderDepth', limit: 10}});
});

test('traversals end on a cycle and on an unknown folder', () => {
    const tree = getFolderTree([
        {id: 'a', parentId: 'b'},
        {id: 'b', parentId: 'a'},
    ]);

    expect(tree.getPath('a')).toHaveLength(LIMITS.folderDepth);
    expect(new Set(tree.listSubtreeLevels('a').flat())).toEqual(new Set(['a', 'b']));
    expect(tree.getPath('unknown')).toEqual([]);
});

test('a folder counts its direct media items and subfolders', () => {
    const counts = countFolderItems(buildChain('level', 3), [{folderId: 'level1'}, {folderId: 'level2'}, {folderId: 'level2'}]);

    expect(Object.fromEntries(counts)).toEqual({null: 1, level1: 2, level2: 3});
});
