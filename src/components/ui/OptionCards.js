import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function RadioMark({ isSelected, size = 26 }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isSelected ? 'onPrimaryContainer' : 'outlineStrong'}
    />
  );
}

/** Picks one of `options` (`{ value, label, description, icon }[]`). */
export function OptionCards({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={isSelected && styles.selected}
          >
            <Row>
              <IconTile name={option.icon} />
              <Column isFlexible>
                <Text variant="subheading">{option.label}</Text>
                <Text variant="detail" color="foregroundSecondary">
                  {option.description}
                </Text>
              </Column>
              <RadioMark isSelected={isSelected} />
            </Row>
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
