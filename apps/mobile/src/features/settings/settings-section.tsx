import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonProps } from '../../ui/button';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

interface SettingsSectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function SettingsSection({ title, action, children }: SettingsSectionProps): ReactElement {
  const headerStyle = [styles.header, !useIsTextLarge() && { paddingTop: 0 }];
  return (
    <Card isFlush style={styles.card}>
      <SectionHeader title={title} action={action} hasDivider={false} style={headerStyle} />
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          <Divider />
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SettingsRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({ icon, isDestructive = false, ...rowProps }: SettingsRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={!isTextLarge && <IconTile icon={icon} tone={isDestructive ? 'danger' : undefined} />}
      maxLineCount={0}
      hasChevron={Boolean(rowProps.onPress)}
      hasDivider={false}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg },
  row: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
