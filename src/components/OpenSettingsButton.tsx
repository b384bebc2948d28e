import type {ReactElement} from 'react';
import {useServices} from '../contexts/services';
import {BadgeButton} from './Badge';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactElement {
  const {permissions} = useServices();
  return (
    <BadgeButton
      icon="gear"
      label="Open settings"
      onPress={() => permissions.openSystemSettings()}
    />
  );
}
