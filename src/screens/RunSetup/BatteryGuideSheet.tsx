import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {type IconName, IconTile} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';

const GUIDE_STEPS: ReadonlyArray<{icon: IconName; text: string}> = [
  {icon: '1', text: 'In battery settings, show all apps'},
  {icon: '2', text: 'Tap Instep'},
  {icon: '3', text: 'Choose “Unrestricted” or “Don’t optimise”'},
];

interface BatteryGuideSheetProps {
  onOpenSettings: () => void;
  onSkip: () => void;
  onClose: () => void;
}

export function BatteryGuideSheet({
  onOpenSettings,
  onSkip,
  onClose,
}: BatteryGuideSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Keep recording in your pocket"
      message="To save battery, your phone may stop Instep once the screen locks. One setting prevents that."
      confirmLabel="Open battery settings"
      cancelLabel="Skip and start"
      isDestructive={false}
      onConfirm={onOpenSettings}
      onCancel={onSkip}
      onClose={onClose}>
      {GUIDE_STEPS.map(({icon, text}) => (
        <Row key={icon}>
          <IconTile name={icon} />
          <Text style={styles.step}>{text}</Text>
        </Row>
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({step: {flex: 1}});
