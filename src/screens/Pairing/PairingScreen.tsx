import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import type {RootScreenProps} from '../../navigation/routes';
import {PairingFooter} from './PairingFooter';
import {PAIRING_HEADING, PairingPanel} from './PairingPanel';

export function PairingScreen({navigation}: RootScreenProps<'Pairing'>): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={PAIRING_HEADING.title} onBack={navigation.goBack} />}
      footer={<PairingFooter onDone={navigation.goBack} />}>
      <Text color="textSecondary" align="center">
        {PAIRING_HEADING.description}
      </Text>
      <PairingPanel />
    </Screen>
  );
}
