import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {type IconName, IconTile} from '../../components/Icon';
import {type Message, Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/units/format';
import {useRestoreBackup, useShareBackup} from '../../hooks/backup';
import {useFormatTimestamp} from '../../hooks/useFormatTimestamp';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {MAX_BACKUP_SIZE_GB} from '../../tasks/backup/backupError';
import type {RestoreResult} from '../../tasks/backup/restoreBackup';
import {SPACING} from '../../theme';
import {BackupErrorNotice} from './BackupErrorNotice';

function describeRestore({addedRunCount, existingRunCount}: RestoreResult): Message {
  return {
    title:
      addedRunCount === 0
        ? 'No new runs in that backup'
        : `${formatCount(addedRunCount, 'run')} restored`,
    detail:
      existingRunCount > 0
        ? `You already had ${formatCount(existingRunCount, 'run')} from it.`
        : undefined,
  };
}

export function BackupScreen({navigation}: RootScreenProps<'Backup'>): ReactElement {
  const lastBackupAt = useAccountSelector(state => state.settings.lastBackupAt);
  const formatTimestamp = useFormatTimestamp();
  const backup = useShareBackup();
  const {mutation: restore, progressPct} = useRestoreBackup();
  // A restore holds the database, so a run started meanwhile could not be stored.
  usePreventRemove(restore.isPending, () => {});

  return (
    <Screen header={<ScreenHeader title="Back up and restore" onBack={navigation.goBack} />}>
      <ActionCard
        icon="box-archive"
        title="Back up"
        status={lastBackupAt ? `Last backup: ${formatTimestamp(lastBackupAt)}` : 'No backup yet'}>
        <Text color="textSecondary">
          Your runs live only on this phone. Save them as one file, somewhere private: it includes
          your routes and heart rate.
        </Text>
        <BackupErrorNotice error={backup.error} />
        {backup.data === 'shared' && (
          <Notice tone="good" icon="circle-check" title="Backup created" />
        )}
        <Button
          label="Save a backup"
          isBusy={backup.isPending}
          isDisabled={restore.isPending}
          onPress={backup.mutate}
        />
      </ActionCard>
      <ActionCard
        icon="clock-rotate-left"
        title="Restore"
        status={`From a file of up to ${MAX_BACKUP_SIZE_GB} GB`}>
        <Text color="textSecondary">
          Adds the runs in a backup to the ones here. Nothing is replaced or counted twice.
        </Text>
        <BackupErrorNotice error={restore.error} />
        {restore.data && (
          <Notice tone="good" icon="circle-check" {...describeRestore(restore.data)} />
        )}
        {restore.isPending ? (
          <RestoreProgress progressPct={progressPct} />
        ) : (
          <Button
            label="Choose a backup"
            variant="secondary"
            isDisabled={backup.isPending}
            onPress={restore.mutate}
          />
        )}
      </ActionCard>
    </Screen>
  );
}

interface ActionCardProps {
  icon: IconName;
  title: string;
  status: string;
  children: ReactNode;
}

function ActionCard({icon, title, status, children}: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile name={icon} />
        <View style={styles.heading}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="detail">{status}</Text>
        </View>
      </Row>
      {children}
    </Card>
  );
}

function RestoreProgress({progressPct}: {progressPct: number | null}): ReactElement {
  const label =
    progressPct === null ? 'Checking the file…' : `Restoring… ${Math.round(progressPct)}%`;
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar progress={(progressPct ?? 0) / 100} />
      <Text variant="detail">Please stay on this screen until it’s done.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  heading: {flex: 1},
  progress: {gap: SPACING.sm},
});
