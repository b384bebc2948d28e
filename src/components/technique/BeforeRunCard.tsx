import type {ReactElement} from 'react';
import {useUnits} from '../../contexts/account';
import {describeDistanceGuide} from '../../domain/training/distanceGuide';
import {useInsights} from '../../hooks/insights';
import {IconTile} from '../Icon';
import {ListCard} from '../ListCard';
import {ListRow} from '../ListRow';

/** One form focus and today's distance guide. It is only advice, so a failed read shows nothing. */
export function BeforeRunCard(): ReactElement | null {
  const {data: insights} = useInsights();
  const units = useUnits();
  if (insights === undefined) {
    return null;
  }
  const {formFocus, distanceGuide} = insights;
  const {title, reason} = describeDistanceGuide(distanceGuide, units);
  const isRestAdvised = distanceGuide?.isRestAdvised;
  return (
    <ListCard>
      {formFocus && (
        <ListRow
          leading={<IconTile name="bullseye" tone={formFocus.needsWork ? 'fair' : 'good'} />}
          title={formFocus.title}
          detail={formFocus.runningTip}
        />
      )}
      <ListRow
        leading={
          <IconTile
            name={isRestAdvised ? 'bed' : 'route'}
            tone={isRestAdvised ? 'fair' : 'neutral'}
          />
        }
        title={title}
        detail={reason}
      />
    </ListCard>
  );
}
