import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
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
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: MenuAction): void {
    onClose();
    // iOS refuses to present a modal or a picker in the frame that dismisses this sheet.
    requestAnimationFrame(() => void action.onPress());
  }

  return (
    <Sheet title={title} layout="flush" width={400} onClose={onClose}>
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
          style={{ paddingVertical: spacing.sm }}
        />
      ))}
    </Sheet>
  );
}

type ActionMenuProps = Omit<ActionSheetProps, 'onClose'> &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'size' | 'isDisabled'>>;

/** The "…" button with its sheet of actions. Renders nothing without actions. */
export function ActionMenu({
  title,
  actions,
  label = 'More actions',
  ...buttonProps
}: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
