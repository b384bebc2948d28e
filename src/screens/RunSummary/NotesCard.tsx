import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {InputSheet} from '../../components/InputSheet';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {acceptValue} from '../../domain/input/parseResult';
import type {Run} from '../../domain/model/run';
import {useUpdateNotes} from '../../hooks/runs';

export function NotesCard({run}: {run: Run}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const updateNotes = useUpdateNotes(run.id);
  return (
    <>
      <Card
        onPress={() => setIsEditing(true)}
        label={run.notes ? `Edit note: ${run.notes}` : undefined}>
        <Row>
          <Icon name="pen" size={15} color="textSecondary" />
          <Text color={run.notes ? 'text' : 'textSecondary'} style={styles.text}>
            {run.notes || 'Add a note about this run'}
          </Text>
        </Row>
      </Card>
      {isEditing && (
        <InputSheet
          title="About this run"
          field={{label: 'Note', multiline: true, placeholder: 'How did it feel?'}}
          initialText={run.notes}
          parse={acceptValue}
          onSave={updateNotes.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
