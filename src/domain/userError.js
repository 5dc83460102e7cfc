/** An error whose `message` is written for the user and is shown as it is. */
export class UserError extends Error {
  name = 'UserError';
}

/** Parses `input` with a zod schema; throws the first issue's message as a UserError. */
export function parseUserInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0].message);
  return result.data;
}
