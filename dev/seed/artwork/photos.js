import {drawAt, drawRadial, drawRepeated, drawScattered, drawSprig} from './shapes.js';

const CRUST_GRADIENT = `<radialGradient id="crust" cx="0.42" cy="0.4">
    <stop stop-color="#FFE29A"/><stop offset="0.7" stop-color="#EDB04E"/><stop offset="1" stop-color="#D28A2F"/>
</radialGradient>`;

function drawPie() {
    return `${CRUST_GRADIENT}
        <circle cx="18" cy="24" r="340" opacity="0.25"/><circle r="340" fill="#F8F4EA"/><circle r="300" fill="#ECE5D4"/>
        ${drawRadial(30, '<circle cy="-250" r="31" fill="#BF7526"/>')}
        <circle r="246" fill="url(#crust)"/>
        ${drawRadial(8, '<path d="M0 0V-246" stroke="#A8621C" stroke-width="6"/>')}
        ${drawScattered(46, [-160, -160, 320, 320], '<ellipse rx="7" ry="3" fill="#FFF6DC"/>')}
        <circle cx="4" cy="6" r="54" opacity="0.15"/><circle r="54" fill="#FFFDF6"/>`;
}

/** A picture without text, for the photo of a sign. */
export const PIE_PHOTO = {
    name: 'Pie on the table',
    draw: () => `
        ${drawRepeated(8, (index) => `<rect x="${index * 200}" width="200" height="900" fill="${index % 2 ? '#8A5A35' : '#94633B'}" stroke="#6F4526" stroke-width="4"/>`)}
        ${drawAt(900, 700, '<rect x="-330" y="-330" width="660" height="660" fill="#B5352B"/>', 1, -14)}
        ${drawAt(800, 430, drawPie())}
        ${drawAt(1330, 380, drawSprig('#5E9446'), 1, 25)}`,
};
