import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeContactSheets } from './contactSheets.js';
import { renderPictures } from './renderPictures.js';
import { renderScene } from './renderScene.js';
import { selectSubjects } from './subjects.js';

const STATUS_LABELS = {
  rendered: 'rendered',
  unchanged: 'unchanged',
  photograph: 'kept as a photograph',
  failed: 'failed',
};

/** With `outputDirectory` the manifest goes there too, so a preview never touches the catalog. */
function resolvePaths(kind, { catalogDirectory, outputDirectory }) {
  return {
    pictureDirectory: path.join(outputDirectory ?? path.join(catalogDirectory, 'photos'), kind),
    manifestPath: path.join(
      outputDirectory ?? path.join(catalogDirectory, 'appearance'),
      `rendered-${kind}.json`,
    ),
  };
}

function printProgress({ id, status, error, completedCount, totalCount }) {
  const line = `[${completedCount}/${totalCount}] ${id}: ${STATUS_LABELS[status]}`;
  if (error) console.error(`${line}: ${error.message}`);
  else console.log(line);
}

function formatSummary(results) {
  return Object.entries(STATUS_LABELS)
    .map(
      ([status, label]) =>
        `${results.filter((result) => result.status === status).length} ${label}`,
    )
    .join(', ');
}

export async function runRenderCommand(options) {
  for (const { kind, subjects } of await selectSubjects(options)) {
    const results = await renderPictures({
      ...resolvePaths(kind, options),
      subjects,
      size: options.size,
      jobCount: options.jobs,
      renderScene,
      onProgress: printProgress,
    });
    console.log(`${kind}: ${formatSummary(results)}`);
    if (results.some(({ status }) => status === 'failed')) process.exitCode = 1;
  }
}

export async function runContactSheetCommand(options) {
  for (const { kind, subjects } of await selectSubjects(options)) {
    const { pictureDirectory } = resolvePaths(kind, options);
    const picturePaths = subjects
      .map(({ id }) => path.join(pictureDirectory, `${id}.jpg`))
      .filter(existsSync);
    const sheetPaths = await writeContactSheets({
      picturePaths,
      pathPrefix: path.join(options.sheetDirectory, kind),
      tileSize: options.tileSize,
      columnCount: options.columns,
      rowCount: options.rows,
    });
    console.log(
      [`${kind}: ${picturePaths.length} of ${subjects.length} have a picture`, ...sheetPaths].join(
        '\n',
      ),
    );
  }
}
