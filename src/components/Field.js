import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createStyles } from '../theme/createStyles.js';
import { RADII, TOUCH_TARGET } from '../theme/metrics.js';
import { FONT_FAMILIES } from '../theme/typography.js';
import { ErrorText } from './ErrorText.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A form control with its label above and its error below. */
export function Field({ label, errorMessage, children }) {
  return (
    <View style={useStyles().field}>
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

export function TextField({ label, errorMessage, multiline = false, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Field label={label} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={theme.colors.secondaryText}
        style={[
          styles.box,
          styles.input,
          multiline && styles.multiline,
          errorMessage && styles.invalid,
        ]}
        {...props}
      />
    </Field>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function PickerField({ label, value, placeholder, icon, errorMessage, onPress }) {
  const styles = useStyles();
  return (
    <Field label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.picker, errorMessage && styles.invalid]}
      >
        <Text color={value ? 'text' : 'secondaryText'} style={styles.pickerValue}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.control,
  },
  invalid: { borderColor: colors.error },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  pickerValue: { flex: 1 },
}));
