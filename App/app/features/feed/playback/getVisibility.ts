import type { PageState } from '../pager/Pager';
import type { Visibility } from './playbackPolicy';

/** `states` are those of the video's post and of its item; `isAdjacent` comes from `selectAdjacentUrls`. */
export function getVisibility(
  states: PageState[],
  isAdjacent: boolean,
): Visibility {
  if (states.includes('offScreen')) return isAdjacent ? 'adjacent' : 'distant';
  // A video that was not preloaded would be a fourth player, so it mounts only after the drag.
  if (states.includes('entering')) return isAdjacent ? 'entering' : 'distant';
  return states.includes('leaving') ? 'leaving' : 'visible';
}
