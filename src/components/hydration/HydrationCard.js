import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCalendarDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSettings } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getWaterSizesMl } from '../../lib/servings';
import { getHydrationQuery } from '../../store/activityQueries';
import { spacing } from '../../theme/tokens';
import { Card, Column, IconTile, ProgressBar, Text, Touchable } from '../ui';
import { WaterButton } from './WaterButton';

export function HydrationCard() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const [glassMl] = getWaterSizesMl(useSettings().volumeUnit);
  const day = useStoredQuery(getHydrationQuery, useCalendarDate()).data?.today;
  return (
    <Card style={styles.card}>
      <Touchable
        pressDepth={0.02}
        onPress={() => navigation.navigate('Hydration')}
        style={styles.summary}
      >
        {!isNarrow && <IconTile name="water-outline" tone="water" />}
        <Column gap="xs" isFlexible>
          <Column>
            <Text variant="subheading">Hydration today</Text>
            <Text variant="caption" color="foregroundSecondary">
              {day
                ? `${formatter.formatVolume(day.consumedMl)} of ${formatter.formatVolume(day.targetMl)}`
                : '–'}
            </Text>
          </Column>
          <ProgressBar
            label="Water target"
            color="water"
            ratio={day ? day.consumedMl / day.targetMl : 0}
          />
        </Column>
      </Touchable>
      <WaterButton volumeMl={glassMl} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg - 2 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
