import { compileQuery } from './compileQuery';

const PARAMETER_NAMES = ['search', 'limit', 'skip', 'sort'];
const SEARCH_CHARACTERS_PATTERN = /^[\w "%&'()*+,\-./:<=>@[\\\]{}]*$/;
const MAX_URL_BYTES = 8192;
const MAX_LIMIT = 1000;
const MAX_SKIP = 25000;

export const createErrorResponse = (status, code, message) => ({
  status,
  data: { error: { code, message } },
});

function findRefusal(url, { search, limit, skip }) {
  const createBadRequest = (message) => createErrorResponse(400, 'BAD_REQUEST', message);
  if (url.href.length > MAX_URL_BYTES)
    return createErrorResponse(414, 'URI_TOO_LONG', 'URI too long');
  if (url.pathname !== '/food/enforcement.json')
    return createErrorResponse(404, 'NOT_FOUND', 'Not found');
  const unknownName = [...url.searchParams.keys()].find((name) => !PARAMETER_NAMES.includes(name));
  if (unknownName) return createBadRequest(`Invalid parameter: ${unknownName}`);
  if (!SEARCH_CHARACTERS_PATTERN.test(search))
    return createBadRequest(`Search not supported: ${search}`);
  if (!(limit <= MAX_LIMIT && skip <= MAX_SKIP))
    return createBadRequest(`Invalid limit ${limit} or skip ${skip}`);
  if (limit === MAX_LIMIT)
    return createErrorResponse(403, 'API_KEY_MISSING', 'No api_key was supplied');
  return null;
}

function sortReports(reports, sort) {
  if (!sort) return reports;
  const [field, order] = sort.split(':');
  const direction = order === 'desc' ? -1 : 1;
  return [...reports].sort((first, second) => direction * (first[field] - second[field]));
}

/** Returns the `{ status, data }` that openFDA gives for `url` when it holds `reports`. */
export function answerRequest(url, reports, dataDate) {
  const search = url.searchParams.get('search') ?? '';
  const limit = Number(url.searchParams.get('limit') ?? 1);
  const skip = Number(url.searchParams.get('skip') ?? 0);
  const refusal = findRefusal(url, { search, limit, skip });
  if (refusal) return refusal;

  let matches;
  try {
    // The service appends its filter without parenthesizing the caller's expression.
    matches = reports.filter(
      compileQuery([search, 'product_type:food'].filter(Boolean).join(' AND ')),
    );
  } catch {
    return createErrorResponse(500, 'SERVER_ERROR', 'Check your request and try again');
  }
  if (matches.length <= skip) return createErrorResponse(404, 'NOT_FOUND', 'No matches found!');
  return {
    status: 200,
    data: {
      meta: { last_updated: dataDate, results: { skip, limit, total: matches.length } },
      results: sortReports(matches, url.searchParams.get('sort')).slice(skip, skip + limit),
    },
  };
}
