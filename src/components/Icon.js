import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon: the control around it carries the label. `color` names a theme token. */
export function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}

/** Marks a row that opens another screen. */
export function Chevron() {
  return <Icon name="chevron-right" size={20} color="secondaryText" />;
}

export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isChecked ? 'primary' : 'secondaryText'}
    />
  );
}
