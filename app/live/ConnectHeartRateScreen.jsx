import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PairedStrapCard } from '../../components/live/PairedStrapCard';
import { SensorList } from '../../components/live/SensorList';
import { hasStrapMessage, StrapMessage } from '../../components/live/StrapMessage';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useStrap } from '../../hooks/useStrap';

const SCAN_RESULT_STATUSES = ['scanComplete', 'pairingFailed'];

export function ConnectHeartRateScreen({ navigation }) {
  const strap = useStrap();
  const { status, pairedSensor, pairingSensor, scan, stopScan, forget } = strap;
  const [isForgetSheetVisible, setIsForgetSheetVisible] = useState(false);
  const hasScanResults = SCAN_RESULT_STATUSES.includes(status);
  const isChoosingSensor = hasScanResults || status === 'scanning' || pairingSensor !== null;

  useEffect(() => stopScan, [stopScan]);

  function forgetStrap() {
    setIsForgetSheetVisible(false);
    forget();
  }

  function renderContent() {
    if (hasStrapMessage(status)) return <StrapMessage status={status} onScan={scan} />;
    if (isChoosingSensor) return <SensorList strap={strap} />;
    return <PairedStrapCard strap={strap} />;
  }

  return (
    <Screen
      title="Connect Heart Rate"
      eyebrow="Bluetooth chest straps and armbands"
      onBack={navigation.goBack}
      footer={hasScanResults ? <Button label="Scan again" variant="secondary" onPress={scan} /> : null}
    >
      {renderContent()}
      {pairedSensor && !isChoosingSensor ? (
        <ListGroup>
          {hasStrapMessage(status) ? null : (
            <ListRow icon="search-outline" title="Pair another strap" onPress={scan} />
          )}
          <ListRow
            icon="trash-outline"
            title="Forget this strap"
            subtitle={hasStrapMessage(status) ? pairedSensor.name : undefined}
            isDestructive
            showChevron={false}
            onPress={() => setIsForgetSheetVisible(true)}
          />
        </ListGroup>
      ) : null}
      <ConfirmSheet
        visible={isForgetSheetVisible}
        title="Forget this strap?"
        message="It will no longer connect by itself. Your past rides keep their heart rate."
        confirmLabel="Forget strap"
        isDestructive
        onConfirm={forgetStrap}
        onClose={() => setIsForgetSheetVisible(false)}
      />
    </Screen>
  );
}
