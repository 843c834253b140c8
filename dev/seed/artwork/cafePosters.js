import {
    drawAt,
    drawCitrusSlice,
    drawEach,
    drawLeaf,
    drawPlate,
    drawPriceBadge,
    drawRadial,
    drawRepeated,
    drawScattered,
    drawSparkle,
    drawStroke,
} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawTitle} from './typography.js';

function drawCroissants() {
    const segments = [
        [68, 0.44, '#B9651F'],
        [49, 0.66, '#CF7D2A'],
        [26, 0.87, '#E19A3C'],
        [0, 1.06, '#F0B455'],
    ];
    const drawSegment = (
        color,
    ) => `<path d="M-96 -110Q0 -176 96 -110Q100 20 48 116Q0 140 -48 116Q-100 20 -96 -110Z" fill="${color}" stroke="#8F4914" stroke-width="7"/>
        ${drawStroke('M-52 -92Q0 -120 52 -92M-34 -54Q0 -70 34 -54', '#FBDC9C', 9)}`;
    const drawPair = ([degrees, scale, color]) =>
        drawEach([-degrees, degrees], (angle) => drawAt(0, 0, drawAt(0, -280, drawSegment(color), scale), 1, angle));

    return `<rect width="1600" height="900" fill="#BBDDF0"/>${drawAt(1160, 470, drawRadial(18, '<path d="M0 0L-130 -1500H130Z" fill="#CBE6F5"/>'))}
        ${drawAt(1160, 470, drawPlate(360, '#FFFDF7'))}${drawAt(1160, 700, drawEach(segments, drawPair))}${drawAt(1410, 190, drawPriceBadge('9', '#D8402B', '#FFF'), 1, 10)}
        ${drawOverline('OUT OF THE OVEN AT 7', 100, 230, 26, '#B5301D')}${drawTitle('Still\nwarm.', 90, 440, 210, '#12305A')}
        ${drawBody('All-butter croissants,\nfolded here every night.', 100, 740, 42, '#12305A')}`;
}

function drawOrangeJuice() {
    const slices = [
        [110, 120, 2.3],
        [420, -10, 1.4],
        [40, 520, 1.3],
        [270, 820, 2.1],
        [1500, 780, 2.5],
        [1150, 910, 1.3],
        [1570, 360, 1.2],
        [1340, 70, 1.9],
    ];
    const drawFruit = ([x, y, scale], index) =>
        drawAt(
            x,
            y,
            drawAt(0, -88, drawLeaf('#256B3A'), 0.7, 20) + drawCitrusSlice('#FFC233', index % 2 ? '#E8452C' : '#FFA41F'),
            scale,
            120 + index * 97,
        );

    return `<rect width="1600" height="900" fill="#EA6412"/>${drawEach(slices, drawFruit)}
        ${drawOverline('FOUR ORANGES, ONE GLASS', 800, 260, 26, '#FFF4DC', 'center')}${drawTitle('Freshly\nsqueezed', 800, 430, 172, '#FFFBF0', 'center')}
        <rect x="680" y="676" width="240" height="88" rx="44" fill="#4A1C05"/>${drawTitle('16 lei', 800, 738, 52, '#FFF4DC', 'center')}`;
}

function drawSoup() {
    return `<rect width="1600" height="900" fill="#FFF5E8"/>
        <g fill="#C93526" fill-opacity=".4">${drawRepeated(8, (index) => `<rect x="${index * 120}" width="60" height="900"/><rect y="${index * 120}" width="900" height="60"/>`)}</g>
        <rect x="840" width="760" height="900" fill="#B92D20"/>
        <g transform="translate(420 450)">
            ${drawPlate(330, '#21405F')}${drawRadial(36, '<circle cy="-302" r="7" fill="#FFF5E8"/>')}<circle r="274" fill="#FFF5E8"/><circle r="250" fill="#F2961F"/>
            ${drawStroke('M0 0a20 20 0 0 1 40 0a50 50 0 0 1 -100 0a84 84 0 0 1 168 0a120 120 0 0 1 -240 0a150 150 0 0 1 130 -148', '#FFEBC7', 17)}
            ${drawScattered(15, [-20, 30, 170, 140], '<ellipse rx="11" ry="21" fill="#4F6B2A"/>')}${drawEach([-40, 30], (degrees) => drawAt(100, -90, drawLeaf('#4C8A43'), 0.9, degrees))}
        </g>
        ${drawOverline('SOUP OF THE DAY', 930, 200, 26, '#FFD08A')}${drawTitle('Roast\npumpkin', 922, 350, 142, '#FFF5E8')}
        ${drawBody('With crisp sage, toasted seeds\nand warm potato bread.', 930, 590, 38, '#FFF5E8')}${drawTitle('22 lei', 928, 770, 84, '#FFD08A')}`;
}

