// `wall` lists [radius, height, fillet] in centimetres from the heel to the mouth. `labelSpan` is the
// label's bottom and top, `level` the height of the contents and `base` the thickness of the bottom.
// `section` reshapes the body below `blendSpan` into a superellipse of the given depth ratio.
// prettier-ignore
export const CONTAINER_SHAPES = {
  'shouldered-bottle': {
    wall: [[4.4, 0, 0.5], [4.7, 16, 2.2], [1.55, 17.3, 1.3], [1.4, 22.4]],
    base: 1.4, level: 18.7, labelSpan: [3.2, 12.8], closure: 'cork',
  },
  'bulb-neck-bottle': {
    wall: [[4.3, 0, 0.6], [4.3, 16.2, 2.6], [1.4, 17.4, 0.9], [2.15, 20, 1.6], [1.4, 22.4, 0.6], [1.4, 25]],
    base: 1.1, level: 19.8, labelSpan: [2.8, 12.8], closure: 'capsule',
  },
  'square-bottle': {
    wall: [[4.5, 0, 0.5], [4.5, 16.2, 1.2], [1.55, 18, 0.9], [1.45, 22.4]],
    section: { exponent: 5, depth: 0.8, blendSpan: [15.4, 18] },
    base: 1.4, level: 16, labelSpan: [3.2, 13.6], closure: 'screw-cap',
  },
  'apothecary-bottle': {
    wall: [[5, 0, 0.7], [5, 14.6, 2.6], [1.65, 15.2, 0.7], [1.65, 18]],
    base: 1.4, level: 13, labelSpan: [2.5, 11.4], closure: 'cork',
  },
  'tall-bottle': {
    wall: [[4, 0, 0.4], [4.15, 18.6, 2.6], [1.45, 21.2, 1.4], [1.4, 25.6]],
    base: 1.9, level: 20.6, labelSpan: [4.4, 15.2], closure: 'screw-cap',
  },
  'squat-bottle': {
    wall: [[5, 0, 0.9], [5.4, 13.4, 3], [1.5, 14.6, 1], [2.05, 17, 1.4], [1.45, 19, 0.5], [1.45, 21]],
    base: 1.2, level: 16.2, labelSpan: [2, 10.4], closure: 'cork',
  },
  'flask-bottle': {
    wall: [[4.9, 0, 0.5], [6, 15.4, 2.2], [1.55, 16.6, 0.9], [1.45, 20.8]],
    section: { exponent: 3, depth: 0.52, blendSpan: [14.6, 16.9] },
    base: 1.5, level: 14.6, labelSpan: [3.2, 12.6], closure: 'cork',
  },
  'tapered-bottle': {
    wall: [[5.4, 0, 0.7], [4.2, 14.8, 1.8], [1.5, 16.4, 1.2], [1.4, 22]],
    base: 1.7, level: 17.8, labelSpan: [3, 12.4], closure: 'stopper',
  },
  decanter: {
    wall: [[4.2, 0, 0.4], [7.6, 4.5, 4], [6.6, 13, 4], [1.55, 15.6, 1.6], [1.45, 20.4]],
    section: { exponent: 2.6, depth: 0.52, blendSpan: [12.5, 16.6] },
    base: 1.3, level: 14, labelSpan: [3.6, 11.4], labelAngle: 40, closure: 'stopper',
  },
  'long-neck-bottle': {
    wall: [[4.5, 0, 0.7], [4.5, 13.2, 2.6], [1.5, 16.2, 2.2], [1.3, 24]],
    base: 1.2, level: 18.6, labelSpan: [2, 10.8], closure: 'capsule',
  },
  'slender-bottle': {
    wall: [[4, 0, 0.5], [4, 14.4, 3], [1.45, 22.4, 3], [1.35, 27]],
    base: 1.3, level: 21, labelSpan: [2.4, 11.8], closure: 'capsule',
  },
  'wine-bottle': {
    wall: [[4.05, 0, 0.5], [4.05, 19.2, 2.4], [1.5, 21, 1.3], [1.4, 28]],
    base: 1.2, level: 22, labelSpan: [4, 15], closure: 'capsule',
  },
  'sloped-wine-bottle': {
    wall: [[4.3, 0, 0.6], [4.3, 15.4, 3.2], [1.55, 22, 3], [1.4, 28]],
    base: 1.2, level: 21.6, labelSpan: [2.8, 12.4], closure: 'capsule',
  },
  'port-bottle': {
    wall: [[4, 0, 0.5], [4.4, 17, 1.7], [1.5, 18, 0.8], [1.85, 21, 1.6], [1.4, 23, 0.5], [1.4, 25.4]],
    base: 1.2, level: 19.4, labelSpan: [3.6, 14], closure: 'capsule',
  },
  'sparkling-bottle': {
    wall: [[4.6, 0, 0.8], [4.6, 14, 3.4], [1.7, 21.4, 3.2], [1.45, 26.6]],
    base: 1.4, level: 20, labelSpan: [2.4, 11], closure: 'foil',
  },
  'beer-bottle': {
    wall: [[3.4, 0, 0.5], [3.4, 12.6, 1.6], [1.75, 14.8, 1.2], [1.25, 21]],
    base: 0.7, level: 17.4, labelSpan: [2.2, 10.4], closure: 'crown',
  },
  'soda-bottle': {
    wall: [[3.3, 0, 0.7], [3.4, 10, 2.2], [1.4, 14.6, 2], [1.25, 17.4]],
    base: 0.8, level: 14, labelSpan: [1.8, 8.2], closure: 'crown', isCarbonated: true,
  },
  'milk-bottle': {
    wall: [[4.1, 0, 0.8], [4.1, 11, 2.2], [2.2, 14.8, 1.6], [2.2, 17.4]],
    base: 0.7, level: 14.8, labelSpan: [2, 8.8], closure: 'lid',
  },
  'dasher-bottle': {
    wall: [[2.8, 0, 0.4], [2.8, 9.6, 1.4], [1.05, 10.9, 0.8], [0.95, 14.2]],
    base: 0.6, level: 11.2, labelSpan: [1.1, 7.9], closure: 'dasher',
  },
  'dropper-bottle': {
    wall: [[2.7, 0, 0.4], [2.7, 8.2, 1.5], [1.1, 8.7, 0.4], [1.1, 10.4]],
    base: 0.6, level: 7.3, labelSpan: [1, 6.3], closure: 'dropper',
  },
  'swing-top-bottle': {
    wall: [[3.9, 0, 0.6], [3.9, 12, 2.2], [1.45, 14.8, 1.6], [1.3, 19]],
    base: 0.9, level: 13.6, labelSpan: [2.3, 9.3], closure: 'swing-top',
  },
  carafe: {
    wall: [[4.1, 0, 0.8], [4.7, 9.6, 2.4], [2.2, 14, 2.2], [3.1, 18]],
    base: 0.9, level: 14.2, labelSpan: [2.2, 7.8], labelAngle: 50, closure: 'none',
  },
  jar: {
    wall: [[4.2, 0, 0.7], [4.2, 9.2, 0.9], [3.6, 9.9, 0.3], [3.6, 11.2]],
    base: 0.6, level: 8.9, labelSpan: [1.7, 6.7], labelAngle: 46, closure: 'lid',
  },
  'tall-jar': {
    wall: [[4.6, 0, 0.8], [4.6, 13.4, 1.3], [3.5, 14.6, 0.4], [3.5, 16]],
    base: 0.7, level: 12.6, labelSpan: [3, 9.8], labelAngle: 52, closure: 'lid',
  },
};
