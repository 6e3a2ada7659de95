import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useStudioSearch } from '../../hooks/useStudioDirectory';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ListGroup, ListRow } from '../ListRow';
import { useScrollProps } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { SkeletonList } from '../Skeleton';
import { StateView } from '../StateView';
import { TextField } from '../TextField';
import { JoinStudioForm } from './JoinStudioForm';

function StudioRow({ studio }) {
  const navigation = useNavigation();
  const isHomeStudio = studio.id === useMember().homeStudioId;
  return (
    <ListGroup>
      <ListRow
        title={studio.name}
        subtitle={studio.city}
        leading={<Avatar name={studio.name} size={40} />}
        trailing={isHomeStudio ? <Chip label="Current" tone="accent" size="small" /> : undefined}
        onPress={isHomeStudio ? undefined : () => navigation.navigate('StudioCode', { studio })}
      />
    </ListGroup>
  );
}

function DirectoryState({ studios, error, refetch, onUseCode }) {
  const isOffline = useIsOffline();
  if (studios) {
    return (
      <StateView
        icon="search"
        title="No studios found"
        message="Try the city, or join with the code from the front desk."
        actionLabel="Enter a join code"
        onAction={onUseCode}
      />
    );
  }
  if (!error) return <SkeletonList heights={[68, 68, 68]} label="Loading studios" />;
  return <StateView kind={isOffline ? 'offline' : 'error'} onAction={refetch} />;
}

/** The join code form above the searchable studio directory. `header` scrolls with them. */
export function StudioFinder({ header }) {
  const [searchText, setSearchText] = useState('');
  const directory = useStudioSearch(searchText);
  const { studios, refetch } = directory;
  const isSearching = searchText !== '';

  return (
    <FlatList
      {...useScrollProps({ onRefresh: refetch })}
      data={studios}
      renderItem={({ item }) => <StudioRow studio={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Hiding the form leaves room for results above the keyboard, and keeps a typed code. */}
          <Card style={isSearching && styles.hidden}>
            <JoinStudioForm />
          </Card>
          <SectionHeader title={isSearching ? 'Studios' : 'Or pick a studio'} />
          <TextField
            label="Search studios"
            isLabelHidden
            icon="search"
            placeholder="Search by name or city"
            value={searchText}
            onChangeText={setSearchText}
            maxLength={100}
            autoCorrect={false}
            autoComplete="off"
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        </View>
      }
      ListEmptyComponent={
        <DirectoryState {...directory} onUseCode={isSearching ? () => setSearchText('') : undefined} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: LAYOUT.cardGap, paddingBottom: SPACING.xxs },
  hidden: { display: 'none' },
});
