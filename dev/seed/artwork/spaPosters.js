import {drawAt, drawEach, drawLeaf, drawRadial, drawRepeated, drawSky, drawSprig, drawStroke} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawPriceList, drawTitle} from './typography.js';

function drawHotStones() {
    const stones = [
        [1180, 720, 250, '#2F3A38'],
        [1168, 580, 196, '#4B5754'],
        [1190, 468, 150, '#6C7772'],
        [1174, 384, 104, '#39433F'],
        [1184, 326, 62, '#B5653F'],
    ];
    const drawStone = ([x, y, radius, color]) =>
        drawAt(
            x,
            y,
            `<ellipse rx="100" ry="35" fill="${color}"/><ellipse cx="-22" cy="-15" rx="52" ry="10" fill="#FFF" opacity=".12"/>`,
            radius / 100,
            (x - 1180) / 4,
        );

    return `<rect width="1600" height="900" fill="#DCE3D0"/><circle cx="1180" cy="440" r="340" fill="#F6F1E1"/>
        ${drawAt(1390, 800, drawSprig('#7E9E7B'), 1.15, 12)}${drawAt(990, 800, drawSprig('#A3B999'), 0.8, -20)}<rect y="780" width="1600" height="120" fill="#B4C3A6"/>${drawEach(stones, drawStone)}
        ${drawOverline('SALVIA SPA', 100, 190, 26, '#94492A')}${drawTitle('Hot stone\nmassage', 92, 350, 148, '#22382F')}
        ${drawBody('75 minutes of warm basalt and sage oil.', 100, 600, 36, '#22382F')}${drawTitle('260 lei', 98, 710, 76, '#94492A')}`;
}

function drawPool() {
    const drawRing = (color, dashes) => `<circle r="140" fill="none" stroke="${color}" stroke-width="96" stroke-dasharray="${dashes}"/>`;
    const parasol = drawRadial(5, '<path d="M0 0L-62 -190H62Z" fill="#F6BE3B"/><path d="M0 0L-62 190H62Z" fill="#FFFBF0"/>');

    return `${drawSky('#0B7FA6', '#20B2C4')}<g opacity=".14">${drawRepeated(12, (index) => drawStroke(`M${-(index % 2) * 80} ${index * 80}q60 -36 120 0${'t120 0'.repeat(12)}`, '#FFF', 6))}</g>
        <rect x="1380" width="220" height="900" fill="#F6E5CB"/><rect x="1364" width="26" height="900" fill="#FFFBF0"/>${drawAt(1510, 170, parasol)}
        <rect x="1440" y="500" width="116" height="300" rx="16" fill="#FFFBF0"/>${drawRepeated(5, (index) => `<rect x="1440" y="${560 + index * 46}" width="116" height="20" fill="#F0604D"/>`)}
        <g opacity=".16">${drawAt(1070, 570, drawRing('#023', 'none'))}</g>${drawAt(1040, 530, drawRing('#FFFBF0', 'none') + drawRing('#F0604D', '110'), 1, 20)}
        ${drawOverline('HEATED TO 29 °C ALL YEAR', 100, 200, 26, '#FFF0B8')}${drawTitle('The pool\nis open', 94, 380, 176, '#FFFFFF')}
        ${drawHeading('7:00 to 22:00', 100, 700, 60, '#06384B')}${drawBody('Towels and robes are waiting.', 100, 762, 36, '#06384B')}`;
}

function drawYoga() {
    const petals = [
        [78, 2.9, '#C4527A'],
        [52, 3.2, '#E07A98'],
        [26, 3.5, '#F3AABB'],
        [0, 3.8, '#FFE6E6'],
    ];

    return `${drawSky('#FFE7C2', '#F9A98A', '#C8648A')}<circle cx="450" cy="930" r="310" fill="#FFD27A"/>
        ${drawAt(450, 930, drawRadial(40, drawStroke('M0 -340V-390', '#FFEBC0', 5)))}<rect y="1130" width="900" height="470" fill="#4A2657"/>
        ${drawRepeated(3, (index) => drawStroke(`M${220 + index * 80} ${1220 + index * 34}H${680 - index * 80}`, '#8C4E86', 9))}
        ${drawEach(petals, ([degrees, scale, color]) => drawAt(450, 1170, drawLeaf(color), scale, degrees) + drawAt(450, 1170, drawLeaf(color), scale, -degrees))}
        ${drawOverline('ON THE ROOF', 450, 130, 28, '#9C3557', 'center')}${drawTitle('Sunrise\nyoga', 450, 300, 166, '#4A2657', 'center')}
        ${drawHeading('Every morning at 7:00', 450, 1420, 56, '#FFE7C2', 'center')}${drawBody('Free for guests. Mats provided.', 450, 1490, 38, '#F3AABB', 'center')}`;
}

function drawTreatments() {
    const rows = [
        ['Sage and salt scrub', '45 minutes', '170 lei'],
        ['Deep tissue massage', '60 minutes', '220 lei'],
        ['Honey facial', '50 minutes', '190 lei'],
        ['Ritual for two', '120 minutes', '590 lei'],
    ];
    const bottle = `<rect x="-20" y="-450" width="40" height="110" rx="20" fill="#1B1B1B"/><rect x="-42" y="-360" width="84" height="70" rx="8" fill="#E3C07A"/>
        <rect x="-100" y="-296" width="200" height="296" rx="44" fill="#B5651F"/><rect x="-100" y="-210" width="200" height="150" fill="#F6F1E1"/>${drawAt(0, -76, drawSprig('#2F6654'), 0.24)}`;

    return `<rect width="900" height="1600" fill="#F6F1E1"/><rect width="900" height="700" fill="#123B34"/>
        ${drawEach([-66, 66, -40, 40, -14, 14], (degrees, index) => drawAt(450 + degrees * 2, 740, drawSprig(['#2F6654', '#6FA183', '#3F7D66'][Math.floor(index / 2)]), 1.3, degrees))}
        <rect y="700" width="900" height="300" fill="#F6F1E1"/>${drawAt(450, 730, bottle)}
        ${drawTitle('Treatments', 450, 900, 126, '#123B34', 'center')}
        ${drawPriceList(rows, {left: 90, right: 810, top: 1030, rowHeight: 124, color: '#123B34', accentColor: '#9C5214'})}${drawOverline('DIAL 7 FROM YOUR ROOM', 450, 1536, 24, '#2F6654', 'center')}`;
}

export const SPA_POSTERS = [
    {name: 'Hot stone massage', draw: drawHotStones},
    {name: 'Pool hours', draw: drawPool},
    {name: 'Sunrise yoga', draw: drawYoga, isPortrait: true},
    {name: 'Spa treatments', draw: drawTreatments, isPortrait: true},
];
