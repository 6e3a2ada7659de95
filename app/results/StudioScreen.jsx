import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Standings } from '../../components/history/Standings';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MetricValue } from '../../components/MetricValue';
import { PendingContent } from '../../components/PendingContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useStudioCommunity } from '../../hooks/useStudioCommunity';
import { formatCount, formatNumber, formatOrdinal } from '../../utils/format';
import { formatMonth } from '../../utils/resultText';
import { describeInstructor, describeMonthStanding } from '../../utils/studioCommunity';

function OwnStandingCard({ entry, community }) {
  return (
    <Card accessible tone="accent" style={styles.standing}>
      <View style={styles.standingTexts}>
        <AppText variant="title" color="onAccent">
          {formatOrdinal(entry.rank)} this month
        </AppText>
        <AppText variant="callout" weight="medium" color="onAccentSecondary">
          {describeMonthStanding(entry, community)}
        </AppText>
      </View>
      <MetricValue
        variant="title"
        value={formatNumber(entry.energy)}
        unit="kJ"
        color="onAccent"
        unitColor="onAccentSecondary"
      />
    </Card>
  );
}

function Community({ community, onFindClass }) {
  const { entries, instructors, month, riderCount } = community;
  const ownEntry = entries.find((entry) => entry.isSelf);
  return (
    <>
      {ownEntry ? (
        <OwnStandingCard entry={ownEntry} community={community} />
      ) : (
        <ListGroup>
          <ListRow
            icon="podium-outline"
            title={
              entries.length === 0 ? 'Nobody has ridden yet this month' : 'Join this month’s leaderboard'
            }
            subtitle="Every class you ride here adds its energy to your total. Find a class."
            onPress={onFindClass}
          />
        </ListGroup>
      )}
      {entries.length > 0 ? (
        <>
          <SectionHeader title={formatMonth(month)} detail={formatCount(riderCount, 'rider')} />
          <Standings entries={entries} />
        </>
      ) : null}
      <SectionHeader title="Instructors" />
      <ListGroup>
        {instructors.length === 0 ? (
          <ListRow
            icon="people-outline"
            title="No instructors yet"
            subtitle="They appear when the studio publishes its schedule."
          />
        ) : null}
        {instructors.map(({ instructor, ...counts }) => (
          <ListRow
            key={instructor.id}
            leading={<Avatar name={instructor.name} photoUrl={instructor.photoUrl} size={44} />}
            title={instructor.name}
            subtitle={describeInstructor(counts)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function StudioScreen({ navigation }) {
  const communityQuery = useStudioCommunity();
  const studio = useMember().homeStudio;
  const isOffline = useIsOffline();
  return (
    <Screen
      title={studio.name}
      eyebrow={`Your studio · ${studio.city}`}
      isOffline={isOffline}
      onBack={navigation.goBack}
      onRefresh={communityQuery.refetch}
    >
      {communityQuery.data ? (
        <Community
          community={communityQuery.data}
          onFindClass={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
        />
      ) : (
        <PendingContent query={communityQuery} heights={[80, 340, 200]} label="your studio" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  standingTexts: { flex: 1, gap: SPACING.xxs },
});
