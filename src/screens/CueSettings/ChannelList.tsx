import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ListCard} from '../../components/ListCard';
import {InfoCard} from '../../components/Notice';
import {OpenSettingsButton} from '../../components/OpenSettingsButton';
import {SwitchRow} from '../../components/SwitchRow';
import {useServices} from '../../contexts/services';
import {CUE_CHANNEL_NAMES, type CueChannelName, type CueSettings} from '../../domain/model/cue';
import {CHANNEL_OPTIONS} from './cueOptions';

interface ChannelListProps {
  channels: CueSettings['channels'];
  onChange: (channelName: CueChannelName, isOn: boolean) => void;
}

export function ChannelList({channels, onChange}: ChannelListProps): ReactElement {
  const {cueChannels, permissions} = useServices();
  // A stale time of 0 refetches on return from the system settings.
  const {data: availability, refetch} = useQuery({
    queryKey: ['cueChannelAvailability'],
    staleTime: 0,
    queryFn: async () => ({
      speech: await cueChannels.speech.isAvailable(),
      antPlus: await cueChannels.antPlus.isAvailable(),
      watch: (await permissions.check('notifications')) === 'granted',
    }),
  });
  const notificationRequest = useMutation({
    mutationFn: () => permissions.request('notifications'),
    onSettled: () => refetch(),
  });
  const isAntPlusUnavailable = availability?.antPlus !== true;
  const isWatchBlocked =
    channels.watch && availability?.watch === false && !notificationRequest.isPending;
  const details: Partial<Record<CueChannelName, string>> = {
    speech: availability?.speech === false ? 'No voice is installed on this phone' : undefined,
    watch: 'Mirrors your phone’s notifications',
    headphones: 'Speaks while they’re connected',
    antPlus: isAntPlusUnavailable ? 'Unavailable on this phone' : undefined,
  };

  function changeChannel(channelName: CueChannelName, isOn: boolean): void {
    onChange(channelName, isOn);
    if (channelName === 'watch' && isOn) {
      notificationRequest.mutate();
    }
  }

  return (
    <>
      <ListCard>
        {CUE_CHANNEL_NAMES.map(name => (
          <SwitchRow
            key={name}
            icon={CHANNEL_OPTIONS[name].icon}
            title={CHANNEL_OPTIONS[name].title}
            detail={details[name]}
            isOn={channels[name]}
            isDisabled={name === 'antPlus' && isAntPlusUnavailable && !channels.antPlus}
            onChange={isOn => changeChannel(name, isOn)}
          />
        ))}
      </ListCard>
      {isWatchBlocked && (
        <InfoCard
          icon="bell-slash"
          tone="fair"
          title="Your watch needs notifications"
          detail="Allow them for Instep, and cues will reach your wrist.">
          <OpenSettingsButton />
        </InfoCard>
      )}
    </>
  );
}
