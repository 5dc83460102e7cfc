// The simulation's oracle. It does not repeat the merge rules or use clocks: it tracks which writes
// each device had certainly seen, and accepts any value that no later write knowingly replaced.
import assert from 'node:assert/strict';

import { selectRows } from '../../src/data/rowRepository.js';
import { MARK_TIME_FIELDS } from '../../src/domain/marks.js';
import { getRowKey, USER_TABLE_NAMES } from '../../src/domain/userTables.js';

/** Maps `table/key` to each row in the device's database, tombstones included. */
export async function readAllRows(device) {
  const connection = await device.services.openDatabase();
  const rows = new Map();
  for (const table of USER_TABLE_NAMES) {
    for (const row of await selectRows(connection, table))
      rows.set(`${table}/${getRowKey(table, row)}`, row);
  }
  return rows;
}

/** A register is the unit of conflict: one field of a mark, or any other row as a whole. */
async function readRegisters(device) {
  const registers = new Map();
  for (const [key, { id, updatedAt, occurredAt, ...fields }] of await readAllRows(device)) {
    if (key.startsWith('recipeMarks/')) {
      for (const [field, timeField] of Object.entries(MARK_TIME_FIELDS)) {
        const time = fields[timeField];
        if (time > 0) registers.set(`${key}/${field}`, { value: fields[field], time });
      }
    } else {
      registers.set(key, { value: JSON.stringify(fields), time: updatedAt });
    }
  }
  return registers;
}

export function createWriteHistory(devices) {
  const unreplacedWrites = new Map();
  const serverWrites = new Set();
  const seenWrites = new Map(devices.map((device) => [device, new Set()]));

  return {
    /** Runs `edit` and records each register that it wrote on `device`. */
    async recordEdit(device, edit) {
      const previousRegisters = await readRegisters(device);
      await edit();
      const seen = seenWrites.get(device);
      for (const [key, write] of await readRegisters(device)) {
        if (write.time === previousRegisters.get(key)?.time) continue;
        const concurrentWrites = (unreplacedWrites.get(key) ?? []).filter(
          (other) => !seen.has(other),
        );
        unreplacedWrites.set(key, [...concurrentWrites, write]);
        seen.add(write);
      }
    },

    /** Records that `device` pushed all of its writes and pulled all of the server's. */
    recordCompleteSync(device) {
      seenWrites.get(device).forEach((write) => serverWrites.add(write));
      seenWrites.set(device, new Set(serverWrites));
    },

    async assertNoWriteLost(device) {
      const registers = await readRegisters(device);
      assert.deepEqual(new Set(registers.keys()), new Set(unreplacedWrites.keys()));
      for (const [key, { value }] of registers) {
        const expectedValues = unreplacedWrites.get(key).map((write) => write.value);
        assert.ok(
          expectedValues.includes(value),
          `${key} is ${value}, expected one of ${expectedValues}`,
        );
      }
    },
  };
}
