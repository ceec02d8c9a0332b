import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './List';

/** A list row that unfolds `children`. `hasError` unfolds it, so that the message can be seen. */
export function ExpandableRow({ isInitiallyExpanded = false, hasError, children, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="foregroundTertiary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {isExpanded && (
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
