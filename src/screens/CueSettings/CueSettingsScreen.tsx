import {type ReactElement, useEffect} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {Notice, SaveFailureNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionLabel} from '../../components/SectionLabel';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useAccount} from '../../contexts/account';
import type {CueSettings} from '../../domain/model/cue';
import {useUpdateSettings} from '../../hooks/account';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {ChannelList} from './ChannelList';
import {TYPE_OPTIONS} from './cueOptions';
import {RepeatIntervalRow} from './RepeatIntervalRow';

export function CueSettingsScreen({navigation}: RootScreenProps<'CueSettings'>): ReactElement {
  const account = useAccount();
  const settings = useAccountSelector(state => state.settings.cues);
  const visibleCue = useAccountSelector(state => state.cue.visibleCue);
  const {mutate: updateSettings, isError} = useUpdateSettings();
  const saveSettings = (patch: Partial<CueSettings>): void =>
    updateSettings({cues: {...settings, ...patch}});
  const hasChannel = Object.values(settings.channels).includes(true);
  useEffect(() => () => account.cues.cancelAll(), [account]);

  return (
    <Screen
      header={<ScreenHeader title="Cues" onBack={navigation.goBack} />}
      footer={
        <>
          {isError && <SaveFailureNotice />}
          {visibleCue && (
            <Notice
              tone="good"
              icon="bullhorn"
              title={visibleCue.title}
              detail={visibleCue.detail}
            />
          )}
          <Button
            icon="play"
            label={hasChannel ? 'Play a test cue' : 'Turn on a channel to test'}
            isDisabled={!hasChannel}
            onPress={() => account.cues.playTestCue()}
          />
        </>
      }>
      <SectionLabel title="Where cues go" />
      <ChannelList
        channels={settings.channels}
        onChange={(name, isOn) => saveSettings({channels: {...settings.channels, [name]: isOn}})}
      />
      <SectionLabel title="What you’re told" />
      <ListCard>
        {TYPE_OPTIONS.map(({type, title, icon}) => (
          <SwitchRow
            key={type}
            icon={icon}
            title={title}
            isOn={settings.types[type]}
            onChange={isOn => saveSettings({types: {...settings.types, [type]: isOn}})}
          />
        ))}
        <RepeatIntervalRow
          intervalS={settings.minIntervalS}
          onChange={minIntervalS => saveSettings({minIntervalS})}
        />
      </ListCard>
      <Text variant="detail">
        The interval spaces out pace and technique cues. Warnings about your insoles are always on.
      </Text>
    </Screen>
  );
}
