import { UNITS } from '../domain/amounts.js';
import { useSettingsStore, useUnit } from '../hooks/useStores.js';
import { SegmentedControl } from './SegmentedControl.js';

const UNIT_OPTIONS = Object.fromEntries(UNITS.map((unit) => [unit, unit]));

export function UnitControl() {
  const unit = useUnit();
  const setUnit = useSettingsStore((state) => state.setUnit);
  return <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />;
}
