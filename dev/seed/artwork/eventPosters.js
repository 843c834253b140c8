import {
    drawAt,
    drawEach,
    drawFir,
    drawLeaf,
    drawRadial,
    drawRepeated,
    drawScattered,
    drawSky,
    drawSparkle,
    drawSprig,
    drawStroke,
} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawPriceList, drawTitle} from './typography.js';

function drawJazzNight() {
    const drawBlackKey = (index) =>
        [2, 6].includes(index % 7) ? '' : `<rect x="${index * 64 + 43}" y="718" width="38" height="112" rx="4" fill="#15131A"/>`;

    return `<rect width="1600" height="900" fill="#15131A"/><circle cx="1330" cy="300" r="380" fill="#E5A32E"/>
        <g transform="translate(1170 400)">
            <circle r="300" fill="#24212B"/>${drawRepeated(8, (index) => `<circle r="${130 + index * 21}" fill="none" stroke="#403B4B" stroke-width="3"/>`)}
            ${drawRadial(2, '<path d="M0 0L120 -275A300 300 0 0 1 240 -180Z" fill="#FFF" opacity=".1"/>')}<circle r="100" fill="#D9482F"/><circle r="12" fill="#15131A"/>
            ${drawStroke('M330 -270L310 20L200 130', '#F7EEDC', 14)}${drawStroke('M204 126l-36 36', '#F7EEDC', 36)}<circle cx="330" cy="-270" r="38" fill="#15131A"/>
        </g>
        ${drawRepeated(25, (index) => `<rect x="${index * 64}" y="720" width="60" height="180" fill="#F7EEDC"/>`)}${drawRepeated(25, drawBlackKey)}
        ${drawOverline('FRIDAYS AT 20:30', 100, 130, 26, '#E5A32E')}${drawTitle('Jazz\nnight', 92, 320, 200, '#F7EEDC')}${drawBody('The Cibin Trio, live in the wine bar', 100, 640, 40, '#E5A32E')}`;
}

function drawMountainTrip() {
    return `${drawSky('#FBE3C0', '#F6B08F', '#F6B08F')}<circle cx="1290" cy="330" r="130" fill="#FFF6E0"/>
        <path d="M0 560L190 430L330 520L560 400L760 520L1060 270L1240 450L1400 370L1600 520V900H0Z" fill="#9A8DB8"/>
        <path d="M1060 270L1160 370L1100 352L1066 400L1020 350L940 370Z" fill="#FFF6EE"/>
        <path d="M0 640L260 540L520 650L820 520L1100 640L1380 520L1600 620V900H0Z" fill="#5D6A9E"/><path d="M0 720Q300 640 700 720T1600 680V900H0Z" fill="#34507A"/>
        ${drawRepeated(12, (index) => drawAt(960 + index * 58, 810, drawFir('#172F45'), 0.5 + index * 0.06 + (index % 3) * 0.14))}<rect y="790" width="1600" height="110" fill="#172F45"/>
        ${drawOverline('GUIDED DAY TRIP', 100, 120, 26, '#9C3A25')}${drawTitle('Into the\nCarpathians', 92, 244, 124, '#172F45')}
        ${drawHeading('Saturdays at 8:00  ·  240 lei with a picnic  ·  Book at reception', 100, 858, 38, '#FBE3C0')}`;
}

function drawRooftopCinema() {
    const kernel = `${drawRadial(5, '<circle cy="-26" r="27" fill="#FFF3D1"/>')}<circle r="15" fill="#F4C459"/>`;
    const drawBulb = (index) =>
        drawAt(
            50 + index * 100,
            46 + 240 * (((index % 8) + 0.5) / 8) * (1 - ((index % 8) + 0.5) / 8),
            '<circle r="28" fill="#FFD770" opacity=".2"/><circle r="13" fill="#FFD770"/>',
        );

    return `${drawSky('#0B1B3A', '#1C4A73')}${drawScattered(22, [20, 150, 700, 500], drawSparkle('#BBD6F2'))}
        ${drawStroke('M0 30Q400 150 800 30Q1200 150 1600 30', '#6781A6', 3)}${drawRepeated(16, drawBulb)}
        ${drawRepeated(12, (index) => `<path d="M${index * 140} 900v${-50 - (index % 3) * 22}l70 -44l70 44V900Z" fill="#09152C"/>`)}
        <g transform="translate(400 850) rotate(-6)">
            <ellipse cy="-410" rx="180" ry="110" fill="#F4C459"/>${drawScattered(46, [-180, -480, 360, 90], kernel)}${drawScattered(18, [-110, -560, 220, 90], kernel)}
            ${drawRepeated(7, (index) => `<path d="M${-210 + index * 60} -380a30 26 0 0 1 60 0L${-100 + index * 40} 0h-40Z" fill="${index % 2 ? '#FFF8EA' : '#DC3B34'}"/>`)}
            <circle cy="-190" r="76" fill="#0B1B3A"/>${drawAt(0, -190, drawSparkle('#FFD770'), 3.6)}
        </g>
        ${drawOverline('WEDNESDAYS AT DUSK', 770, 260, 26, '#FFD770')}${drawTitle('Rooftop\ncinema', 760, 430, 180, '#FFF8EA')}${drawBody('Blankets and popcorn are on us.', 770, 700, 42, '#BBD6F2')}`;
}

