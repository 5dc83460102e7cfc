import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../../dev/commands.js';
import { CatalogError } from '../CatalogError.js';
import { readCatalog } from '../source/readCatalog.js';

const CLI_PATH = path.join(ROOT_DIRECTORY, 'tools/catalog/cli.js');

export const OUTPUT_ARGUMENTS = ['--output-directory', 'output'];

export function createImage({ width = 300, height = 300, background = 'orange' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function findRow(rows, id) {
  return rows.find((row) => row.id === id);
}

/** A temporary directory with a copy of the fixtures in source/; the tool writes output/ and bundle/. */
export class Workspace {
  constructor(testContext) {
    this.directory = mkdtempSync(path.join(tmpdir(), 'catalog-test-'));
    cpSync(path.join(import.meta.dirname, 'fixtures'), this.resolvePath('source'), {
      recursive: true,
    });
    testContext.after(() => this.removePath('.'));
  }

  resolvePath(relativePath) {
    return path.join(this.directory, relativePath);
  }

  hasPath(relativePath) {
    return existsSync(this.resolvePath(relativePath));
  }

  removePath(relativePath) {
    rmSync(this.resolvePath(relativePath), { recursive: true });
  }

  listDirectory(relativePath) {
    return readdirSync(this.resolvePath(relativePath)).sort();
  }

  readText(relativePath) {
    return readFileSync(this.resolvePath(relativePath), 'utf8');
  }

  readJson(relativePath) {
    return JSON.parse(this.readText(relativePath));
  }

  writeFile(relativePath, data) {
    mkdirSync(path.dirname(this.resolvePath(relativePath)), { recursive: true });
    writeFileSync(this.resolvePath(relativePath), data);
  }

  editSource(fileName, transformText) {
    const text = this.readText(`source/${fileName}`);
    this.writeFile(`source/${fileName}`, transformText(text));
  }

  replaceInSource(fileName, pattern, replacement) {
    this.editSource(fileName, (text) => {
      const editedText = text.replace(pattern, replacement);
      assert.notEqual(editedText, text, `${pattern} does not change ${fileName}`);
      return editedText;
    });
  }

  /** Deletes a recipe's rows and returns a function that restores both files. */
  deleteRecipe(recipeId) {
    const files = ['recipes.csv', 'recipe_lines.csv'].map((name) => [
      name,
      this.readText(`source/${name}`),
    ]);
    for (const [name] of files)
      this.replaceInSource(name, new RegExp(`^${recipeId},.*\n`, 'gm'), '');
    return () => files.forEach(([name, text]) => this.writeFile(`source/${name}`, text));
  }

  setDaiquiriLime(amount) {
    this.replaceInSource(
      'recipe_lines.csv',
      /daiquiri,lime-juice,[^,]*/,
      `daiquiri,lime-juice,${amount}`,
    );
  }

  async writePhoto(photoPath, image = createImage().jpeg()) {
    this.writeFile(`source/photos/${photoPath}`, await image.toBuffer());
  }

  /** Reads source/ in this process, which is faster than the CLI. `content` is absent on errors. */
  async readSource() {
    const lines = [];
    const catalog = await readCatalog(this.resolvePath('source'), (line) => lines.push(line)).catch(
      (error) => {
        if (!(error instanceof CatalogError)) throw error;
      },
    );
    const filterLines = (prefix) =>
      lines.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));
    return {
      content: catalog?.content,
      errors: filterLines('Error: '),
      warnings: filterLines('Warning: '),
    };
  }

  runCli(command, ...args) {
    const bundleArguments = command === 'check' ? [] : ['--bundle-directory', 'bundle'];
    return spawnSync(process.execPath, [CLI_PATH, command, ...args, ...bundleArguments], {
      cwd: this.directory,
      encoding: 'utf8',
    });
  }

  /** Runs the CLI, asserts that it succeeds and returns its stdout. */
  expectSuccess(...args) {
    const { status, stdout, stderr } = this.runCli(...args);
    assert.equal(status, 0, stderr);
    return stdout;
  }

  /** Runs the CLI, asserts that it fails without a stack trace and returns its stderr. */
  expectFailure(...args) {
    const { status, stdout, stderr } = this.runCli(...args);
    assert.equal(status, 1, stdout);
    assert.doesNotMatch(stderr, /^\s+at /m);
    return stderr;
  }

  readActiveRelease() {
    return this.readJson(`output/releases/${this.readJson('output/meta.json').release}.json`);
  }

  publishRelease(...args) {
    this.expectSuccess('publish', 'source', ...OUTPUT_ARGUMENTS, ...args);
    return this.readActiveRelease();
  }

  rollBackRelease(...args) {
    this.expectSuccess('rollback', ...args, ...OUTPUT_ARGUMENTS);
    return this.readActiveRelease();
  }

  bundleRelease(...args) {
    this.expectSuccess('bundle', 'source', ...args);
    return this.readJson('bundle/release.json');
  }
}
