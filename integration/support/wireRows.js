// Builders of valid rows in the wire format. Each takes the fields that matter to a test.
import { randomUUID } from 'node:crypto';

export const formatTime = (clockTime) => `2026-03-14T${clockTime}:00.000Z`;
export const buildRow = (fields) => ({
  id: randomUUID(),
  updatedAt: formatTime('10:00'),
  deleted: false,
  ...fields,
});
export const buildItem = (fields) => buildRow({ ingredientId: 'gin', have: true, ...fields });
export const buildList = (fields) => buildRow({ name: 'Patio', sortIndex: 0, ...fields });
export const buildMark = (fields) =>
  buildRow({
    recipeId: 'negroni',
    favorite: false,
    flagged: false,
    likes: 0,
    dislikes: 0,
    comment: '',
    ...fields,
  });
