import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type HostInstance, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type ButtonProps } from './button';
import { IconTile, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { spacing } from './tokens';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  actions: MenuAction[];
  anchor?: LayoutRectangle;
  onClose: () => void;
}

export function ActionSheet({ title, actions, anchor, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: MenuAction): void {
    onClose();
    // iOS refuses to present a modal or a picker in the frame that dismisses this sheet.
    requestAnimationFrame(() => void action.onPress());
  }

  return (
    <Sheet title={title} layout="flush" width={anchor ? 360 : 400} anchor={anchor} onClose={onClose}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          subtitle={action.description}
          leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : undefined} />}
          hasDivider={false}
          isDisabled={action.isDisabled}
          onPress={() => runAction(action)}
          style={styles.action}
        />
      ))}
    </Sheet>
  );
}

type ActionMenuProps = Omit<ActionSheetProps, 'anchor' | 'onClose'> &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'size' | 'isDisabled'>>;

/** The "…" button with its sheet of actions. Renders nothing without actions. */
export function ActionMenu({
  title,
  actions,
  label = 'More actions',
  ...buttonProps
}: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const buttonRef = useRef<HostInstance>(null);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();

  // The window size and the insets change in separate events, and each moves the button.
  useLayoutEffect(() => {
    if (isOpen) buttonRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [isOpen, windowSize, insets]);

  if (actions.length === 0) return null;
  return (
    <>
      <View ref={buttonRef} collapsable={false} style={styles.anchor}>
        <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} {...buttonProps} />
      </View>
      {isOpen && <ActionSheet title={title} actions={actions} anchor={anchor} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { paddingVertical: spacing.sm }, anchor: { flexDirection: 'row' } });
