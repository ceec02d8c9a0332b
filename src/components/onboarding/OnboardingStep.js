import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme/tokens';
import { Cat, Column, IconButton, ProgressBar, Reveal, Row, Screen, Text } from '../ui';

export function OnboardingStep({
  stepIndex,
  stepCount,
  mood,
  title,
  subtitle,
  footer,
  onBack,
  children,
}) {
  const isNarrow = useIsNarrow();
  const progressText = `Step ${stepIndex + 1} of ${stepCount}`;
  const header = (
    <View style={styles.header}>
      <Row justify="space-between" style={styles.navigation}>
        <View style={styles.side}>
          {stepIndex > 0 && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        </View>
        <Text variant="caption" color="foregroundSecondary">
          {progressText}
        </Text>
        <View style={styles.side} />
      </Row>
      <ProgressBar label={progressText} ratio={(stepIndex + 1) / stepCount} />
    </View>
  );

  return (
    <Screen header={header} footer={footer} contentKey={stepIndex}>
      <Reveal style={styles.content}>
        <Column gap="xs" isCentered>
          <Cat mood={mood} size={isNarrow ? 64 : 124} />
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color="foregroundSecondary" isCentered>
            {subtitle}
          </Text>
        </Column>
        {children}
      </Reveal>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  navigation: { marginHorizontal: -spacing.md },
  side: { width: sizes.target, height: sizes.target },
  content: { gap: spacing.lg },
});
