import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActivitySection } from '../../components/history/ActivitySection';
import { ExportButton } from '../../components/history/ExportButton';
import { MilestoneStrip } from '../../components/history/MilestoneStrip';
import { PersonalBestList } from '../../components/history/PersonalBestList';
import { ResultCard } from '../../components/history/ResultCard';
import { TrendCard } from '../../components/history/TrendCard';
import { IconButton } from '../../components/IconButton';
import { PendingContent, PendingSection } from '../../components/PendingContent';
import { Screen, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { LAYOUT } from '../../constants/theme';
import { useHistory } from '../../hooks/useHistory';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createResultRows } from '../../utils/resultList';
import { describeHistory, formatClassCount, formatMonth } from '../../utils/resultText';

const RESULT_CARD_HEIGHT = 80;
const SECTION_OPTIONS = [
  { value: 'classes', label: 'Classes' },
  { value: 'activity', label: 'Activity' },
  { value: 'bests', label: 'Bests', accessibilityLabel: 'Personal bests' },
];

function HistoryRow({ row: { result, month, classCount }, onOpenResult }) {
  if (result) return <ResultCard result={result} onOpen={onOpenResult} />;
  return <SectionHeader title={formatMonth(month)} detail={classCount && formatClassCount(classCount)} />;
}

function ResultListFooter({ listQuery }) {
  if (listQuery.data && !listQuery.hasNextPage) return null;
  return (
    <PendingSection
      isError={listQuery.isError && !listQuery.isFetching}
      heights={[RESULT_CARD_HEIGHT]}
      label={listQuery.data ? 'earlier classes' : 'your classes'}
      onRetry={listQuery.data ? listQuery.fetchNextPage : listQuery.refetch}
    />
  );
}

export function HistoryScreen({ navigation }) {
  const { summaryQuery, listQuery, milestonesQuery, refresh, loadNextPage } = useHistory();
  const isOffline = useIsOffline();
  const [section, setSection] = useState('classes');
  const scrollProps = useScrollProps({ onRefresh: refresh });
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const summary = summaryQuery.data;
  const hasRides = summary?.classCount > 0;
  const isListShown = hasRides && section === 'classes';
  const rows = useMemo(
    () => (isListShown ? createResultRows(listQuery.data ?? [], summary.months) : []),
    [isListShown, listQuery.data, summary],
  );
  const openResult = useCallback(
    (resultId) => navigation.navigate('SessionDetail', { resultId }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title="History"
        eyebrow={summary ? describeHistory(summary) : ''}
        isOffline={isOffline}
        actions={
          <>
            {hasRides ? <ExportButton /> : null}
            <IconButton
              icon="people-outline"
              label="Your studio"
              onPress={() => navigation.navigate('Studio')}
            />
          </>
        }
      />
      {hasRides ? (
        <>
          <TrendCard summary={summary} />
          {milestonesQuery.data ? (
            <MilestoneStrip
              milestones={milestonesQuery.data}
              onOpenAll={() => navigation.navigate('Milestones')}
              onOpenResult={openResult}
            />
          ) : (
            <PendingSection
              isError={milestonesQuery.isError}
              heights={[137]}
              label="milestones"
              onRetry={milestonesQuery.refetch}
            />
          )}
          <SegmentedControl label="Show" options={SECTION_OPTIONS} value={section} onChange={setSection} />
        </>
      ) : null}
    </View>
  );

  function renderContentWithoutRows() {
    if (!summary) {
      const heights = [290, 137, RESULT_CARD_HEIGHT, RESULT_CARD_HEIGHT];
      return <PendingContent query={summaryQuery} heights={heights} label="history" onRetry={refresh} />;
    }
    if (!hasRides) {
      return (
        <StateView
          icon="stats-chart"
          title="Your first ride starts here"
          message="Your classes will appear here after your first session."
          actionLabel="Find a class"
          onAction={() => navigation.navigate('Schedule')}
        />
      );
    }
    if (section === 'activity') return <ActivitySection summary={summary} />;
    if (section === 'bests') {
      return <PersonalBestList personalBests={summary.personalBests} onOpenResult={openResult} />;
    }
    return null;
  }

  return (
    <Screen scroll={false}>
      <FlatList
        {...scrollProps}
        ref={listRef}
        testID="history-list"
        data={rows}
        renderItem={({ item }) => <HistoryRow row={item} onOpenResult={openResult} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderContentWithoutRows()}
        ListFooterComponent={isListShown ? <ResultListFooter listQuery={listQuery} /> : null}
        onEndReached={isListShown ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        windowSize={7}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: LAYOUT.cardGap },
});
