import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { MIN_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS, SEARCH_PAGE_SIZE } from '../../constants/limits';
import { getRecallNumber } from '../../domain/recall';
import { parseSearchWords } from '../../domain/searchWords';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/selectors/session';
import { removeDuplicatesBy } from '../../utils/collections';

const NO_RESULTS = { text: '', recalls: [], totalCount: 0, pageCount: 0 };

function appendPage(results, page) {
  return {
    ...results,
    recalls: removeDuplicatesBy([...results.recalls, ...page.recalls], getRecallNumber),
    // A page past the end has no total.
    totalCount: page.totalCount || results.recalls.length,
    pageCount: results.pageCount + 1,
    nextPageStatus: null,
  };
}

/**
 * Searches for `inputText` once typing stops. `status` is idle, noWords, offline, loading, failed
 * or loaded. While it is loading, `results` are those of the previous text.
 */
export function useRecallSearch(inputText) {
  const { recallClient } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [results, setResults] = useState(NO_RESULTS);
  const text = inputText.trim();
  const isLongEnough = text.length >= MIN_SEARCH_LENGTH;
  const hasWords = parseSearchWords(text).length > 0;
  const hasAnswer = results.text === text;
  const needsFirstPage = isLongEnough && hasWords && isOnline && !hasAnswer;

  // Text that was cleared and typed again is searched again.
  if (!isLongEnough && results !== NO_RESULTS) setResults(NO_RESULTS);

  useEffect(() => {
    if (!needsFirstPage) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const emptyResults = { ...NO_RESULTS, text };
      const answer = await recallClient.searchRecalls({ text, pageIndex: 0 }, { signal }).then(
        (page) => appendPage(emptyResults, page),
        () => ({ ...emptyResults, hasFailed: true }),
      );
      if (!signal.aborted) setResults(answer);
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [recallClient, text, needsFirstPage]);

  const hasNextPage = results.pageCount * SEARCH_PAGE_SIZE < results.totalCount;

  async function loadNextPage() {
    if (!hasAnswer || !hasNextPage || results.nextPageStatus === 'loading') return;
    const loadingResults = { ...results, nextPageStatus: 'loading' };
    setResults(loadingResults);
    const answer = await recallClient.searchRecalls({ text, pageIndex: results.pageCount }).then(
      (page) => appendPage(results, page),
      () => ({ ...results, nextPageStatus: 'failed' }),
    );
    setResults((current) => (current === loadingResults ? answer : current));
  }

  function getStatus() {
    if (!isLongEnough) return 'idle';
    if (!hasWords) return 'noWords';
    if (hasAnswer && !results.hasFailed) return 'loaded';
    if (!isOnline) return 'offline';
    return hasAnswer ? 'failed' : 'loading';
  }

  return {
    status: getStatus(),
    results,
    hasNextPage,
    loadNextPage,
    retry: () => setResults(NO_RESULTS),
  };
}
