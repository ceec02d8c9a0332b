import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/tokens';
import { Field } from './Field';
import { FieldBox } from './FieldButton';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const IOS_WHEEL_HEIGHT = 180;

/**
 * Picks one of `options` (`{ value, label }[]`). On iOS a wheel unfolds below the field; on Android
 * a transparent picker covers the field and opens a dialog. `children` replace the plain label.
 */
export function SelectField({ options, value, onChange, children, ...fieldProps }) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const box = (
    <FieldBox isHighlighted={Boolean(children)}>
      <Column isFlexible>{children ?? <Text variant="strong">{selectedLabel}</Text>}</Column>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
    </FieldBox>
  );
  const pickerProps = {
    accessibilityLabel: fieldProps.label,
    selectedValue: value,
    onValueChange: (_, index) => onChange(options[index].value),
    children: options.map((option) => (
      <Picker.Item key={option.value} value={option.value} label={option.label} />
    )),
  };

  return (
    <Field {...fieldProps}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable
            aria-label={`${fieldProps.label}: ${selectedLabel}`}
            aria-expanded={isExpanded}
            pressDepth={0.02}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {box}
          </Touchable>
          {isExpanded && (
            <Picker {...pickerProps} itemStyle={[styles.wheel, { color: colors.foreground }]} />
          )}
        </>
      ) : (
        <View>
          {box}
          <Picker {...pickerProps} prompt={fieldProps.label} style={styles.overlay} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wheel: { height: IOS_WHEEL_HEIGHT, fontFamily: fonts.semiBold, fontSize: 18 },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.005 : 0,
  },
});
