import type {ReactElement} from 'react';
import type {Rating} from '../../domain/technique/ratings';
import {Badge} from '../Badge';

const RATING_LABELS: Record<Rating, string> = {good: 'Good', fair: 'Fair', poor: 'Poor'};

export function RatingBadge({rating}: {rating: Rating | null}): ReactElement {
  return rating === null ? (
    <Badge label="No data" />
  ) : (
    <Badge label={RATING_LABELS[rating]} tone={rating} />
  );
}
