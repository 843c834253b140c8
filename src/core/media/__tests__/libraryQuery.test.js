import {DEFAULT_QUERY, findMatches, queryParamsSchema, sortMatches} from 'core/media/libraryQuery';

const folders = [
    {id: 'cafe', name: 'Café', parentId: null},
    {id: 'menus', name: 'Menus', parentId: 'cafe'},
];
const mediaItems = [
    {id: 'welcome', name: 'Welcome', folderId: null, type: 'image', sizeBytes: 20, uploadedAt: '2027-01-04', status: 'ready'},
    {id: 'tour', name: 'Tour', folderId: null, type: 'video', sizeBytes: 1_000, uploadedAt: '2027-01-03', status: 'failed'},
    {id: 'lunch', name: 'Lunch menu', folderId: 'cafe', type: 'image', sizeBytes: 20, uploadedAt: '2027-01-02', status: 'ready'},
    {id: 'clip', name: 'Café clip', folderId: 'menus', type: 'video', sizeBytes: 900, uploadedAt: '2027-01-01', status: 'ready'},
];

test.each([
    [{}, ['cafe'], ['welcome', 'tour']],
    [{sort: 'oldest'}, ['cafe'], ['tour', 'welcome']],
    [{sort: 'name'}, ['cafe'], ['tour', 'welcome']],
    [{folderId: 'cafe'}, ['menus'], ['lunch']],
    [{sort: 'size'}, [], ['tour', 'clip', 'welcome', 'lunch']],
    [{type: 'video'}, [], ['tour', 'clip']],
    [{type: 'video', folderId: 'cafe'}, [], ['clip']],
    [{searchText: ' CAFE ', folderId: 'menus'}, ['cafe'], ['clip']],
    [{searchText: 'menu', type: 'image'}, [], ['lunch']],
    [{searchText: '  '}, ['cafe'], ['welcome', 'tour']],
    [{isReadyOnly: true}, ['cafe'], ['welcome']],
    [{folderId: 'deleted'}, [], []],
])('the query %j gives the folders %j and the media %j', (query, expectedFolderIds, expectedMediaIds) => {
    const matches = findMatches(folders, mediaItems, {...DEFAULT_QUERY, ...query});

    expect([matches.folderIds, sortMatches(matches)]).toEqual([expectedFolderIds, expectedMediaIds]);
});

test('invalid link parameters take their defaults', () => {
    expect(queryParamsSchema.parse({folderId: '', type: 'pdf', sort: 'constructor'})).toEqual({
        folderId: null,
        type: 'all',
        sort: 'newest',
    });
});
