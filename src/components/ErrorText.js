import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Text } from './Text.js';

/** An error beside the control that caused it. Renders nothing without a message. */
export function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="error">
      {message}
    </Text>
  );
}
