import {
  assertImportSize,
  ImportError,
  parseExport,
  serializeExport,
} from '../../domain/exportFile';
import { mergeImport, summarizeImport } from '../../domain/importMerge';
import { getCurrentTimestamp } from '../../utils/dates';
import { selectToday } from '../selectors/session';
import { toastShown } from '../slices/sessionSlice';
import { saveRecords } from './persistence';

export const exportPantry =
  () =>
  async (dispatch, getState, { fileSharing, logError }) => {
    try {
      const text = serializeExport(getState().records, getCurrentTimestamp());
      await fileSharing.shareJsonFile(`pantryflag-${selectToday(getState())}.json`, text);
    } catch (error) {
      logError('exportPantry', error);
      dispatch(toastShown('error', 'Couldn’t export. Your phone may be out of space.'));
    }
  };

/**
 * Lets the user pick a file and validates it, changing nothing. Resolves to `{ content, summary }`,
 * to `{ refusal }` with a message for the user, or to null when cancelled.
 */
export const previewImport =
  () =>
  async (_dispatch, getState, { fileSharing, logError }) => {
    const file = await fileSharing.pickFile();
    if (!file) return null;
    try {
      assertImportSize(file.byteCount);
      const content = parseExport(await file.readText());
      const { records } = getState();
      return { content, summary: summarizeImport(records, mergeImport(records, content)) };
    } catch (error) {
      logError('previewImport', error);
      const isExplained = error instanceof ImportError;
      return { refusal: isExplained ? error.message : 'The file couldn’t be read as UTF-8 text.' };
    } finally {
      file.release().catch((error) => logError('releasePickedFile', error));
    }
  };

export const applyImport = (content) =>
  saveRecords((records) => mergeImport(records, content), { subject: 'the whole import' });
