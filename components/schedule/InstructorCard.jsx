import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';

function formatRideCount(rideCount) {
  if (!rideCount) return 'Instructor';
  return `You have ridden together ${rideCount === 1 ? 'once' : formatCount(rideCount, 'time')}`;
}

export function InstructorCard({ classSession }) {
  const { instructor, description, ridesWithInstructorCount } = classSession;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={instructor.name} photoUrl={instructor.photoUrl} size={38} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{instructor.name}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatRideCount(ridesWithInstructorCount)}
          </AppText>
        </View>
      </View>
      {description ? <AppText>{description}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
