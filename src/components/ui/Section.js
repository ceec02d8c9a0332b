import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function SectionTitle({ title, detail }) {
  return (
    <Row justify="space-between" gap="xs" canWrap style={styles.title}>
      <Text role="heading" variant="eyebrow" color="foregroundTertiary">
        {title}
      </Text>
      {detail && (
        <Text variant="eyebrow" color="foregroundTertiary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

export function Footnote({ children }) {
  return (
    <Text variant="caption" color="foregroundTertiary" style={styles.footnote}>
      {children}
    </Text>
  );
}

export function Section({ title, detail, footnote, children }) {
  return (
    <Column gap="sm">
      {title && <SectionTitle title={title} detail={detail} />}
      {children}
      {footnote && <Footnote>{footnote}</Footnote>}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});
