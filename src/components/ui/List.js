import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Divider } from './Layout';
import { Section } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card, with dividers between them. */
export function ListGroup({ children, ...sectionProps }) {
  return (
    <Section {...sectionProps}>
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

/** `leading` replaces the icon tile, and `trailing` the chevron. `children` go under the text. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  detail,
  trailing,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={38} />)}
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="foregroundSecondary">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={18} color="foregroundTertiary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} pressDepth={0.02} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
});
