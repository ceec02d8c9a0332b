import { StyleSheet } from 'react-native';
import { RATING_LABELS } from '../../lib/labels';
import { spacing } from '../../theme/tokens';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { Card, FormField, RatingField, TextField } from '../ui';

/** The fields of `reviewSchema`: ratings, notes and cover photo. */
export function ReviewFields({ control }) {
  const photoPicker = usePhotoPicker();
  return (
    <>
      <Card style={styles.ratings}>
        {Object.entries(RATING_LABELS).map(([category, label]) => (
          <FormField
            key={category}
            control={control}
            name={`ratings.${category}`}
            component={RatingField}
            label={label}
          />
        ))}
      </Card>
      <FormField
        control={control}
        name="notes"
        component={TextField}
        label="Notes"
        placeholder="Anything to remember?"
        multiline
      />
      <FormField
        control={control}
        name="coverUri"
        component={PhotoField}
        label="Cover photo"
        picker={photoPicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ratings: { gap: 0, paddingVertical: spacing.md, paddingRight: spacing.sm },
});
