import { BOOK_STATUS_LABELS } from '../domain/bookComparison.js';
import { BOOK_STATUS_COLORS } from '../theme/pillColors.js';
import { Pill } from './Pill.js';

export function BookStatusPill({ bookStatus, pageNumber }) {
  const label = BOOK_STATUS_LABELS[bookStatus];
  return (
    <Pill
      label={pageNumber ? `${label} · p. ${pageNumber}` : label}
      color={BOOK_STATUS_COLORS[bookStatus]}
    />
  );
}