function drawWedding() {
    const leaves = drawAt(0, -340, drawLeaf('#7F9F7C'), 0.9, 52) + drawAt(0, -340, drawLeaf('#B2C5A2'), 0.72, 122);
    const rose = `${drawRadial(6, '<circle cy="-28" r="24" fill="#EBA5A0"/>')}${drawRadial(5, '<circle cy="-13" r="14" fill="#D9777A"/>')}<circle r="9" fill="#F6D58B"/>`;

    return `<rect width="1600" height="900" fill="#FAF1E8"/><rect x="30" y="30" width="1540" height="840" fill="none" stroke="#C9A25E" stroke-width="3"/>
        <g transform="translate(490 450) scale(.94)">
            <circle r="340" fill="none" stroke="#7F9F7C" stroke-width="5"/>${drawRadial(28, leaves)}${drawRadial(5, drawAt(60, -336, rose) + drawAt(136, -318, rose, 0.62))}
        </g>
        ${drawTitle('Ioana', 490, 400, 124, '#3C4F3F', 'center')}${drawBody('&', 490, 482, 64, '#A87C2E', 'center')}${drawTitle('Bence', 490, 596, 124, '#3C4F3F', 'center')}
        ${drawAt(1220, 270, drawSprig('#C9A25E'), 0.26)}${drawOverline('WELCOME TO OUR WEDDING', 1220, 350, 26, '#A0504F', 'center')}
        ${drawEach(['16:00  Vows in the garden', '18:00  Dinner in the Orangery', '21:00  Dancing until late'], (line, index) => drawHeading(line, 1220, 470 + index * 90, 40, '#3C4F3F', 'center'))}`;
}

function drawMeetings() {
    const colors = ['#1F3A5F', '#E4572E', '#F3B73F', '#F4EFE4', '#5E9C94'];
    const motifs = [
        'M-90 -90H90A180 180 0 0 1 -90 90Z',
        'M-66 0a66 66 0 1 0 132 0a66 66 0 1 0 -132 0Z',
        'M-90 90L90 -90V90Z',
        'M-90 0a90 90 0 0 1 180 0ZM-90 90a90 90 0 0 1 180 0Z',
    ];
    const drawTile = (index) =>
        `<rect x="-90" y="-90" width="180" height="180" fill="${colors[index % 5]}"/><path d="${motifs[index % 4]}" fill="${colors[(index + 2) % 5]}"/>`;
    const rows = [
        ['Architects’ forum', 'Orangery, ground floor', '09:00'],
        ['Winemakers’ lunch', 'Cellar room', '12:30'],
        ['Ceramics workshop', 'Courtyard studio', '15:00'],
        ['Book club', 'Library, first floor', '18:30'],
    ];

    return `<rect width="1600" height="900" fill="#F4EFE4"/>${drawRepeated(15, (index) => drawAt(1150 + (index % 3) * 180, 90 + Math.floor(index / 3) * 180, drawTile(index), 1, (index % 3) * 90))}
        ${drawOverline('MEETINGS AND EVENTS', 100, 130, 26, '#C23F18')}${drawTitle('Today at Salvia', 96, 264, 118, '#1F3A5F')}
        ${drawPriceList(rows, {left: 100, right: 960, top: 400, rowHeight: 122, color: '#1F3A5F', accentColor: '#C23F18'})}`;
}

export const EVENT_POSTERS = [
    {name: 'Jazz night', draw: drawJazzNight},
    {name: 'Carpathian day trip', draw: drawMountainTrip},
    {name: 'Rooftop cinema', draw: drawRooftopCinema},
    {name: 'Wedding of Ioana and Bence', draw: drawWedding},
    {name: 'Today’s events', draw: drawMeetings},
];
