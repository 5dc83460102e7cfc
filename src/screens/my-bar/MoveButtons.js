import { IconButton } from '../../components/IconButton.js';

/** Moves the row at `index` of `count` rows one step up or down. */
export function MoveButtons({ name, index, count, onMove }) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
