import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FooterBar } from '../../ui/footer-bar';
import { useContentInsets } from '../../ui/insets';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { PanelColumns } from '../trips/panel-columns';
import { useIsPanelWide } from '../trips/panel-layout';

interface DispatchLayoutProps {
  summary: ReactElement | undefined;
  actions: ReactNode;
  /** `header` scrolls with the list. */
  renderList: (header: ReactElement | undefined) => ReactElement;
}

/** A list with its summary above and its actions below it. A wide panel puts both beside the list. */
export function DispatchLayout({ summary, actions, renderList }: DispatchLayoutProps): ReactElement {
  const insets = useContentInsets();
  const isWide = useIsPanelWide();
  const bottomInset = <View style={{ height: insets.bottom }} />;

  if (!isWide) {
    return (
      <>
        {renderList(summary)}
        {actions ? <FooterBar>{actions}</FooterBar> : bottomInset}
      </>
    );
  }
  return (
    <>
      <Divider />
      <PanelColumns
        left={
          <>
            <View style={styles.summary}>{summary}</View>
            {actions ? <FooterBar hasDivider={false}>{actions}</FooterBar> : null}
          </>
        }
        right={
          <>
            {renderList(undefined)}
            {bottomInset}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingTop: spacing.xl, overflow: 'hidden' } });
