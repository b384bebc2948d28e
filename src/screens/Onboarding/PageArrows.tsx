import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {useSession} from '../../contexts/session';
import {SPACING} from '../../theme';

const ARROW_SIZE = 60;

interface PageArrowsProps {
  /** Null on the first page, which offers to sign out instead. */
  onBack: (() => void) | null;
  onNext: () => void;
}

export function PageArrows({onBack, onNext}: PageArrowsProps): ReactElement {
  const session = useSession();
  return (
    <Row justify="space-between" style={styles.arrows}>
      {onBack ? (
        <IconButton
          icon="arrow-left"
          label="Back"
          color="primary"
          background="surface"
          size={ARROW_SIZE}
          onPress={onBack}
        />
      ) : (
        <Button
          label="Sign out"
          variant="link"
          onPress={() => session.signOut()}
          style={styles.signOut}
        />
      )}
      <IconButton
        icon="arrow-right"
        label="Next"
        color="onAccent"
        background="accent"
        size={ARROW_SIZE}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  arrows: {paddingHorizontal: SPACING.md},
  signOut: {marginLeft: -SPACING.lg},
});
