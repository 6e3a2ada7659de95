import { useNavigation } from '@react-navigation/native';

import { useMember } from '../../hooks/useMember';
import { usePrivacy } from '../../hooks/usePrivacy';
import { useStrap } from '../../hooks/useStrap';
import { describePrivacy } from '../../utils/privacy';
import { describeStrap } from '../../utils/strap';
import { ListGroup, ListRow } from '../ListRow';

/** What a member checks before a class starts. */
export function SetupRows() {
  const navigation = useNavigation();
  const member = useMember();
  const strap = useStrap();
  const { privacy } = usePrivacy();
  return (
    <ListGroup>
      <ListRow
        icon="heart-outline"
        title="Heart rate strap"
        value={describeStrap(strap)}
        onPress={() => navigation.navigate('ConnectHeartRate')}
      />
      {member.zoneThresholds ? null : (
        <ListRow
          icon="speedometer-outline"
          title="Zones"
          value="Add your birth year"
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      <ListRow
        icon="eye-outline"
        title="Privacy"
        value={describePrivacy(privacy)}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
