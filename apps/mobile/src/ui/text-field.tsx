import { getCurrencyExponent, getCurrencySymbol, formatDecimalAmount } from '@fleet/domain/money';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { usePlatform } from '../platform/platform-context';
import { IconButton } from './button';
import { Field, InputBox, type FieldProps } from './field';
import { useFocusNext } from './focus-order';
import { MaxFontScaleContext, useFontScale } from './font-scale';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { fontFamilies, sizes, spacing, typography } from './tokens';

const MIN_MULTILINE_HEIGHT = 84;

export type TextInputHandle = ComponentRef<typeof TextInput>;

interface InputProps extends Omit<TextInputProps, 'style' | 'editable'> {
  ref?: Ref<TextInputHandle | null>;
  icon?: IconComponent;
  prefix?: string;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

/** Fits two lines of text at any `fontScale`. */
function getMultilineMinHeight(fontScale: number): number {
  return Math.max(MIN_MULTILINE_HEIGHT, 2 * typography.body.lineHeight * fontScale + 2 * spacing.md);
}

function Input({
  ref,
  icon,
  prefix,
  trailing,
  isDisabled = false,
  isInvalid = false,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & { isInvalid?: boolean; boxStyle?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text } = usePlatform();
  const maxFontScale = use(MaxFontScaleContext);
  const multilineStyle = [styles.multiline, { minHeight: getMultilineMinHeight(useFontScale()) }];
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(ref, () => inputRef.current, []);
  const focusNext = useFocusNext(inputRef, !isDisabled);
  const returnKeyProps: TextInputProps = { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };

  return (
    <InputBox isFocused={isFocused} isInvalid={isInvalid} isDisabled={isDisabled} style={boxStyle}>
      {icon && <Icon icon={icon} size={19} color={inputProps.value ? 'text' : 'textMuted'} />}
      {prefix ? <Text color="textMuted">{prefix}</Text> : null}
      <text.TextInput
        ref={inputRef}
        editable={!isDisabled}
        {...(!inputProps.multiline && returnKeyProps)}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.info}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && multilineStyle, isDisabled && styles.disabled]}
        {...inputProps}
      />
      {trailing}
    </InputBox>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.trailingButton}
        />
      }
      {...props}
    />
  );
}

export type MoneyFieldProps = TextFieldProps & { currency: string };

/** The value is the typed text. Convert it with `parseMoney`. */
export function MoneyField({ currency, ...props }: MoneyFieldProps): ReactElement {
  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      placeholder={formatDecimalAmount(0, currency)}
      inputMode={getCurrencyExponent(currency) === 0 ? 'numeric' : 'decimal'}
      {...props}
    />
  );
}

interface SearchFieldProps extends InputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={() => Keyboard.dismiss()}
      maxLength={100}
      boxStyle={[styles.searchBox, style]}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            size="small"
            icon={X}
            label="Clear search"
            onPress={() => inputProps.onChangeText('')}
            style={styles.trailingButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // InputBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  disabled: { color: colors.textMuted },
  trailingButton: { marginRight: -spacing.sm },
  searchBox: { minHeight: sizes.touchTarget, borderColor: colors.border },
}));
