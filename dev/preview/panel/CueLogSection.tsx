import {useState, type ReactElement} from 'react';
import {CUE_CHANNEL_NAMES, type CueChannelName} from '../../../src/domain/model/cue';
import {formatDuration} from '../../../src/domain/units/format';
import type {LoggedCue} from '../previewApi';
import {Section} from './controls';

const CHANNEL_LABELS: Record<CueChannelName, string> = {
  screen: 'Screen',
  speech: 'Speech',
  vibration: 'Vibration',
  watch: 'Watch',
  headphones: 'Headphones',
  antPlus: 'ANT+',
};

function describeCue({channel, speechText, title, detail}: LoggedCue): string {
  return channel === 'speech' || channel === 'headphones' ? speechText : `${title} · ${detail}`;
}

export function CueLogSection({cues}: {cues: LoggedCue[]}): ReactElement {
  const [selectedChannel, setSelectedChannel] = useState<CueChannelName>('speech');
  const listCues = (channel: CueChannelName): LoggedCue[] =>
    cues.filter(cue => cue.channel === channel);
  const selectedCues = listCues(selectedChannel);
  return (
    <Section title="Cues">
      <div className="chips" role="group" aria-label="Channel">
        {CUE_CHANNEL_NAMES.map(channel => (
          <button
            key={channel}
            aria-pressed={channel === selectedChannel}
            onClick={() => setSelectedChannel(channel)}>
            {CHANNEL_LABELS[channel]} {listCues(channel).length}
          </button>
        ))}
      </div>
      {selectedCues.length === 0 ? (
        <p>Nothing on this channel yet.</p>
      ) : (
        <ol className="cue-log">
          {selectedCues
            .map((cue, index) => (
              <li key={index}>
                <time>{cue.runTimeS === null ? '' : formatDuration(cue.runTimeS)}</time>
                {describeCue(cue)}
              </li>
            ))
            .reverse()}
        </ol>
      )}
    </Section>
  );
}
