// Uses only filters that every ffmpeg build has. `zscale` needs the optional zimg library, and `tonemap` needs it for linear input.

// HDR reference white is 203 nits (ITU-R BT.2408). Highlights up to PEAK_NITS are compressed, and light below KNEE is kept.
const PEAK_NITS = 1_000;
const RELATIVE_PEAK = PEAK_NITS / 203;
const KNEE = 0.5;
const SDR_GAMMA = 2.4;

// ffmpeg expressions from a signal in [0, 1] to nits (ITU-R BT.2100). HLG's system gamma is applied to each channel.
const TRANSFER_FUNCTIONS = {
    smpte2084: (signal) => {
        const power = `pow(${signal},1/78.84375)`;

        return `10000*pow(max(${power}-0.8359375,0)/(18.8515625-18.6875*${power}),1/0.1593017578125)`;
    },
    'arib-std-b67': (signal) =>
        `1000*pow(if(lte(${signal},0.5),pow(${signal},2)/3,(exp((${signal}-0.55991073)/0.17883277)+0.28466892)/12),1.2)`,
};

// Linear RGB to BT.709, as `colorchannelmixer` options. The two P3 variants differ only in their white point.
const P3_MATRIX = 'rr=1.2249:rg=-0.2249:gr=-0.0421:gg=1.0421:br=-0.0196:bg=-0.0786:bb=1.0982';
const GAMUT_MATRICES = {
    bt2020: 'rr=1.6605:rg=-0.5876:rb=-0.0729:gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1188',
    smpte431: P3_MATRIX,
    smpte432: P3_MATRIX,
};

export const HDR_TRANSFERS = Object.keys(TRANSFER_FUNCTIONS);

/** `formatCurve` maps an expression in [0, 1] to another, which is clipped to that range. */
function formatCurveFilter(formatCurve) {
    const expression = `'maxval*clip(${formatCurve('(val/maxval)')},0,1)'`;

    return `lutrgb=r=${expression}:g=${expression}:b=${expression}`;
}

/** A Möbius curve that has slope 1 at KNEE and reaches 1 at RELATIVE_PEAK, followed by the SDR gamma. */
function formatToneCurve(fractionOfPeak) {
    const light = `${fractionOfPeak}*${RELATIVE_PEAK}`;
    const excess = `max(${light}-${KNEE},0)`;
    const compression = 1 / (1 - KNEE) - 1 / (RELATIVE_PEAK - KNEE);

    return `pow(min(${light},${KNEE})+${excess}/(1+${compression}*${excess}),1/${SDR_GAMMA})`;
}

/** The filters that scale a stream with one of HDR_TRANSFERS to `width` × `height`, and convert it to 8-bit BT.709. */
export function listToneMappingFilters({color_space: matrix, color_transfer: transfer, color_primaries: primaries}, {width, height}) {
    const gamutMatrix = GAMUT_MATRICES[primaries ?? 'bt2020'];

    return [
        `scale=${width}:${height}:in_color_matrix=${matrix ? 'auto' : 'bt2020'},format=gbrp16le`,
        formatCurveFilter((signal) => `${TRANSFER_FUNCTIONS[transfer](signal)}/${PEAK_NITS}`),
        ...(gamutMatrix ? [`colorchannelmixer=${gamutMatrix}`] : []),
        formatCurveFilter(formatToneCurve),
        'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
        // ffmpeg 7 would write the frames' HDR metadata to the output.
        'sidedata=delete',
    ];
}