function drawCake() {
    const topping = `<path d="M-36 0Q-44 -34 0 -48Q44 -34 36 0Z" fill="#FFF8EE"/><circle cy="-62" r="24" fill="#C21F3F"/>${drawStroke('M0 -84q4 -24 22 -32', '#4B2118', 5)}`;

    return `<rect width="1600" height="900" fill="#F9CFD3"/><circle cx="1170" cy="440" r="370" fill="#F3AEB9"/><rect y="790" width="1600" height="110" fill="#8E2443"/>
        <g transform="translate(1170 630)">
            <rect x="-260" y="-300" width="520" height="300" rx="14" fill="#59291B"/>
            ${drawRepeated(5, (index) => `<rect x="-260" y="${-244 + index * 48}" width="520" height="26" fill="#F6D493"/>`)}
            <path d="M-270 -262V-296Q-270 -318 -248 -318H248Q270 -318 270 -296V-262${'a30 30 0 0 1 -60 0'.repeat(9)}Z" fill="#D9862B"/>
            ${drawRepeated(5, (index) => drawAt(-200 + index * 100, -316, topping))}
            <path d="M-320 0H320Q310 36 270 36H50Q20 130 130 162H-130Q-20 130 -50 36H-270Q-310 36 -320 0Z" fill="#FFF8EE"/>
        </g>
        ${drawOverline('CAKE OF THE WEEK', 100, 190, 26, '#8E2443')}${drawTitle('Dobos\ntorte', 88, 380, 200, '#4B1626')}
        ${drawBody('Chocolate buttercream, crisp caramel.', 100, 680, 36, '#4B1626')}${drawHeading('21 lei a slice  ·  29 lei with any coffee', 100, 859, 40, '#FFF8EE')}`;
}

function drawHappyHour() {
    const bowlPath = 'M-112 -560H112C190 -400 150 -250 0 -240C-150 -250 -190 -400 -112 -560Z';

    return `<rect width="1600" height="900" fill="#2B1445"/>${drawScattered(26, [720, 30, 860, 420], drawSparkle('#F9C9E2'))}
        <linearGradient id="sun" x2="0" y2="1"><stop stop-color="#F0559B"/><stop offset="1" stop-color="#7131A8"/></linearGradient>
        <circle cx="1170" cy="460" r="360" fill="url(#sun)"/>${drawRepeated(6, (index) => `<rect x="800" y="${500 + index * 56}" width="740" height="${8 + index * 5}" fill="#2B1445"/>`)}
        <g transform="translate(1170 810)">
            <clipPath id="bowl"><path d="${bowlPath}"/></clipPath>${drawAt(-122, -548, drawCitrusSlice('#FFB02E', '#FF8A24'), 0.86)}
            <rect x="-180" y="-490" width="360" height="260" fill="#FF8A24" clip-path="url(#bowl)"/>${drawStroke('M10 -290L110 -670', '#FFE08A', 14)}
            <g fill="#FFF" opacity=".45">${drawAt(-80, -480, '<rect width="84" height="84" rx="14"/>', 1, 16)}${drawAt(10, -390, '<rect width="80" height="80" rx="14"/>', 1, -20)}</g>
            ${drawStroke(`${bowlPath}M0 -240V0M-100 0H100`, '#FFF1F7', 11)}
        </g>
        ${drawOverline('EVERY DAY, 17:00 TO 19:00', 100, 210, 26, '#FFB02E')}${drawTitle('Happy\nhour', 86, 410, 216, '#FFF1F7')}
        ${drawHeading('Two spritzes for 39 lei', 100, 740, 52, '#F78FC0')}`;
}

