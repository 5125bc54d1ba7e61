import type { ComponentProps, ComponentRef, ComponentType, ReactNode, RefCallback } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, TextProps, ViewProps } from 'react-native';

/** Text that follows the system text size. */
export interface TextComponents {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<ComponentProps<typeof TextInput>>;
  getFontScale: () => number;
}

export type ScrollViewHandle = Pick<ComponentRef<typeof ScrollView>, 'scrollTo' | 'scrollToEnd'>;

export interface KeyboardComponents {
  Provider: ComponentType<{ children: ReactNode }>;
  /** Scrolls the focused field to `bottomOffset` points above the keyboard. */
  AwareScrollView: ComponentType<ScrollViewProps & { bottomOffset?: number; ref?: RefCallback<ScrollViewHandle> }>;
  /** Pads its bottom edge by the height that the keyboard covers. */
  AvoidingView: ComponentType<ViewProps>;
}

/** A modal picker that is open while it is mounted. Values are wall-clock values without a time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
