import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { FixedBar } from '../../ui/fixed-bar';
import { FooterBar } from '../../ui/footer-bar';
import { ProgressBar } from '../../ui/progress-bar';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { ImportProgressBar } from './import-progress';
import type { ImportDraft } from './use-import-draft';

interface ImportFooterProps {
  draft: ImportDraft;
  isPanelOpen: boolean;
  isImporting: boolean;
  onImport: () => void;
}

export function ImportFooter({ draft, isPanelOpen, isImporting, onImport }: ImportFooterProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const counts = countBy(draft.rows, ({ status }) => status);
  const { ready = 0, problem = 0, imported = 0, excluded = 0 } = counts;
  const summary = joinDetails(
    problem > 0 && `${formatNumber(ready)} of ${formatCount(draft.rows.length, 'row')} ready`,
    imported > 0 && `${formatNumber(imported)} already imported`,
    excluded > 0 && `${formatNumber(excluded)} left out`,
  );
  const verb = isImporting ? 'Importing' : 'Import';

  return (
    <FixedBar style={styles.footer}>
      <FooterBar>
        <View role="status" style={styles.status}>
          {draft.isPreviewPending || isImporting ? (
            <ImportProgressBar initialLabel={isImporting ? 'Sending the trips' : 'Checking the rows again'} />
          ) : (
            <Column gap="sm" style={styles.summary}>
              <Text variant="secondary" weight="medium">
                {summary || 'Every row is ready'}
              </Text>
              <ProgressBar ratio={1 - problem / draft.rows.length} />
            </Column>
          )}
        </View>
        <Button
          variant={isPanelOpen ? 'secondary' : 'primary'}
          label={ready === 0 ? verb : `${verb} ${formatCount(ready, 'trip')}`}
          isLoading={isImporting}
          isDisabled={ready === 0 || !isOnline || draft.isPreviewPending || draft.error !== null}
          onPress={onImport}
        />
      </FooterBar>
    </FixedBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { backgroundColor: colors.surface },
  summary: { maxWidth: 360 },
  status: { flex: 1, justifyContent: 'center', paddingRight: spacing.sm },
}));
