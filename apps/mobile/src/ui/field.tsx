import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InputBox({ isFocused, isInvalid, isDisabled, style, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        style,
        isDisabled && styles.disabled,
        isFocused && styles.focused,
        isInvalid && (isFocused ? styles.focusedInvalid : styles.invalid),
      ]}
    >
      {children}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Replaces `trailingIcon`. */
  trailingButton?: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker when pressed. */
export function PickerField({
  valueLabel,
  placeholder = 'Choose',
  icon,
  trailingIcon,
  trailingButton,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const text = valueLabel ?? placeholder;
  const color = valueLabel && !isDisabled ? 'text' : 'textMuted';

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <InputBox isInvalid={Boolean(fieldProps.error)} isDisabled={isDisabled} style={styles.pickerBox}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={isDisabled}
          onPress={openPicker}
          style={styles.picker}
        >
          {icon && (
            <View style={styles.icon}>
              <Icon icon={icon} size={19} color={color} />
            </View>
          )}
          <Text color={color} maxLineCount={2} style={styles.value}>
            {text}
          </Text>
          {trailingIcon && !trailingButton && <Icon icon={trailingIcon} size={18} color="textMuted" />}
        </Touchable>
        {trailingButton}
      </InputBox>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.info, boxShadow: `inset 0 0 0 1px ${colors.info}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  pickerBox: { gap: 0, paddingHorizontal: 0 },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  icon: { marginRight: 6 },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
