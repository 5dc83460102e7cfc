// Profiles are [radius, height, fillet?] in centimetres, from the axis up to the rim.
// `headroom` is the distance from the rim down to the top of the drink.

function defineTumbler({ baseRadius, rimRadius, height, headroom }) {
  return {
    outer: [
      [0, 0.2],
      [baseRadius - 0.9, 0.2, 0.3],
      [baseRadius - 0.55, 0.02, 0.2],
      [baseRadius, 0.02, 0.33],
      [rimRadius, height],
    ],
    inner: [
      [0, 1.35],
      [baseRadius - 0.18, 1.45, 0.8],
      [rimRadius - 0.18, height],
    ],
    baseRadius,
    headroom,
  };
}

/** `outerBowl` continues the stem, which ends at `stemHeight`. */
function defineStemware({ baseRadius, stemHeight, stemRadius = 0.27, outerBowl, ...properties }) {
  return {
    ...properties,
    outer: [
      [0, 0.15],
      [baseRadius, 0.02, 0.12],
      [baseRadius, 0.24, 0.12],
      [stemRadius + 0.15, 0.6, 1.3],
      [stemRadius, stemHeight * 0.55, 1],
      [stemRadius + 0.1, stemHeight, 1.1],
      ...outerBowl,
    ],
    baseRadius,
    hasStem: true,
  };
}

