import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ButtonProps } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile, type IconComponent } from '../../ui/icon';
import { useContentInsets } from '../../ui/insets';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

export function SettingsPage({ children }: { children: ReactNode }): ReactElement {
  const gutter = useScreenGutter();
  const insets = useContentInsets();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.lg, paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

interface SettingsSectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function SettingsSection({ title, action, children }: SettingsSectionProps): ReactElement {
  return (
    <Card isFlush>
      <SectionHeader title={title} action={action} hasDivider={false} style={styles.header} />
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
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : undefined} />}
      maxLineCount={0}
      hasChevron={Boolean(rowProps.onPress)}
      hasDivider={false}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 0, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
});
