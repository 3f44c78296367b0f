import { MAX_SIMILAR_RECALLS } from '../constants/limits';
import { compareByReportDate } from './recall';
import { joinReportWords, parseNameWords } from './searchWords';

// A cookie is not similar to milk because its description quotes its ingredients.
const INGREDIENT_LIST_PATTERN = /\b(?:ingredients?|contains|allergens?) ?:.*?(?:\. |$)/gi;

/**
 * Returns what a report needs to be similar to a product, or null when `name` has no word.
 * A report must hold one spelling from each of `requiredGroups`: every word of the brand and any
 * word of the name or, without a brand, every word of the name.
 */
export function createSimilarCriteria({ name, brand }) {
  const brandWords = parseNameWords(brand ?? '');
  const brandSpellings = brandWords.flat();
  const nameWords = parseNameWords(name ?? '');
  if (nameWords.length === 0) return null;
  // A name that repeats the brand would otherwise match everything that the brand makes.
  const ownWords = nameWords.filter(([spelling]) => !brandSpellings.includes(spelling));
  const anyNameWord = (ownWords.length > 0 ? ownWords : nameWords).flat();
  const requiredGroups = brandWords.length > 0 ? [...brandWords, anyNameWord] : nameWords;
  return { nameWords, requiredGroups };
}

/** Returns, for each of `criteriaList`, its best `candidates` by words shared and then by date. */
export function rankSimilarRecalls(candidates, criteriaList) {
  const reports = [...candidates].sort(compareByReportDate).map((recall) => {
    const description = recall.productDescription.replace(INGREDIENT_LIST_PATTERN, '');
    const words = joinReportWords(`${description} ${recall.recallingFirm}`);
    const hasSpelling = (spellings) => spellings.some((word) => words.includes(` ${word} `));
    return { recall, hasSpelling };
  });
  return criteriaList.map(({ nameWords, requiredGroups }) =>
    reports
      .filter(({ hasSpelling }) => requiredGroups.every(hasSpelling))
      .map(({ recall, hasSpelling }) => ({
        recall,
        sharedWordCount: nameWords.filter(hasSpelling).length,
      }))
      .sort((first, second) => second.sharedWordCount - first.sharedWordCount)
      .slice(0, MAX_SIMILAR_RECALLS)
      .map(({ recall }) => recall),
  );
}
