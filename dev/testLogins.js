const password = 'vitrina-dev';

export const TEST_LOGINS = {
    operator: {email: 'ana@salvia.example', password, displayName: 'Ana Marin', description: 'Owner of Hotel Salvia'},
    viewer: {email: 'viewer@salvia.example', password, displayName: 'Kovács Bence', description: 'Viewer of Hotel Salvia'},
    editor: {email: 'editor@salvia.example', password, displayName: 'Ioana Rusu', description: 'Editor of Hotel Salvia'},
    limited: {email: 'dining@salvia.example', password, displayName: 'Tóth Gábor', description: 'Operator of the group Dining'},
    empty: {email: 'empty@bakery.example', password, displayName: 'Mihai Dobre', description: 'Empty account'},
    lowStorage: {email: 'full@cafe.example', password, displayName: 'Szabó Réka', description: '10 MB of storage left'},
};
