import {createDocument} from '../../server/testing/testDocuments.js';
import {uploadTestFile} from '../../server/testing/testMedia.js';

const PAGE_SIZE = [960, 540];
const COLORS = {paper: '#faf5ea', wine: '#5c1a2b', gold: '#c99a4b', ink: '#2b2320'};
const LIST_LEFT = 400;
const LIST_WIDTH = 490;
const ROW_HEIGHT = 104;
const SECTIONS = [
    {
        title: 'White',
        wines: [
            ['Sauvignon Blanc', 'Elderflower and green apple', 24],
            ['Furmint', 'Pear, with a dry finish', 28],
            ['Riesling', 'Lime and white peach', 26],
            ['Chardonnay', 'A year in oak', 30],
        ],
    },
    {
        title: 'Red',
        wines: [
            ['Pinot Noir', 'Light, with sour cherry', 28],
            ['Merlot', 'Plum and cocoa', 26],
            ['Kadarka', 'Peppery, served cool', 25],
            ['Cabernet Franc', 'Deep and slow', 34],
        ],
    },
    {
        title: 'Sparkling',
        wines: [
            ['House Brut', 'Crisp, with fine bubbles', 27],
            ['Brut Rosé', 'Wild strawberry', 31],
            ['Blanc de Blancs', 'Three years in the cellar', 38],
            ['Muscat', 'Sweet, for dessert', 24],
        ],
    },
];

function drawSection(pdf, {title, wines}) {
    pdf.addPage({size: PAGE_SIZE, margin: 0});
    pdf.rect(0, 0, ...PAGE_SIZE).fill(COLORS.paper);
    pdf.rect(0, 0, 330, PAGE_SIZE[1]).fill(COLORS.wine);
    pdf.font('Helvetica').fontSize(18).fillColor(COLORS.gold).text('BY THE GLASS', 50, 215, {characterSpacing: 3});
    pdf.font('Times-Italic').fontSize(60).fillColor(COLORS.paper).text(title, 50, 250);

    wines.forEach(([name, description, price], index) => {
        const top = 80 + index * ROW_HEIGHT;

        pdf.font('Times-Roman').fontSize(34).fillColor(COLORS.ink).text(name, LIST_LEFT, top);
        pdf.fillColor(COLORS.wine).text(`${price} lei`, LIST_LEFT, top, {width: LIST_WIDTH, align: 'right'});
        pdf.font('Times-Italic')
            .fontSize(22)
            .fillColor(COLORS.ink)
            .text(description, LIST_LEFT, top + 40);
    });
}

/** Resolves to a PDF of three pages. */
export function renderWineList() {
    return createDocument((pdf) => SECTIONS.forEach((section) => drawSection(pdf, section)));
}

export async function seedDocument(client, folderId) {
    return uploadTestFile(client, await renderWineList(), {name: 'Wine list', folderId});
}
