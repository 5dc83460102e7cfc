// Generates server/openapi.json from the handlers, and src/api/schema.d.ts from that.
// With --check it writes nothing, and fails if either file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { ROOT_DIRECTORY } from './commands.js';
import { runCargo } from './rustServer.js';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const document = await runCargo(['run', '--quiet', '--locked', '--bin', 'print-openapi'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const types = await generateTypes(JSON.parse(document), {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const expectedContents = {
  'server/openapi.json': document,
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
};

for (const [relativePath, expectedContent] of Object.entries(expectedContents)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    await writeFile(filePath, expectedContent);
  } else if ((await readFile(filePath, 'utf8')) !== expectedContent) {
    console.error(`${relativePath} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
