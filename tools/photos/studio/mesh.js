import { normalizeVector, subtractVectors } from './math.js';
import { formatVector } from './pov.js';

function getCrossProduct([ax, ay, az], [bx, by, bz]) {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function tessellatePatches(patches, columnCount, rowCount) {
  const vertices = [];
  const uvs = [];
  const quads = [];
  for (const getPoint of patches) {
    for (let row = 0; row <= rowCount; row++) {
      for (let column = 0; column <= columnCount; column++) {
        const index = vertices.length;
        const indexAbove = index + columnCount + 1;
        const uv = [column / columnCount, row / rowCount];
        vertices.push(getPoint(...uv));
        uvs.push(uv);
        if (column < columnCount && row < rowCount) {
          quads.push([index, index + 1, indexAbove + 1, indexAbove]);
        }
      }
    }
  }
  return { vertices, uvs, quads };
}

/** Area-weighted normals. Coincident vertices share one normal, which hides patch seams. */
function computeNormals(vertices, quads) {
  const normalsByPosition = new Map();
  const normals = vertices.map((vertex) => {
    const key = formatVector(vertex);
    if (!normalsByPosition.has(key)) normalsByPosition.set(key, [0, 0, 0]);
    return normalsByPosition.get(key);
  });
  for (const quad of quads) {
    const quadNormal = getCrossProduct(
      subtractVectors(vertices[quad[2]], vertices[quad[0]]),
      subtractVectors(vertices[quad[3]], vertices[quad[1]]),
    );
    for (const index of quad) {
      for (let axis = 0; axis < 3; axis++) normals[index][axis] += quadNormal[axis];
    }
  }
  return normals.map(normalizeVector);
}

function formatList(keyword, vectors) {
  return `${keyword}{${vectors.length},\n${vectors.map(formatVector).join(',\n')}}`;
}

/** Tessellates parametric patches, each `(u, v) => [x, y, z]` over 0..1, into a smooth mesh2. */
export function createMesh(patches, columnCount, rowCount) {
  const { vertices, uvs, quads } = tessellatePatches(patches, columnCount, rowCount);
  const triangles = quads.flatMap(([a, b, c, d]) => [
    [a, b, c],
    [a, c, d],
  ]);
  return `mesh2{${formatList('vertex_vectors', vertices)}
    ${formatList('normal_vectors', computeNormals(vertices, quads))}
    ${formatList('uv_vectors', uvs)}
    ${formatList('face_indices', triangles)}}`;
}
