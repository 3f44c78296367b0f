import { tokenize } from './tokenize';

const LEXEME_PATTERN = /"[^"]*"|\[[^\]]*\]|[\w.]+:|[()+-]|[^\s()":[\]]+|\S/g;
const MAX_CLAUSE_COUNT = 1024;

const tokenCache = new WeakMap();

/** Returns one token array per searched field; without a `field`, every text field is searched. */
function getTokenLists(report, field) {
  if (!tokenCache.has(report)) {
    const textEntries = Object.entries(report).filter(([, value]) => typeof value === 'string');
    tokenCache.set(report, new Map(textEntries.map(([name, text]) => [name, tokenize(text)])));
  }
  const tokensByField = tokenCache.get(report);
  return field ? [tokensByField.get(field) ?? []] : [...tokensByField.values()];
}

function compileValue(lexeme, field) {
  const matchTokens = (predicate) => (report) => getTokenLists(report, field).some(predicate);
  const range = lexeme.match(/^\[(\d{8}) TO (\d{8})\]$/);
  if (range) return (report) => report[field] >= range[1] && report[field] <= range[2];
  if (/^".*"$/.test(lexeme)) {
    const words = tokenize(lexeme);
    if (words.length === 0) return () => true;
    return matchTokens((tokens) =>
      tokens.some((_, start) => words.every((word, offset) => tokens[start + offset] === word)),
    );
  }
  if (/["()[\]:/]/.test(lexeme)) throw new SyntaxError(`Unexpected ${lexeme}`);
  if (lexeme.includes('*')) {
    const source = lexeme
      .toLowerCase()
      .replace(/[^\w*]/g, '\\$&')
      .replace(/\*/g, '.*');
    const pattern = new RegExp(`^${source}$`);
    return matchTokens((tokens) => tokens.some((token) => pattern.test(token)));
  }
  const words = tokenize(lexeme);
  return matchTokens((tokens) => words.some((word) => tokens.includes(word)));
}

function compileClause(lexemes, field) {
  const lexeme = lexemes.shift();
  if (!lexeme || ['AND', 'OR'].includes(lexeme))
    throw new SyntaxError(`Expected a clause, got ${lexeme}`);
  if (/^[\w.]+:$/.test(lexeme)) return compileClause(lexemes, lexeme.slice(0, -1));
  if (lexeme !== '(') return compileValue(lexeme, field);
  const predicate = compileGroup(lexemes, field);
  if (lexemes.shift() !== ')') throw new SyntaxError('Unbalanced parenthesis');
  return predicate;
}

/** Lucene has no precedence: AND makes its two neighbours required, and the rest is then ignored. */
function compileGroup(lexemes, field) {
  const clauses = [];
  while (lexemes.length > 0 && lexemes[0] !== ')') {
    const conjunction = clauses.length > 0 && ['AND', 'OR'].includes(lexemes[0]) && lexemes.shift();
    const modifier = ['+', '-', 'NOT'].includes(lexemes[0]) && lexemes.shift();
    if (conjunction === 'AND') clauses[clauses.length - 1].isRequired = true;
    const predicate = compileClause(lexemes, field);
    const isNegated = modifier === '-' || modifier === 'NOT';
    clauses.push({
      predicate: isNegated ? (report) => !predicate(report) : predicate,
      isRequired: conjunction === 'AND' || Boolean(modifier),
    });
  }
  if (clauses.length === 0 || clauses.length > MAX_CLAUSE_COUNT) {
    throw new SyntaxError(`A group has ${clauses.length} clauses`);
  }
  const requiredClauses = clauses.filter((clause) => clause.isRequired);
  return requiredClauses.length > 0
    ? (report) => requiredClauses.every(({ predicate }) => predicate(report))
    : (report) => clauses.some(({ predicate }) => predicate(report));
}

/** Compiles a Lucene query to a predicate on reports. Throws a SyntaxError where Lucene does. */
export function compileQuery(query) {
  const lexemes = query.match(LEXEME_PATTERN);
  const predicate = compileGroup(lexemes, null);
  if (lexemes.length > 0) throw new SyntaxError('Unbalanced parenthesis');
  return predicate;
}
