import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { parsePolicySections } from '../../utils/policyMarkdown';

function PolicyBlock({ text, isBullet }) {
  return (
    <View style={styles.block}>
      {isBullet ? (
        <AppText aria-hidden color="accent">
          •
        </AppText>
      ) : null}
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** app.config.js embeds PRIVACY_POLICY.md, so the policy is readable offline and before signing up. */
export function PrivacyPolicyScreen({ navigation }) {
  const sections = parsePolicySections(Constants.expoConfig.extra.privacyPolicy);
  return (
    <Screen title="Privacy policy" eyebrow="Your data, in plain words" onBack={navigation.goBack}>
      {sections.map(({ heading, blocks }) => (
        <Card key={heading ?? 'introduction'} style={styles.section}>
          {heading ? (
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
          ) : null}
          {blocks.map((block) => (
            <PolicyBlock key={block.text} {...block} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  block: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
