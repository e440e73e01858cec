import { CONTACT_FRAME_COUNT } from '../../constants/exportFiles';
import { getFrameResult, listFrameIndices } from '../scoring/selection';

/** Returns the frame results that contact.png shows: the top kept frames, in rank order. */
export function listContactFrames(selection) {
  return listFrameIndices(selection, { filter: 'kept', order: 'rank' })
    .slice(0, CONTACT_FRAME_COUNT)
    .map(frameIndex => getFrameResult(selection, frameIndex));
}
