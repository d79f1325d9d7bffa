import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card, CardSegment } from '@/components/ui/card';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { FEATURES } from '@/lib/diagnostics/diagnostic-event';
import type { Diagnostics } from '@/lib/diagnostics/diagnostics-log';
import { formatDiagnosticsReport } from '@/lib/diagnostics/format-diagnostics-report';
import { LogEntryRow } from './log-entry-row';

export function DiagnosticsScreen(): ReactNode {
  const { diagnostics, services } = useAppStores();
  const { t } = useLocalizer();
  const log = useStore(diagnostics, (state) => state.value);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = log.entries.length === 0 && Object.keys(log.usageCounts).length === 0;

  function shareLog(): void {
    services.externalApps
      .shareText(formatDiagnosticsReport(log, services.deviceInfo))
      .catch((error) => diagnostics.recordError('system', error));
  }

  function clearLog(): void {
    diagnostics.clearLog();
    setIsConfirming(false);
  }

  return (
    <Screen>
      <StackHeader title={t('settings.diagnostics.title')} />
      <FlatList
        data={log.entries}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === log.entries.length - 1}>
            <LogEntryRow entry={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          isEmpty ? (
            <EmptyState
              icon="receipt-long"
              color="brand"
              title={t('settings.diagnostics.empty.title')}
              message={t('settings.diagnostics.empty.message')}
            />
          ) : (
            <LogSummary log={log} />
          )
        }
        ListHeaderComponentStyle={isEmpty && { flexGrow: 1 }}
        contentContainerStyle={{ flexGrow: 1, padding: 16, paddingTop: 8 }}
      />
      {!isEmpty && (
        <View className="border-t border-separator bg-surface px-4 pt-3" style={{ paddingBottom }}>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="delete-outline"
              className="shrink grow"
              label={t('settings.diagnostics.clear')}
              onPress={() => setIsConfirming(true)}
            />
            <Button
              icon="share"
              className="shrink grow"
              label={t('common.share')}
              onPress={shareLog}
            />
          </ButtonRow>
        </View>
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.diagnostics.confirm.title')}
          message={t('settings.diagnostics.confirm.message')}
          confirmLabel={t('settings.diagnostics.confirm.action')}
          isDestructive
          onConfirm={clearLog}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function LogSummary({ log }: { log: Diagnostics }): ReactNode {
  const { t } = useLocalizer();
  const usedFeatures = FEATURES.filter((feature) => log.usageCounts[feature]);

  return (
    <>
      <Text className="px-1">{t('settings.diagnostics.summary')}</Text>
      <Text variant="caption" color="textMuted" selectable className="px-1 pt-2">
        {t('settings.diagnostics.installId', { id: log.installId })}
      </Text>
      {usedFeatures.length > 0 && (
        <Section title={t('settings.diagnostics.usage')}>
          <Card>
            {usedFeatures.map((feature) => (
              <View key={feature} accessible className="flex-row justify-between gap-3 px-4 py-3">
                <Text className="shrink">{t(`settings.diagnostics.feature.${feature}`)}</Text>
                <Text className="font-semibold">{log.usageCounts[feature]}</Text>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {log.entries.length > 0 && <Section title={t('settings.diagnostics.events')} />}
    </>
  );
}