function drawGelato() {
    const drawScoop = (color, index) =>
        drawAt(0, -index * 128, `<path d="M-104 -20a104 112 0 0 1 208 0${'a26 28 0 0 1 -52 0'.repeat(4)}Z" fill="${color}"/>`);
    const drawCone = (colors) => `<path d="M-92 -20H92L0 290Z" fill="#E2A458"/>
        ${drawStroke('M-74 30L40 146M-16 14L58 88M-46 126L22 200M74 30L-40 146M16 14L-58 88M46 126L-22 200', '#BC7A33', 6)}${drawEach(colors, drawScoop)}`;

    return `<rect width="1600" height="900" fill="#C5EBD8"/>
        ${drawRepeated(10, (index) => `<path d="M${index * 160} 0h160v70a80 70 0 0 1 -160 0Z" fill="${index % 2 ? '#FFFBF2' : '#EE6A7C'}"/>`)}
        ${drawAt(190, 570, drawCone(['#6B3A26', '#FFF6DC']), 0.92, -12)}${drawAt(650, 570, drawCone(['#7E62B8', '#FFD45E']), 0.92, 12)}
        ${drawAt(420, 570, drawCone(['#86B85C', '#FFF6DC', '#EE6A7C']))}
        ${drawOverline('ON THE TERRACE', 860, 340, 26, '#B32F48')}${drawTitle('Gelato', 850, 530, 204, '#124637')}
        ${drawBody('Pistachio, sour cherry, elderflower\nand five more, churned daily.', 860, 615, 38, '#124637')}${drawTitle('9 lei a scoop', 858, 780, 64, '#B32F48')}`;
}

function drawBrunch() {
    const pancake =
        '<rect x="-250" y="-60" width="500" height="62" rx="31" fill="#D88C35"/><rect x="-250" y="-42" width="500" height="26" rx="13" fill="#FADB9B"/>';
    const berry = '<circle r="27" fill="#2F2F7E"/><circle cx="-8" cy="-9" r="6" fill="#9494DB"/>';

    return `<rect width="1600" height="900" fill="#D9CEF5"/><rect y="700" width="1600" height="200" fill="#4B3596"/>
        <g transform="translate(1170 720)">
            <ellipse cy="10" rx="370" ry="62" fill="#FFFBF2"/>${drawRepeated(7, (index) => drawAt(index % 2 ? 12 : -6, -index * 60, pancake))}
            <path d="M-200 -424H190V-350a22 22 0 0 1 -44 0a24 24 0 0 0 -48 0V-230a25 25 0 0 1 -50 0V-340a30 30 0 0 0 -60 0v30a24 24 0 0 1 -48 0v-50a26 26 0 0 0 -52 0v90a22 22 0 0 1 -44 0V-370Q-200 -380 -200 -424Z" fill="#8F3F12"/>
            <rect x="-64" y="-474" width="116" height="52" rx="10" fill="#FFE777"/>${drawEach([-140, 100, 152], (x) => drawAt(x, -449, berry))}${drawEach([-300, -246, 290], (x) => drawAt(x, 4, berry))}
            ${drawAt(120, -468, drawLeaf('#4C9A5B'), 0.9, 24)}
        </g>
        ${drawOverline('LIVE PIANO, NO HURRY', 100, 190, 26, '#4B3596')}${drawTitle('Sunday\nbrunch', 90, 380, 190, '#241558')}
        ${drawHeading('11:00 to 15:00  ·  120 lei', 100, 792, 48, '#FFFBF2')}${drawBody('Children under 7 eat free', 100, 844, 32, '#D9CEF5')}`;
}

export const CAFE_POSTERS = [
    {name: 'Warm croissants', draw: drawCroissants},
    {name: 'Orange juice', draw: drawOrangeJuice},
    {name: 'Soup of the day', draw: drawSoup},
    {name: 'Cake of the week', draw: drawCake},
    {name: 'Happy hour', draw: drawHappyHour},
    {name: 'Gelato', draw: drawGelato},
    {name: 'Sunday brunch', draw: drawBrunch},
];
