import type { Chart } from '@salterio/core/chart/model';
import { YStack } from '@tamagui/stacks';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ChartView } from '@/features/chart/chart-view';
import { toast } from '@/lib/toast';

type Props = {
  chart: Chart;
  /** How far down the chart to keep in view, from 0 to 1. */
  scrolledShare: number;
  /** With it, the empty pane offers to paste. */
  onPaste?: (text: string) => void;
};

export function Preview({ chart, scrolledShare, onPaste }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({
      y: Math.max(0, scrolledShare * contentHeight.current - height / 2),
    });
  }, [scrolledShare, height]);

  async function paste() {
    // A refused permission and an empty clipboard call for the same advice.
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) onPaste?.(text);
    else toast.show(t('library.editor.nothingToPaste'));
  }

  return (
    <Card flex={1} flexBasis={0} minWidth={0} padding={0} overflow="hidden">
      <ScrollView
        ref={scroller}
        role="region"
        aria-label={t('library.editor.preview')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, newHeight) => {
          contentHeight.current = newHeight;
        }}>
        {chart.sections.length > 0 ? (
          <ChartView chart={chart} fontSize={16} />
        ) : (
          <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={12}>
            <Text tone="secondary" textAlign="center">
              {t('library.editor.previewHint')}
            </Text>
            {onPaste && (
              <Button
                kind="soft"
                icon="clipboard-outline"
                label={t('library.editor.paste')}
                onPress={paste}
              />
            )}
          </YStack>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: 14 } });