export const VESSEL_PROFILES = {
  Coupe: defineStemware({
    baseRadius: 3.7,
    stemHeight: 7.1,
    outerBowl: [
      [5.5, 8.1, 3.6],
      [5.25, 12.4],
    ],
    inner: [
      [0, 7.65],
      [1.2, 7.65, 0.8],
      [5.36, 8.3, 3.4],
      [5.12, 12.4],
    ],
    headroom: 0.75,
  }),
  'Nick & Nora': defineStemware({
    baseRadius: 3.3,
    stemHeight: 6.9,
    outerBowl: [
      [4.15, 8.6, 3.4],
      [3.95, 13.8],
    ],
    inner: [
      [0, 7.55],
      [0.8, 7.55, 0.6],
      [4.01, 8.8, 3.2],
      [3.82, 13.8],
    ],
    headroom: 0.85,
  }),
  // From higher up, the cone mirrors the floor and hides the drink's colour.
  Martini: defineStemware({
    maxElevation: 14,
    baseRadius: 3.7,
    stemHeight: 7.9,
    outerBowl: [[5.8, 14.6]],
    inner: [
      [0, 8.5],
      [0.6, 8.5, 0.4],
      [5.63, 14.6],
    ],
    headroom: 0.8,
  }),
  Rocks: defineTumbler({ baseRadius: 3.75, rimRadius: 4.05, height: 8.2, headroom: 1.9 }),
  'Double rocks': defineTumbler({ baseRadius: 3.95, rimRadius: 4.55, height: 9.5, headroom: 1.9 }),
  Highball: defineTumbler({ baseRadius: 3.3, rimRadius: 3.55, height: 13.2, headroom: 1.2 }),
  Collins: defineTumbler({ baseRadius: 3, rimRadius: 3.15, height: 15.4, headroom: 1.2 }),
  Fizz: defineTumbler({ baseRadius: 2.65, rimRadius: 3.2, height: 12, headroom: 0.9 }),
  Flute: defineStemware({
    baseRadius: 3.1,
    stemHeight: 6.2,
    outerBowl: [
      [3.3, 10.2, 4.6],
      [2.5, 19],
    ],
    inner: [
      [0, 7.1],
      [0.75, 7.1, 0.6],
      [3.16, 10.3, 4.4],
      [2.37, 19],
    ],
    headroom: 1.5,
  }),
  Wine: defineStemware({
    baseRadius: 3.7,
    stemHeight: 6.4,
    outerBowl: [
      [5.3, 8.3, 4.4],
      [3.7, 17.4],
    ],
    inner: [
      [0, 7.05],
      [1, 7.05, 0.7],
      [5.13, 8.5, 4.2],
      [3.57, 17.4],
    ],
    headroom: 2,
  }),
  Hurricane: defineStemware({
    baseRadius: 3.6,
    stemHeight: 2.6,
    stemRadius: 0.6,
    outerBowl: [
      [5, 4.6, 3.6],
      [2.7, 13.6, 3.4],
      [3.9, 18],
    ],
    inner: [
      [0, 3.3],
      [1.2, 3.3, 0.8],
      [4.78, 4.8, 3.4],
      [2.54, 13.6, 3.4],
      [3.74, 18],
    ],
    headroom: 1.3,
  }),
  Pilsner: defineStemware({
    baseRadius: 3.3,
    stemHeight: 1.9,
    stemRadius: 1.2,
    outerBowl: [
      [3.5, 13, 5],
      [3.65, 18.6],
    ],
    inner: [
      [0, 2.7],
      [1.3, 2.7, 0.9],
      [3.34, 13, 5],
      [3.49, 18.6],
    ],
    headroom: 1.3,
  }),
  Snifter: defineStemware({
    baseRadius: 3.6,
    stemHeight: 3,
    stemRadius: 0.4,
    outerBowl: [
      [6.2, 4.3, 4.4],
      [3.4, 12.4],
    ],
    inner: [
      [0, 3.6],
      [1.2, 3.6, 0.8],
      [5.98, 4.5, 4.2],
      [3.26, 12.4],
    ],
    headroom: 4,
  }),
  Toddy: {
    ...defineStemware({
      baseRadius: 3.4,
      stemHeight: 2.7,
      stemRadius: 0.75,
      outerBowl: [
        [3.55, 3.5, 2],
        [3.6, 11.6, 1.5],
        [3.9, 13.4],
      ],
      inner: [
        [0, 3.6],
        [3.3, 3.7, 2],
        [3.38, 11.6, 1.5],
        [3.68, 13.4],
      ],
      headroom: 1.2,
    }),
    handle: [
      [3.55, 11],
      [6.6, 11.9, 2.2],
      [6.2, 7.2, 2.2],
      [3.55, 6],
    ],
  },
  'Tiki mug': {
    material: 'ceramic',
    outer: [
      [0, 0],
      [3.9, 0, 0.4],
      [3.55, 2.5, 1.5],
      [4.15, 9, 4],
      [3.9, 14],
    ],
    inner: [
      [0, 1],
      [2.7, 1, 0.5],
      [3.2, 12, 1],
      [3.5, 14],
    ],
    baseRadius: 3.8,
    headroom: 0.7,
  },
  'Julep cup': {
    material: 'silver',
    outer: [
      [0, 0],
      [3.35, 0, 0.1],
      [3.35, 0.45, 0.15],
      [2.95, 0.8, 0.2],
      [3.95, 10.1, 0.1],
      [4.12, 10.2, 0.08],
      [4.12, 10.6],
    ],
    inner: [
      [0, 1],
      [2.8, 1, 0.4],
      [3.88, 10.6],
    ],
    baseRadius: 3.35,
    headroom: 0.7,
    beadHeights: [0.55, 10.05],
  },
  'Copper mug': {
    material: 'copper',
    outer: [
      [0, 0],
      [3.7, 0, 0.5],
      [4.9, 4.6, 4],
      [4.05, 9, 0.3],
      [4.2, 9.5],
    ],
    inner: [
      [0, 0.4],
      [3.55, 0.4, 0.5],
      [4.7, 4.6, 4],
      [3.88, 9, 0.3],
      [3.96, 9.5],
    ],
    baseRadius: 3.6,
    headroom: 0.7,
    handle: [
      [4.2, 7.9],
      [7.6, 8.6, 1.8],
      [7.2, 2.9, 2.4],
      [4.15, 2],
    ],
  },
};
