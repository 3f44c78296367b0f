import { findMatchRanges, foldText } from '../utils/text';

const MIN_LOT_LENGTH = 2;

/**
 * Returns where `codeInfo` prints `lotText`, in any case and with any separators, or null when
 * `lotText` is too short to search for. A report may give a range, so no hit proves nothing.
 */
export function findLotRanges(codeInfo, lotText) {
  const lot = foldText(lotText).replace(/^\s*(?:lot|batch)\b/, '');
  const characters = lot.match(/[a-z\d]/g) ?? [];
  if (characters.length < MIN_LOT_LENGTH) return null;
  return findMatchRanges(codeInfo, new RegExp(characters.join('[^a-z\\d,;]{0,2}'), 'gi'));
}
