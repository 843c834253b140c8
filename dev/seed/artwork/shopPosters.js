import {drawAt, drawEach, drawLeaf, drawPriceBadge, drawRepeated, drawScattered, drawSparkle, drawSprig, drawStroke} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawTitle} from './typography.js';

function drawHoney() {
    const drawCell = (index) => {
        const rowIndex = Math.floor(index / 7);

        return drawAt(
            (index % 7) * 156 - (rowIndex % 2) * 78,
            720 + rowIndex * 135,
            `<path d="M0 -84L73 -42V42L0 84L-73 42V-42Z" fill="${index % 3 ? '#F5B324' : '#FFDD7A'}"/>`,
        );
    };
    const bee = `${drawEach([-30, 20], (degrees) => drawAt(0, -14, drawLeaf('#FFFBF0'), 0.66, degrees))}<ellipse rx="48" ry="31" fill="#3B2208"/>${drawStroke('M-18 -22V22M8 -24V24', '#FFDD7A', 11)}`;

    return `<rect width="900" height="1600" fill="#FBC740"/>${drawRepeated(42, drawCell)}<rect y="1380" width="900" height="220" fill="#3B2208"/>
        <rect x="210" y="820" width="480" height="570" rx="100" fill="#B9600C"/><rect x="250" y="750" width="400" height="90" rx="18" fill="#3B2208"/>${drawStroke('M256 960Q256 880 316 868', '#E99A35', 18)}
        <rect x="210" y="1010" width="480" height="250" fill="#FFF6DF"/>${drawTitle('Acacia', 450, 1140, 92, '#3B2208', 'center')}${drawOverline('RAW  ·  400 G', 450, 1204, 24, '#9A4F08', 'center')}
        ${drawAt(720, 850, drawPriceBadge('38', '#FFF6DF', '#3B2208'), 1, 10)}${drawAt(150, 690, bee, 1.2, -20)}${drawAt(770, 570, bee, 0.8, 16)}
        ${drawOverline('THE PANTRY', 450, 140, 28, '#7A3E05', 'center')}${drawTitle('Local\nhoney', 450, 330, 190, '#3B2208', 'center')}
        ${drawBody('From forty hives in the hills\nabove Rășinari.', 450, 1476, 42, '#FFDD7A', 'center')}`;
}

function drawCeramicsSale() {
    return `<rect width="900" height="1600" fill="#B8402A"/><circle cx="450" cy="1130" r="400" fill="#CF6240"/>
        ${drawAt(440, 960, drawSprig('#F6D9A8'), 0.56, -16)}${drawAt(460, 960, drawSprig('#23483C'), 0.48, 22)}
        <path d="M390 930H510C480 1040 620 1090 610 1230Q600 1340 540 1400H360Q300 1340 290 1230C280 1090 420 1040 390 930Z" fill="#FBF0DD"/>
        ${drawStroke(`M318 1160H582M314 1280H586M310 1236${'l20 -32l20 32'.repeat(7)}`, '#24468F', 10)}
        <path d="M130 1090H200V1170Q260 1200 256 1290L246 1400H84L74 1290Q70 1200 130 1170Z" fill="#24468F"/>${drawRepeated(4, (index) => `<circle cx="${111 + index * 36}" cy="1290" r="10" fill="#FBF0DD"/>`)}
        ${drawStroke('M790 1270c70 -10 70 90 -4 84', '#EDB44C', 20)}<path d="M636 1230H800V1350Q800 1400 750 1400H686Q636 1400 636 1350Z" fill="#EDB44C"/>
        <rect y="1400" width="900" height="200" fill="#4A1A12"/>${drawOverline('CERAMICS SALE', 450, 170, 34, '#F6D9A8', 'center')}${drawTitle('−30%', 450, 440, 270, '#FFF8EA', 'center')}
        ${drawHeading('on every jug, vase and cup', 450, 550, 50, '#FFF8EA', 'center')}${drawBody('Thrown and painted in Corund', 450, 1514, 42, '#F6D9A8', 'center')}`;
}

function drawCandles() {
    const drawBuds = (index) =>
        drawEach([-38, 38], (degrees) => drawAt(0, -300 - index * 36, drawLeaf('#B79BEA'), 0.56 - index * 0.03, degrees));
    const lavender = drawStroke('M0 0V-540', '#7FA08A', 6) + drawRepeated(8, drawBuds);

    return `<rect width="900" height="1600" fill="#2A2150"/>${drawRepeated(4, (index) => `<circle cx="450" cy="480" r="${130 + index * 84}" fill="#FFC96B" opacity=".08"/>`)}
        ${drawEach([-24, -12, 12, 24], (degrees) => drawAt(450 + Math.sign(degrees) * 130, 1030, lavender, 1.3 - Math.abs(degrees) / 80, degrees))}
        <path d="M450 350C500 430 520 470 500 520A54 54 0 0 1 400 520C380 470 430 430 450 350Z" fill="#FFC043"/><ellipse cx="450" cy="510" rx="22" ry="38" fill="#FFF6DF"/>${drawStroke('M450 540V600', '#15102E', 8)}
        <rect x="270" y="590" width="360" height="440" rx="34" fill="#EFE6FA"/><rect x="330" y="700" width="240" height="230" fill="#6C52B0"/>${drawAt(450, 905, drawSprig('#EFE6FA'), 0.36)}
        <rect y="1010" width="900" height="590" fill="#DCCFF3"/>${drawTitle('Lavender\ncandles', 450, 1200, 146, '#2A2150', 'center')}
        ${drawBody('The scent of the spa, to take home.', 450, 1434, 40, '#2A2150', 'center')}${drawTitle('65 lei', 450, 1530, 64, '#5B3FA5', 'center')}`;
}

function drawGiftCards() {
    const card = '<rect x="-320" y="-200" width="640" height="400" rx="32"/>';

    return `<rect width="900" height="1600" fill="#F6D5CC"/>${drawScattered(34, [30, 620, 840, 740], drawAt(0, 0, drawSparkle('#C9793A'), 1.6))}
        <g fill="#C5553F">${drawAt(460, 1040, card, 1, 9)}</g>
        <g transform="translate(440 960) rotate(-9)">
            <g fill="#1D4538">${card}</g><path d="M150 -200h44V200h-44ZM-320 -80H320v44H-320Z" fill="#E8B95B"/>
            ${drawStroke('M172 -58C40 -220 10 -40 172 -58C304 -220 334 -40 172 -58l-70 110M172 -58l74 110', '#FAD98C', 22)}
            ${drawTitle('Salvia', -270, 100, 92, '#F7F0DE')}${drawOverline('GIFT CARD', -266, 150, 22, '#E8B95B')}
        </g>
        ${drawOverline('GIFT CARDS', 90, 150, 28, '#A63C28')}${drawTitle('Give a\nslow\nweekend', 82, 300, 146, '#1D4538')}
        ${drawHeading('From 150 lei', 90, 1450, 60, '#1D4538')}${drawBody('For rooms, dinners and the spa.', 90, 1514, 40, '#1D4538')}`;
}

export const SHOP_POSTERS = [
    {name: 'Local honey', draw: drawHoney, isPortrait: true},
    {name: 'Ceramics sale', draw: drawCeramicsSale, isPortrait: true},
    {name: 'Lavender candles', draw: drawCandles, isPortrait: true},
    {name: 'Gift cards', draw: drawGiftCards, isPortrait: true},
];
