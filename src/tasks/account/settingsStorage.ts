import * as z from 'zod/mini';
import {CUE_CHANNEL_NAMES} from '../../domain/model/cue';
import type {KeyValueStore} from '../../services/storage';
import {DEFAULT_SETTINGS, type Settings} from '../../store/settingsSlice';

const cueSettingsSchema = z.object({
  channels: z.record(z.enum(CUE_CHANNEL_NAMES), z.boolean()),
  types: z.object({
    split: z.boolean(),
    hrZone: z.boolean(),
    pace: z.boolean(),
    technique: z.boolean(),
  }),
  minIntervalS: z.number().check(z.positive()),
});

const runSetupSchema = z.object({
  type: z.enum(['outdoor', 'indoor']),
  mode: z.enum(['free', 'paceCoach']),
  goal: z.nullable(
    z.object({
      targetPaceS: z.number(),
      targetDistanceM: z.nullable(z.number()),
      targetTimeS: z.nullable(z.number()),
      tolerancePct: z.number(),
    }),
  ),
});

/** A missing or invalid field takes its default, and leaves the other fields intact. */
const settingsSchema: z.ZodMiniType<Settings> = z.object({
  cues: z.catch(cueSettingsSchema, DEFAULT_SETTINGS.cues),
  isScreenKeptOn: z.catch(z.boolean(), DEFAULT_SETTINGS.isScreenKeptOn),
  hasFinishedOnboarding: z.catch(z.boolean(), DEFAULT_SETTINGS.hasFinishedOnboarding),
  hasSeenBatteryGuide: z.catch(z.boolean(), DEFAULT_SETTINGS.hasSeenBatteryGuide),
  lastBackupAt: z.catch(z.nullable(z.string()), DEFAULT_SETTINGS.lastBackupAt),
  lastRunSetup: z.catch(z.nullable(runSetupSchema), DEFAULT_SETTINGS.lastRunSetup),
});

/** One account's entries in the key-value store. */
export class SettingsStorage {
  readonly keyPrefix: string;
  private readonly settingsKey: string;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    accountKey: string,
  ) {
    this.keyPrefix = `account/${accountKey}/`;
    this.settingsKey = `${this.keyPrefix}settings`;
  }

  async loadSettings(): Promise<Settings> {
    const json = await this.keyValueStore.getItem(this.settingsKey);
    try {
      return settingsSchema.parse(JSON.parse(json ?? '{}'));
    } catch {
      // Unreadable settings must not prevent the account from opening.
      return DEFAULT_SETTINGS;
    }
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.keyValueStore.setItem(this.settingsKey, JSON.stringify(settings));
  }

  async removeAll(): Promise<void> {
    const keys = await this.keyValueStore.getAllKeys();
    await this.keyValueStore.removeMany(keys.filter(key => key.startsWith(this.keyPrefix)));
  }
}
