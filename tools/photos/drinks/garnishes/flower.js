import { createMesh } from '../../studio/mesh.js';
import { formatColor } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import { listDiscPoints, repeatText, transformPart } from '../part.js';

const PETAL_COUNT = 5;
const PETAL_LENGTH = 1.8;
const PALETTES = [
  { inner: '#40146c', outer: '#a878dc' },
  { inner: '#8c1050', outer: '#ec84b8' },
];

/** A five-petalled flower that lies on the drink, tilted toward the camera. */
export function createFlower(random) {
  const { inner, outer } = PALETTES[Math.floor(random() * PALETTES.length)];
  const petals = repeatText(PETAL_COUNT, (index) => {
    const getPoint = (u, v) => {
      const along = Math.sin((v * Math.PI) / 2);
      const x = (u * 2 - 1) * 0.8 * Math.sqrt(Math.abs(Math.sin(Math.PI * along ** 1.6)));
      const ruffle = 0.14 * along * sampleNoise(x * 3 + index * 7, along * 3);
      return [x, along * PETAL_LENGTH, 0.16 * x - 0.35 * Math.sqrt(along) + ruffle];
    };
    return `object{${createMesh([getPoint], 10, 14)} rotate z*${(index * 360) / PETAL_COUNT}}`;
  });
  const flower = {
    sceneText: `union{${petals}
        pigment{spherical turbulence .08 lambda 5 color_map{[.05 ${formatColor(outer)}][.6 ${formatColor(inner)}]
          [.78 ${formatColor('#fcf0c0')}]} scale ${PETAL_LENGTH + 0.2}}
        finish{diffuse .6,.2 emission .5}}
      sphere{-z*.15,.2 pigment{${formatColor('#f4b814')}} finish{emission .4}}`,
    points: listDiscPoints(PETAL_LENGTH),
  };
  return transformPart(flower, { rotation: [66, -12, 0], position: [0, 0.35, 0] });
}
