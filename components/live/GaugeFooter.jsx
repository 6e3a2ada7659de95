import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { ZONE_METER_HEIGHT } from './ZoneMeter';

/** A gauge (`children`) over a caption, of one height in neighbouring tiles so that their figures align. */
export function GaugeFooter({ caption, children }) {
  return (
    <View style={styles.footer}>
      <View style={styles.gauge}>{children}</View>
      <AppText variant="footnote" color="textSecondary" compact numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs },
  gauge: { height: ZONE_METER_HEIGHT, justifyContent: 'center' },
});
