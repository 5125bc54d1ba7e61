import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Keeps a label unbroken in a third of a small phone's width. */
const MAX_LABEL_FONT_SCALE = 1.6;

interface SourceTileProps {
  icon: IconComponent;
  label: string;
  isInvalid: boolean;
  onPress: () => void;
}

/** A dashed tile that opens the camera or a picker. Sibling tiles share their parent equally. */
export function SourceTile({ icon, label, isInvalid, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, isInvalid && styles.invalid]}>
      <Icon icon={icon} color="textMuted" />
      <Text
        variant="secondary"
        weight="semibold"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
}));
