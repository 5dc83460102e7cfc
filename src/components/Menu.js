import { useState } from 'react';
import { Menu as PaperMenu } from 'react-native-paper';

/**
 * A popup menu.
 *
 * @param {{ items: { label: string, icon?: string, onPress: Function }[], renderAnchor: Function }} props
 *   `renderAnchor` receives the function that opens the menu.
 */
export function Menu({ items, renderAnchor }) {
  const [isOpen, setIsOpen] = useState(false);
  const anchor = renderAnchor(() => setIsOpen(true));
  if (!isOpen) return anchor;
  return (
    <PaperMenu
      visible
      // In an edge-to-edge window the anchor's position already includes the status bar.
      statusBarHeight={0}
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
    >
      {items.map(({ label, icon, onPress }) => (
        <PaperMenu.Item
          key={label}
          title={label}
          trailingIcon={icon}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </PaperMenu>
  );
}
